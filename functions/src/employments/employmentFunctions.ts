import { defineCallable, requireUserId } from '../platform/callable';
import type { ServerContext } from '../platform/serverContext';
import { matchEmployment } from './matchEmployment';
import { setPersonalLimit } from './setPersonalLimit';

interface EmploymentFunctions {
  matchEmployment: ReturnType<typeof defineCallable<'matchEmployment'>>;
  setPersonalLimit: ReturnType<typeof defineCallable<'setPersonalLimit'>>;
}

export function createEmploymentFunctions(context: ServerContext): EmploymentFunctions {
  return {
    matchEmployment: defineCallable('matchEmployment', (data, request) =>
      matchEmployment(context, requireUserId(request), data),
    ),
    setPersonalLimit: defineCallable('setPersonalLimit', (data, request) =>
      setPersonalLimit(context, requireUserId(request), data),
    ),
  };
}

import type { CallableOptions } from 'firebase-functions/https';
import { defineCallable, requireUserId } from '../platform/callable';
import type { ServerContext } from '../platform/serverContext';
import { matchEmployment } from './matchEmployment';
import { setPersonalLimit } from './setPersonalLimit';

export interface EmploymentFunctions {
  matchEmployment: ReturnType<typeof defineCallable<'matchEmployment'>>;
  setPersonalLimit: ReturnType<typeof defineCallable<'setPersonalLimit'>>;
}

export function createEmploymentFunctions(
  context: ServerContext,
  options: CallableOptions,
): EmploymentFunctions {
  return {
    matchEmployment: defineCallable('matchEmployment', options, (data, request) =>
      matchEmployment(context, requireUserId(request), data),
    ),
    setPersonalLimit: defineCallable('setPersonalLimit', options, (data, request) =>
      setPersonalLimit(context, requireUserId(request), data),
    ),
  };
}

import type { CallableOptions } from 'firebase-functions/https';
import { defineCallable, requireUserId } from '../platform/callable';
import { deleteAccount, type AccountContext } from './deleteAccount';

export interface AccountFunctions {
  deleteAccount: ReturnType<typeof defineCallable<'deleteAccount'>>;
}

export function createAccountFunctions(
  context: AccountContext,
  options: CallableOptions,
): AccountFunctions {
  return {
    deleteAccount: defineCallable('deleteAccount', options, async (_data, request) => {
      await deleteAccount(context, requireUserId(request));
      return {};
    }),
  };
}

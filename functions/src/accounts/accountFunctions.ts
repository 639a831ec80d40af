import { defineCallable, requireUserId } from '../platform/callable';
import { deleteAccount, type AccountContext } from './deleteAccount';

interface AccountFunctions {
  deleteAccount: ReturnType<typeof defineCallable<'deleteAccount'>>;
}

export function createAccountFunctions(context: AccountContext): AccountFunctions {
  return {
    deleteAccount: defineCallable('deleteAccount', async (_data, request) => {
      await deleteAccount(context, requireUserId(request));
      return {};
    }),
  };
}

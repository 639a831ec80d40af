import type { CallableOptions } from 'firebase-functions/https';
import { defineCallable } from '../platform/callable';
import type { AuthContext } from './AuthContext';
import { getClientAddress } from './getClientAddress';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

export interface AuthFunctions {
  requestCode: ReturnType<typeof defineCallable<'requestCode'>>;
  verifyCode: ReturnType<typeof defineCallable<'verifyCode'>>;
}

export function createAuthFunctions(context: AuthContext, options: CallableOptions): AuthFunctions {
  return {
    requestCode: defineCallable('requestCode', options, (data, { rawRequest }) =>
      requestCode(context, data, getClientAddress(rawRequest.headers['x-forwarded-for'])),
    ),
    verifyCode: defineCallable('verifyCode', options, async (data) => {
      const { token } = await verifyCode(context, data);
      return { token };
    }),
  };
}

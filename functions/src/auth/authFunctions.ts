import { defineCallable } from '../platform/callable';
import type { Secrets } from '../platform/functionOptions';
import type { AuthContext } from './AuthContext';
import { getClientAddress } from './getClientAddress';
import { requestCode } from './requestCode';
import { verifyCode } from './verifyCode';

interface AuthFunctions {
  requestCode: ReturnType<typeof defineCallable<'requestCode'>>;
  verifyCode: ReturnType<typeof defineCallable<'verifyCode'>>;
}

export function createAuthFunctions(
  context: AuthContext,
  { loginCode = [], smsGateway = [] }: Secrets = {},
): AuthFunctions {
  return {
    requestCode: defineCallable(
      'requestCode',
      (data, { rawRequest }) =>
        requestCode(context, data, getClientAddress(rawRequest.headers['x-forwarded-for'])),
      [...loginCode, ...smsGateway],
    ),
    verifyCode: defineCallable(
      'verifyCode',
      async (data) => {
        const { token } = await verifyCode(context, data);
        return { token };
      },
      loginCode,
    ),
  };
}

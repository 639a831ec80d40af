import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createAccountFunctions } from './accounts/accountFunctions';
import { createAuthFunctions } from './auth/authFunctions';
import { createEmploymentFunctions } from './employments/employmentFunctions';
import type { PayoutProcessor } from './gateways/PayoutProcessor';
import type { SmsGateway } from './gateways/SmsGateway';
import { createPayrollFunctions } from './payroll/payrollFunctions';
import type { Secrets } from './platform/functionOptions';
import type { Clock, ServerContext } from './platform/serverContext';
import { createWithdrawalFunctions } from './withdrawals/withdrawalFunctions';

export interface FunctionsDependencies {
  clock: Clock;
  smsGateway: SmsGateway;
  payoutProcessor: PayoutProcessor;
  /** Returns the HMAC key of sign-in codes. A secret is readable only while a request runs. */
  getLoginCodeSecret(): string;
}

export type FunctionsContext = ServerContext & FunctionsDependencies & { auth: Auth };

type CloudFunctions = ReturnType<typeof createAuthFunctions> &
  ReturnType<typeof createEmploymentFunctions> &
  ReturnType<typeof createAccountFunctions> &
  ReturnType<typeof createWithdrawalFunctions> &
  ReturnType<typeof createPayrollFunctions>;

/** Defines every function on the default Firebase app, which the entry point initializes. */
export function createFunctions(
  dependencies: FunctionsDependencies,
  secrets?: Secrets,
): CloudFunctions {
  const context: FunctionsContext = { ...dependencies, firestore: getFirestore(), auth: getAuth() };
  return {
    ...createAuthFunctions(context, secrets),
    ...createEmploymentFunctions(context),
    ...createAccountFunctions(context),
    ...createWithdrawalFunctions(context, secrets),
    ...createPayrollFunctions(context),
  };
}

import { FUNCTIONS_REGION } from '@poluchka/domain';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { GlobalOptions } from 'firebase-functions/options';
import { createAccountFunctions } from './accounts/accountFunctions';
import { createAuthFunctions } from './auth/authFunctions';
import { createEmploymentFunctions } from './employments/employmentFunctions';
import type { PayoutProcessor } from './gateways/PayoutProcessor';
import type { SmsGateway } from './gateways/SmsGateway';
import { createPayrollFunctions } from './payroll/payrollFunctions';
import type { Clock, ServerContext } from './platform/serverContext';
import { createWithdrawalFunctions } from './withdrawals/withdrawalFunctions';

export interface FunctionsDependencies {
  clock: Clock;
  smsGateway: SmsGateway;
  payoutProcessor: PayoutProcessor;
  /** Returns the HMAC key of sign-in codes. A secret is readable only while a request runs. */
  getLoginCodeSecret(): string;
}

type Secret = NonNullable<GlobalOptions['secrets']>[number];
/** The secret that each dependency reads. A function is bound only to those that it needs. */
export type Secrets = Partial<Record<'smsGateway' | 'payoutProcessor' | 'loginCode', Secret>>;

export type FunctionsContext = ServerContext & FunctionsDependencies & { auth: Auth };

export type CloudFunctions = ReturnType<typeof createAuthFunctions> &
  ReturnType<typeof createEmploymentFunctions> &
  ReturnType<typeof createAccountFunctions> &
  ReturnType<typeof createWithdrawalFunctions> &
  ReturnType<typeof createPayrollFunctions>;

/** Defines every function on the default Firebase app, which the entry point initializes. */
export function createFunctions(
  dependencies: FunctionsDependencies,
  secrets: Secrets = {},
): CloudFunctions {
  const context: FunctionsContext = { ...dependencies, firestore: getFirestore(), auth: getAuth() };
  const createOptions = (...names: (keyof Secrets)[]): { region: string; secrets: Secret[] } => ({
    region: FUNCTIONS_REGION,
    secrets: names.flatMap((name) => secrets[name] ?? []),
  });
  const { requestCode } = createAuthFunctions(context, createOptions('loginCode', 'smsGateway'));
  const { verifyCode } = createAuthFunctions(context, createOptions('loginCode'));
  return {
    requestCode,
    verifyCode,
    ...createEmploymentFunctions(context, createOptions()),
    ...createAccountFunctions(context, createOptions()),
    ...createWithdrawalFunctions(context, createOptions('payoutProcessor')),
    ...createPayrollFunctions(context, createOptions()),
  };
}

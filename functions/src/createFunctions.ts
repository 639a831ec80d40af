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

// A scheduled function needs Cloud Scheduler in its own region, and the deploy fails in
// FUNCTIONS_REGION, which lacks it (firebase/firebase-functions#1293).
const SCHEDULER_REGION = 'europe-west1';

export interface FunctionsDependencies {
  clock: Clock;
  smsGateway: SmsGateway;
  payoutProcessor: PayoutProcessor;
  /** Returns the HMAC key of sign-in codes. A secret is readable only while a request runs. */
  getLoginCodeSecret(): string;
}

/** The secrets that each dependency reads. A function is bound only to those that it needs. */
export type Secrets = Partial<
  Record<'smsGateway' | 'payoutProcessor' | 'loginCode', GlobalOptions['secrets']>
>;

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
  const { smsGateway = [], payoutProcessor = [], loginCode = [] } = secrets;
  const region = FUNCTIONS_REGION;
  // A factory gives all its functions the same options, so each exception needs another call.
  const { requestCode } = createAuthFunctions(context, {
    region,
    secrets: [...loginCode, ...smsGateway],
  });
  const { reconcileWithdrawals } = createWithdrawalFunctions(context, {
    region: SCHEDULER_REGION,
    secrets: payoutProcessor,
  });
  const { closeDuePeriods } = createPayrollFunctions(context, { region: SCHEDULER_REGION });
  return {
    ...createAuthFunctions(context, { region, secrets: loginCode }),
    ...createEmploymentFunctions(context, { region }),
    ...createAccountFunctions(context, { region }),
    ...createWithdrawalFunctions(context, { region, secrets: payoutProcessor }),
    ...createPayrollFunctions(context, { region }),
    requestCode,
    reconcileWithdrawals,
    closeDuePeriods,
  };
}

import type { GlobalOptions } from 'firebase-functions/options';

// A scheduled function needs Cloud Scheduler in its own region, and the deploy fails in
// FUNCTIONS_REGION, which lacks it (firebase/firebase-functions#1293).
export const SCHEDULER_REGION = 'europe-west1';

/** The secrets that each dependency reads. A function is bound only to those that it needs. */
export type Secrets = Partial<
  Record<'smsGateway' | 'payoutProcessor' | 'loginCode', GlobalOptions['secrets']>
>;

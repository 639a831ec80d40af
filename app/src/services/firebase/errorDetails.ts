import { callableErrorDetailsSchema, type CallableErrorDetails } from '@poluchka/domain';
import { FirebaseError } from 'firebase/app';
import { TimeoutError } from 'p-timeout';

export interface ErrorDetails extends Omit<CallableErrorDetails, 'code'> {
  code: CallableErrorDetails['code'] | 'network' | 'unexpected';
}

const NETWORK_ERROR_CODES = new Set([
  'unavailable',
  'deadline-exceeded',
  'auth/network-request-failed',
  'functions/unavailable',
  'functions/deadline-exceeded',
  // The Functions SDK reports a failed fetch with this code.
  'functions/internal',
]);

export function getErrorDetails(error: unknown): ErrorDetails {
  if (error instanceof TimeoutError) return { code: 'network' };
  if (!(error instanceof FirebaseError)) return { code: 'unexpected' };
  const refusal = callableErrorDetailsSchema.safeParse('details' in error ? error.details : null);
  return refusal.data ?? { code: NETWORK_ERROR_CODES.has(error.code) ? 'network' : 'unexpected' };
}

export function isNetworkError(error: unknown): boolean {
  return getErrorDetails(error).code === 'network';
}

export function isPermissionDenied(error: unknown): boolean {
  return error instanceof FirebaseError && error.code === 'permission-denied';
}

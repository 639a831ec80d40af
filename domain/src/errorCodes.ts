import * as z from 'zod';

/** Reasons for which the ledger refuses a withdrawal, in the order of validation. */
const WITHDRAWAL_REFUSALS = [
  'employment_inactive',
  'payouts_paused',
  'settlement_overdue',
  'withdrawal_in_flight',
  'card_missing',
  'card_on_hold',
  'fee_changed',
  'below_minimum',
  'exceeds_available',
] as const;
export type WithdrawalRefusal = (typeof WITHDRAWAL_REFUSALS)[number];

/** Reasons for which the payout processor declines. `declined` stands for any other reason. */
export const DECLINE_REASONS = [
  'card_expired',
  'card_blocked',
  'card_invalid',
  'card_limit_exceeded',
  'issuer_unavailable',
  'insufficient_funds',
  'declined',
] as const;
export type DeclineReason = (typeof DECLINE_REASONS)[number];

/** Values of `failure_reason` on a withdrawal. */
export const FAILURE_REASONS = [
  ...WITHDRAWAL_REFUSALS,
  ...DECLINE_REASONS,
  'request_expired',
  'cancelled_by_operator',
] as const;
export type FailureReason = (typeof FAILURE_REASONS)[number];

/** Values of `details.code` on the error of a callable. */
export const CALLABLE_ERROR_CODES = [
  'invalid_request',
  'invalid_phone',
  'invalid_inn',
  'unauthenticated',
  'rate_limited',
  'resend_too_soon',
  'sms_unavailable',
  'code_incorrect',
  'code_expired',
  'code_locked',
  'birth_date_required',
  'birth_date_incorrect',
  'employer_not_connected',
  'match_failed',
  'already_linked',
  'employment_inactive',
  'withdrawal_in_flight',
  'limit_above_employer_limit',
  'processor_unavailable',
] as const;
export type CallableErrorCode = (typeof CALLABLE_ERROR_CODES)[number];

export const callableErrorDetailsSchema = z.object({
  code: z.enum(CALLABLE_ERROR_CODES),
  remainingAttempts: z.int().optional(),
  /** A duration and not an instant, because the clock of the phone can be wrong. */
  retryAfterSeconds: z.int().optional(),
});
export type CallableErrorDetails = z.infer<typeof callableErrorDetailsSchema>;

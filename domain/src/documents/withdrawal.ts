import * as z from 'zod';
import { calendarDateSchema } from '../calendar/calendarDate';
import { addDuration, MINUTE_MS } from '../calendar/durations';
import { FAILURE_REASONS } from '../errorCodes';
import { kopecksSchema } from '../money/kopecks';
import { idSchema, instantSchema } from './fields';

export const WITHDRAWAL_STATUSES = ['requested', 'processing', 'paid', 'failed'] as const;
export type WithdrawalStatus = (typeof WITHDRAWAL_STATUSES)[number];

/** `withdrawals/{employment_id}_{sequence}`. The app writes the required fields; the server, the rest. */
export const withdrawalSchema = z.object({
  user_id: idSchema,
  employment_id: idSchema,
  card_id: idSchema,
  amount_kopecks: kopecksSchema,
  fee_kopecks: kopecksSchema,
  request_id: idSchema,
  status: z.enum(WITHDRAWAL_STATUSES),
  created_at: instantSchema,
  updated_at: instantSchema.optional(),
  failure_reason: z.enum(FAILURE_REASONS).nullish(),
  last4: z.string().nullish(),
  period_start: calendarDateSchema.optional(),
  period_end: calendarDateSchema.optional(),
  processor_reference: z.string().nullish(),
  /** When the amount was reserved. Absent when the ledger refused the request. */
  accepted_at: instantSchema.optional(),
});
export type Withdrawal = z.infer<typeof withdrawalSchema>;

export function getWithdrawalId(employmentId: string, sequence: number): string {
  return `${employmentId}_${sequence}`;
}

export function isWithdrawalInFlight({ status }: Pick<Withdrawal, 'status'>): boolean {
  return status === 'requested' || status === 'processing';
}

const WITHDRAWAL_DELAY_THRESHOLD_MS = 15 * MINUTE_MS;

export type WithdrawalDisplayStatus = WithdrawalStatus | 'delayed';

export function getWithdrawalDisplayStatus(
  withdrawal: Pick<Withdrawal, 'status' | 'created_at'>,
  now: Date,
): WithdrawalDisplayStatus {
  const isOverdue = now > addDuration(withdrawal.created_at, WITHDRAWAL_DELAY_THRESHOLD_MS);
  return isWithdrawalInFlight(withdrawal) && isOverdue ? 'delayed' : withdrawal.status;
}

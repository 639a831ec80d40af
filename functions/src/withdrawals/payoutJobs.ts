import {
  addDuration,
  idSchema,
  instantSchema,
  kopecksSchema,
  MINUTE_MS,
  SECOND_MS,
  type Employer,
} from '@poluchka/domain';
import * as z from 'zod';
import { GATEWAY_TIMEOUT_MS } from '../gateways/requestJson';
import { defineCollection } from '../platform/collections';

/** Longer than a lookup plus a send, and than the timeout of `processWithdrawal`. */
export const PAYOUT_LEASE_MS = 2 * MINUTE_MS;
export const MAX_BACKOFF_MS = 15 * MINUTE_MS;

/**
 * `payoutJobs/{withdrawal_id}`: created with the reservation, and deleted with the final outcome of
 * the processor. No client can read it.
 */
const payoutJobSchema = z.object({
  employment_id: idSchema,
  employer_id: idSchema,
  customer_id: idSchema,
  /** A copy, so that a resend is identical after the card is deleted. Null forbids sending. */
  card_token: z.string().nullable(),
  amount_kopecks: kopecksSchema,
  /** Also the fencing token: only the latest attempt can release the lease. */
  attempt_count: z.int(),
  lease_expires_at: instantSchema.nullable(),
  next_attempt_at: instantSchema,
});
export type PayoutJob = z.infer<typeof payoutJobSchema>;

export const getPayoutJobs = defineCollection('payoutJobs', payoutJobSchema);

/** A job whose lease the caller holds, as it was when the lease began. */
export interface PayoutAttempt {
  withdrawalId: string;
  job: PayoutJob;
  employer: Employer;
}

type JobSchedule = Pick<PayoutJob, 'attempt_count' | 'lease_expires_at' | 'next_attempt_at'>;

/** If the holder crashes, the job is due again when the lease expires. */
export function createLease(attemptCount: number, now: Date): JobSchedule {
  const expiresAt = addDuration(now, PAYOUT_LEASE_MS);
  return { attempt_count: attemptCount, lease_expires_at: expiresAt, next_attempt_at: expiresAt };
}

/** Releases the lease and schedules the next attempt with exponential backoff. */
export function createBackoff(attemptCount: number, now: Date): JobSchedule {
  const delayMs = Math.min(2 ** attemptCount * SECOND_MS, MAX_BACKOFF_MS);
  return {
    attempt_count: attemptCount,
    lease_expires_at: null,
    next_attempt_at: addDuration(now, delayMs),
  };
}

export function isLeaseActive(job: PayoutJob, now: Date): boolean {
  return job.lease_expires_at !== null && now < job.lease_expires_at;
}

/** A send that outlived its lease could race with another attempt or with an operator. */
export function canSendWithinLease(job: PayoutJob, now: Date): boolean {
  return isLeaseActive(job, addDuration(now, GATEWAY_TIMEOUT_MS));
}

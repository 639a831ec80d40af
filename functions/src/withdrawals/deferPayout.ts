import { addDuration, DAY_MS, getWithdrawalDisplayStatus, type Withdrawal } from '@poluchka/domain';
import type { PayoutLookup } from '../gateways/PayoutProcessor';
import { getRequiredData, getWithdrawals } from '../platform/collections';
import { readSnapshots } from '../platform/readSnapshots';
import type { PayoutContext } from './payoutContext';
import { createBackoff, getPayoutJobs, type PayoutAttempt } from './payoutJobs';
import { logPayoutEvent } from './payoutLog';
import { writeConflictEvent } from './writeConflictEvent';

type UnresolvedOutcome = Exclude<PayoutLookup, { status: 'succeeded' | 'declined' }>;

/** After an operator resolves a withdrawal, an earlier send can still reach the processor. */
const VERIFICATION_PERIOD_MS = DAY_MS;

function isVerificationOver(withdrawal: Withdrawal, now: Date): boolean {
  const resolvedAt = withdrawal.updated_at ?? withdrawal.created_at;
  return (
    withdrawal.status !== 'processing' && addDuration(resolvedAt, VERIFICATION_PERIOD_MS) <= now
  );
}

/** Releases the lease and schedules another attempt. The amount stays reserved. */
export async function deferPayout(
  context: PayoutContext,
  { withdrawalId, job }: PayoutAttempt,
  outcome: UnresolvedOutcome,
): Promise<void> {
  const { firestore, clock } = context;
  const withdrawalReference = getWithdrawals(firestore).doc(withdrawalId);
  const jobReference = getPayoutJobs(firestore).doc(withdrawalId);

  const event = await firestore.runTransaction(async (transaction) => {
    const [withdrawalSnapshot, jobSnapshot] = await readSnapshots(transaction, [
      withdrawalReference,
      jobReference,
    ]);
    if (jobSnapshot.data()?.attempt_count !== job.attempt_count) return null;
    const withdrawal = { ...getRequiredData(withdrawalSnapshot), id: withdrawalId };
    const now = clock();
    if (outcome.status === 'not_found' && isVerificationOver(withdrawal, now)) {
      transaction.delete(jobReference);
      if (withdrawal.status !== 'paid') return null;
      writeConflictEvent(context, transaction, withdrawal, outcome);
      return 'payout_conflict';
    }
    transaction.update(jobReference, createBackoff(job.attempt_count, now));
    if (outcome.status === 'pending' && outcome.reference && !withdrawal.processor_reference) {
      transaction.update(withdrawalReference, { processor_reference: outcome.reference });
    }
    if (withdrawal.status !== 'processing') return null;
    const isDelayed = getWithdrawalDisplayStatus(withdrawal, now) === 'delayed';
    return isDelayed ? 'payout_overdue' : 'payout_unresolved';
  });

  if (!event) return;
  logPayoutEvent(context, event, {
    withdrawal_id: withdrawalId,
    attempt_count: job.attempt_count,
    processor_status: outcome.status,
    ...(outcome.status === 'unknown' && { cause: outcome.cause }),
  });
}

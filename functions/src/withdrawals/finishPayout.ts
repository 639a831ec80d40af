import type { PayoutOutcome } from '../gateways/PayoutProcessor';
import { getEmployments, getRequiredData, getWithdrawals } from '../platform/collections';
import { readSnapshots } from '../platform/readSnapshots';
import type { PayoutContext } from './payoutContext';
import { getPayoutJobs, type PayoutAttempt } from './payoutJobs';
import { logPayoutEvent } from './payoutLog';
import { writeConflictEvent } from './writeConflictEvent';
import { endReservation, writeFinalStatus, type FinalStatus } from './writeFinalStatus';

type FinalOutcome = Extract<PayoutOutcome, { status: 'succeeded' | 'declined' }>;

function toFinalStatus(outcome: FinalOutcome): FinalStatus {
  return outcome.status === 'succeeded'
    ? { status: 'paid', failure_reason: null, processor_reference: outcome.reference }
    : { status: 'failed', failure_reason: outcome.reason, processor_reference: outcome.reference };
}

/** Records a final outcome. It needs no lease, because the processor never changes such an outcome. */
export async function finishPayout(
  context: PayoutContext,
  { withdrawalId, job, employer }: PayoutAttempt,
  outcome: FinalOutcome,
): Promise<void> {
  const { firestore } = context;
  const finalStatus = toFinalStatus(outcome);

  const result = await firestore.runTransaction(async (transaction) => {
    const [withdrawalSnapshot, employmentSnapshot] = await readSnapshots(transaction, [
      getWithdrawals(firestore).doc(withdrawalId),
      getEmployments(firestore).doc(job.employment_id),
    ]);
    const withdrawal = { ...getRequiredData(withdrawalSnapshot), id: withdrawalId };
    transaction.delete(getPayoutJobs(firestore).doc(withdrawalId));
    if (withdrawal.status === finalStatus.status) return 'duplicate';
    if (withdrawal.status !== 'processing') {
      writeConflictEvent(context, transaction, withdrawal, outcome);
      return 'conflict';
    }
    const stored = getRequiredData(employmentSnapshot);
    const employment = endReservation(stored, withdrawal, finalStatus.status, employer.time_zone);
    writeFinalStatus(context, transaction, withdrawal, finalStatus, { stored, employment });
    return 'recorded';
  });

  const fields = { withdrawal_id: withdrawalId, attempt_count: job.attempt_count };
  if (result === 'duplicate') return;
  if (result === 'conflict') {
    logPayoutEvent(context, 'payout_conflict', { ...fields, processor_status: outcome.status });
  } else if (outcome.status === 'succeeded') {
    logPayoutEvent(context, 'payout_succeeded', fields);
  } else {
    const { reason } = outcome;
    const event = reason === 'insufficient_funds' ? 'payout_account_empty' : 'payout_declined';
    logPayoutEvent(context, event, { ...fields, reason });
  }
}

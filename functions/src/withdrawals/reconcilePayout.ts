import { getEmployers, getRequiredData } from '../platform/collections';
import type { ServerContext } from '../platform/serverContext';
import type { PayoutContext } from './payoutContext';
import { createLease, getPayoutJobs, type PayoutAttempt } from './payoutJobs';
import { logPayoutEvent } from './payoutLog';
import { recordPayoutOutcome, sendPayout } from './sendPayout';

/** Returns null when the job is finished, leased or in its backoff. */
function acquireLease(
  { firestore, clock }: ServerContext,
  withdrawalId: string,
): Promise<PayoutAttempt | null> {
  const jobReference = getPayoutJobs(firestore).doc(withdrawalId);
  return firestore.runTransaction(async (transaction) => {
    const storedJob = (await transaction.get(jobReference)).data();
    if (!storedJob || clock() < storedJob.next_attempt_at) return null;
    const employer = getRequiredData(
      await transaction.get(getEmployers(firestore).doc(storedJob.employer_id)),
    );
    const lease = createLease(storedJob.attempt_count + 1, clock());
    transaction.update(jobReference, lease);
    return { withdrawalId, job: { ...storedJob, ...lease }, employer };
  });
}

/**
 * Makes one attempt on a due payout job. It resends only after the processor reports that it has no
 * such payout, because processors forget an idempotency key after about 24 hours.
 */
export async function reconcilePayout(context: PayoutContext, withdrawalId: string): Promise<void> {
  const attempt = await acquireLease(context, withdrawalId);
  if (!attempt) return;
  const { job, employer } = attempt;
  const lookup = await context.payoutProcessor.findPayout(withdrawalId);

  if (lookup.status === 'not_found' && job.card_token !== null && !employer.payouts_paused) {
    const fields = { withdrawal_id: withdrawalId, attempt_count: job.attempt_count };
    logPayoutEvent(context, 'payout_resent', fields);
    await sendPayout(context, attempt);
  } else {
    await recordPayoutOutcome(context, attempt, lookup);
  }
}

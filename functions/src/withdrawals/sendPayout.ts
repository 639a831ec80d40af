import type { PayoutLookup } from '../gateways/PayoutProcessor';
import { deferPayout } from './deferPayout';
import { finishPayout } from './finishPayout';
import type { PayoutContext } from './payoutContext';
import { canSendWithinLease, type PayoutAttempt } from './payoutJobs';

export function recordPayoutOutcome(
  context: PayoutContext,
  attempt: PayoutAttempt,
  outcome: PayoutLookup,
): Promise<void> {
  return outcome.status === 'succeeded' || outcome.status === 'declined'
    ? finishPayout(context, attempt, outcome)
    : deferPayout(context, attempt, outcome);
}

/** The only caller of `createPayout`. An attempt without time to send leaves it to the next one. */
export async function sendPayout(context: PayoutContext, attempt: PayoutAttempt): Promise<void> {
  const { withdrawalId, job } = attempt;
  if (job.card_token === null || !canSendWithinLease(job, context.clock())) return;
  const outcome = await context.payoutProcessor.createPayout({
    withdrawalId,
    customerId: job.customer_id,
    cardToken: job.card_token,
    amountKopecks: job.amount_kopecks,
  });
  await recordPayoutOutcome(context, attempt, outcome);
}

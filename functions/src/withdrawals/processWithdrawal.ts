import { getRequiredData, getWithdrawals } from '../platform/collections';
import { acceptWithdrawal, withdrawalKeysSchema } from './acceptWithdrawal';
import type { PayoutContext } from './payoutContext';
import { logPayoutEvent } from './payoutLog';
import { sendPayout } from './sendPayout';

/**
 * Validates a request and sends its payout. Only the call that reserves the amount sends, so an event
 * can be delivered any number of times. After a crash, `reconcileWithdrawals` continues the payout.
 *
 * @param eventData The created document, if the caller has it. It saves a round trip.
 */
export async function processWithdrawal(
  context: PayoutContext,
  withdrawalId: string,
  eventData?: unknown,
): Promise<void> {
  const keys = withdrawalKeysSchema.parse(
    eventData ?? getRequiredData(await getWithdrawals(context.firestore).doc(withdrawalId).get()),
  );
  const acceptance = await acceptWithdrawal(context, withdrawalId, keys);

  if (acceptance.outcome === 'refused') {
    const { reason } = acceptance;
    const event = reason === 'request_expired' ? reason : 'withdrawal_refused';
    logPayoutEvent(context, event, { withdrawal_id: withdrawalId, reason });
  } else if (acceptance.outcome === 'accepted') {
    logPayoutEvent(context, 'withdrawal_accepted', { withdrawal_id: withdrawalId });
    await sendPayout(context, acceptance.attempt);
  }
}

import type { CallableResponses } from '@poluchka/domain';
import { createRefusal, requireActiveUser } from '../platform/callable';
import { getUsers } from '../platform/collections';
import type { PayoutContext } from './payoutContext';
import { logPayoutEvent } from './payoutLog';

/** Returns the URL of the processor's form, which tokenizes a card for this user only. */
export async function createCardSession(
  context: PayoutContext,
  userId: string,
): Promise<CallableResponses['createCardSession']> {
  requireActiveUser(await getUsers(context.firestore).doc(userId).get());
  try {
    return await context.payoutProcessor.createCardSession(userId);
  } catch (error) {
    logPayoutEvent(context, 'card_session_failed', { cause: String(error) });
    throw createRefusal(
      { code: 'processor_unavailable' },
      'The payout processor did not create a card session',
    );
  }
}

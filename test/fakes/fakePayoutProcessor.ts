import { setTimeout as sleep } from 'node:timers/promises';
import { addDuration, DAY_MS, DECLINE_REASONS, instantSchema } from '@poluchka/domain';
import { GrpcStatus, type Firestore } from 'firebase-admin/firestore';
import * as z from 'zod';
import type { PayoutOutcome, PayoutProcessor } from '../../functions/src/gateways/PayoutProcessor';
import { GATEWAY_TIMEOUT_MS } from '../../functions/src/gateways/requestJson';
import { defineCollection } from '../../functions/src/platform/collections';
import type { ServerContext } from '../../functions/src/platform/serverContext';
import { createFakeCardToken, FAKE_CARD_BEHAVIORS } from './fakeCards';

const fakePayoutSchema = z.object({
  withdrawal_id: z.string(),
  customer_id: z.string(),
  card_token: z.string(),
  amount_kopecks: z.int(),
  reference: z.string(),
  status: z.enum(['succeeded', 'pending', 'declined']),
  reason: z.enum(DECLINE_REASONS).optional(),
  created_at: instantSchema,
});
export type FakePayout = z.infer<typeof fakePayoutSchema>;

/** A request that is declined at once, or that hangs, leaves no record. */
export const getFakePayouts = defineCollection('dev/processor/payouts', fakePayoutSchema);

interface FakePayoutProcessorOptions extends ServerContext {
  cardFormUrl: string;
  /** How long `hang` and `timeout_after_payout` take to time out. */
  timeoutMs?: number;
  idempotencyKeyTtlMs?: number;
}

export async function listFakePayouts(
  firestore: Firestore,
  withdrawalId: string,
): Promise<FakePayout[]> {
  const { docs } = await getFakePayouts(firestore).where('withdrawal_id', '==', withdrawalId).get();
  return docs.map((snapshot) => snapshot.data());
}

/** Ends a `pending` payout. The server learns of it at its next lookup. */
export async function resolveFakePayout(
  firestore: Firestore,
  withdrawalId: string,
  resolution: Pick<FakePayout, 'status' | 'reason'>,
): Promise<void> {
  await getFakePayouts(firestore).doc(withdrawalId).update(resolution);
}

function toOutcome({ status, reference, reason = 'declined' }: FakePayout): PayoutOutcome {
  return status === 'declined' ? { status, reference, reason } : { status, reference };
}

export function createFakePayoutProcessor({
  firestore,
  clock,
  cardFormUrl,
  timeoutMs = GATEWAY_TIMEOUT_MS,
  idempotencyKeyTtlMs = DAY_MS,
}: FakePayoutProcessorOptions): PayoutProcessor {
  /** Returns the earlier payout while its idempotency key is remembered, and pays again after that. */
  async function storePayout(payout: FakePayout): Promise<FakePayout> {
    try {
      await getFakePayouts(firestore).doc(payout.withdrawal_id).create(payout);
      return payout;
    } catch (error) {
      if ((error as { code?: number }).code !== GrpcStatus.ALREADY_EXISTS) throw error;
    }
    const rememberedPayout = (await listFakePayouts(firestore, payout.withdrawal_id)).find(
      ({ created_at }) => clock() < addDuration(created_at, idempotencyKeyTtlMs),
    );
    if (!rememberedPayout) await getFakePayouts(firestore).add(payout);
    return rememberedPayout ?? payout;
  }

  async function simulateTimeout(): Promise<PayoutOutcome> {
    await sleep(timeoutMs);
    return { status: 'unknown', cause: 'timeout' };
  }

  return {
    async createCardSession(customerId) {
      return { formUrl: `${cardFormUrl}?${new URLSearchParams({ customer_id: customerId })}` };
    },

    async createPayout({ withdrawalId, customerId, cardToken, amountKopecks }) {
      const behavior = FAKE_CARD_BEHAVIORS.find(
        (candidate) => cardToken === createFakeCardToken(candidate, customerId),
      );
      if (!behavior) return { status: 'declined', reason: 'card_invalid', reference: null };
      if (behavior === 'decline') {
        return { status: 'declined', reason: 'card_blocked', reference: null };
      }
      if (behavior === 'hang') return simulateTimeout();

      const payout = await storePayout({
        withdrawal_id: withdrawalId,
        customer_id: customerId,
        card_token: cardToken,
        amount_kopecks: amountKopecks,
        reference: `PO-${crypto.randomUUID().slice(0, 8).toUpperCase()}`,
        status: behavior === 'pending' ? 'pending' : 'succeeded',
        created_at: clock(),
      });
      return behavior === 'timeout_after_payout' ? simulateTimeout() : toOutcome(payout);
    },

    async findPayout(withdrawalId) {
      const payout = (await getFakePayouts(firestore).doc(withdrawalId).get()).data();
      return payout ? toOutcome(payout) : { status: 'not_found' };
    },
  };
}

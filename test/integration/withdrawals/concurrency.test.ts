import { getWithdrawalId } from '@poluchka/domain';
import { expect, it } from 'vitest';
import { getWithdrawals } from '../../../functions/src/platform/collections';
import { MAX_BACKOFF_MS } from '../../../functions/src/withdrawals/payoutJobs';
import { retryOnContention } from '../../fakes/eventDelivery';
import { createPayoutScenario, PAID, TIMEOUT, type PayoutScenario } from './payoutScenario';

// The Functions emulator delivers events one at a time, so these tests run the handler directly.
function deliverConcurrently(scenario: PayoutScenario, withdrawalIds: string[]) {
  return Promise.all(withdrawalIds.map((id) => retryOnContention(() => scenario.deliverEvent(id))));
}

it('pays exactly one of several requests that reach the server at once', async () => {
  const scenario = await createPayoutScenario();
  const withdrawals = getWithdrawals(scenario.context.firestore);
  // The security rules admit only the next sequence. The server must not depend on that.
  // Each further request would add a lock timeout of about three seconds in the emulator.
  const request = await scenario.backend.getWithdrawal(await scenario.requestWithdrawal());
  const withdrawalIds = Array.from({ length: 3 }, (_, index) =>
    getWithdrawalId(request.employment_id, index + 1),
  );
  await Promise.all(withdrawalIds.map((id) => withdrawals.doc(id).set(request)));

  await deliverConcurrently(scenario, withdrawalIds);

  const paidWithdrawals = await withdrawals.where('status', '==', 'paid').get();
  expect(paidWithdrawals.size).toBe(1);
  expect((await withdrawals.where('status', '==', 'failed').get()).size).toBe(2);
  expect(await scenario.readOutcome(paidWithdrawals.docs[0]!.id)).toMatchObject(PAID);
  expect(scenario.processor.createPayout).toHaveBeenCalledOnce();
  expect(await scenario.listLedgerMismatches()).toEqual([]);
});

it('pays once for six concurrent deliveries of one event', async () => {
  const scenario = await createPayoutScenario();
  const withdrawalId = await scenario.requestWithdrawal();

  await deliverConcurrently(scenario, Array<string>(6).fill(withdrawalId));

  expect(await scenario.readOutcome(withdrawalId)).toMatchObject({ ...PAID, nextSequence: 2 });
  expect(scenario.processor.createPayout).toHaveBeenCalledOnce();
});

it('gives the lease to one of three overlapping reconciler runs', async () => {
  const scenario = await createPayoutScenario();
  scenario.processor.createPayout.mockResolvedValueOnce(TIMEOUT);
  const withdrawalId = await scenario.submitWithdrawal();
  scenario.backend.clock.advance(MAX_BACKOFF_MS);

  await Promise.all(Array.from({ length: 3 }, () => scenario.runReconciler(0)));

  expect(scenario.processor.findPayout).toHaveBeenCalledOnce();
  expect(await scenario.readOutcome(withdrawalId)).toMatchObject(PAID);
});

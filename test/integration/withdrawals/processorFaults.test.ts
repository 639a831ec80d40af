import { HOUR_MS } from '@poluchka/domain';
import { expect, it } from 'vitest';
import { getPayoutCards } from '../../../functions/src/platform/collections';
import { resolveFakePayout } from '../../fakes/fakePayoutProcessor';
import { createPayoutScenario, PAID, RELEASED, RESERVED, TIMEOUT } from './payoutScenario';

it('keeps the amount reserved when the processor pays and times out, then ends paid', async () => {
  const scenario = await createPayoutScenario('timeout_after_payout');

  const withdrawalId = await scenario.submitWithdrawal();
  expect(await scenario.readOutcome(withdrawalId)).toMatchObject({ ...RESERVED, payoutCount: 1 });

  await scenario.runReconciler();
  expect(await scenario.readOutcome(withdrawalId)).toMatchObject(PAID);
  expect(scenario.processor.createPayout).toHaveBeenCalledOnce();
});

it('never releases the amount while the processor hangs', async () => {
  const scenario = await createPayoutScenario('hang');
  const withdrawalId = await scenario.submitWithdrawal();

  await scenario.runReconciler();
  await scenario.runReconciler(72 * HOUR_MS);

  expect(await scenario.readOutcome(withdrawalId)).toMatchObject({ ...RESERVED, payoutCount: 0 });
});

it.each([
  [{ status: 'succeeded' }, PAID],
  [
    { status: 'declined', reason: 'card_expired' },
    { ...RELEASED, failure_reason: 'card_expired' },
  ],
] as const)('follows a pending payout until it is %j', async (resolution, expectedOutcome) => {
  const scenario = await createPayoutScenario('pending');
  const withdrawalId = await scenario.submitWithdrawal();
  await scenario.runReconciler();
  expect(await scenario.readOutcome(withdrawalId)).toMatchObject({
    ...RESERVED,
    processor_reference: expect.stringMatching(/^PO-/),
  });

  await resolveFakePayout(scenario.context.firestore, withdrawalId, resolution);
  await scenario.runReconciler();

  expect(await scenario.readOutcome(withdrawalId)).toMatchObject(expectedOutcome);
  expect(scenario.processor.createPayout).toHaveBeenCalledOnce();
});

it('pays nothing when the event of a declined withdrawal is delivered again', async () => {
  const scenario = await createPayoutScenario();
  const decline = { status: 'declined', reason: 'issuer_unavailable', reference: null } as const;
  scenario.processor.createPayout.mockResolvedValueOnce(decline);
  const withdrawalId = await scenario.submitWithdrawal();

  await scenario.deliverEvent(withdrawalId);
  await scenario.runReconciler();

  expect(await scenario.readOutcome(withdrawalId)).toMatchObject({ ...RELEASED, nextSequence: 2 });
});

it('pays nothing when the event of a refused withdrawal is delivered again', async () => {
  const scenario = await createPayoutScenario();
  await scenario.updateEmployer({ payouts_paused: true });
  const withdrawalId = await scenario.submitWithdrawal();
  await scenario.updateEmployer({ payouts_paused: false });

  await scenario.deliverEvent(withdrawalId);

  expect(await scenario.readOutcome(withdrawalId)).toMatchObject({ ...RELEASED, nextSequence: 2 });
});

it.each([
  ['after it paid', true],
  ['before it paid', false],
])('pays once when the processor goes down for 25 hours %s', async (_name, hasPaid) => {
  const scenario = await createPayoutScenario();
  const { processor, fakeProcessor } = scenario;
  processor.findPayout.mockResolvedValue(TIMEOUT);
  processor.createPayout.mockImplementationOnce(async (request) => {
    if (hasPaid) await fakeProcessor.createPayout(request);
    return TIMEOUT;
  });
  const withdrawalId = await scenario.submitWithdrawal();

  for (let runCount = 0; runCount < 5; runCount++) await scenario.runReconciler(5 * HOUR_MS);
  await scenario.deliverEvent(withdrawalId);
  expect(await scenario.readOutcome(withdrawalId)).toMatchObject(RESERVED);
  expect(processor.createPayout).toHaveBeenCalledOnce();

  processor.findPayout.mockReset();
  await scenario.runReconciler();
  expect(await scenario.readOutcome(withdrawalId)).toMatchObject(PAID);

  // The control: the processor has forgotten a 25-hour-old key, so a resend would have paid twice.
  await fakeProcessor.createPayout(...processor.createPayout.mock.calls[0]!);
  expect((await scenario.readOutcome(withdrawalId)).payoutCount).toBe(hasPaid ? 2 : 1);
});

it('resends the identical request after the card is deleted', async () => {
  const scenario = await createPayoutScenario();
  scenario.processor.createPayout.mockResolvedValueOnce(TIMEOUT);
  const withdrawalId = await scenario.submitWithdrawal();

  await getPayoutCards(scenario.context.firestore).doc(scenario.employee.cardId).delete();
  await scenario.runReconciler();

  const [firstCall, secondCall] = scenario.processor.createPayout.mock.calls;
  expect(secondCall).toEqual(firstCall);
  expect(await scenario.readOutcome(withdrawalId)).toMatchObject({ ...PAID, last4: '4242' });
});

it('pays once when a timed-out request reaches the processor after its resend', async () => {
  const scenario = await createPayoutScenario();
  scenario.processor.createPayout.mockResolvedValueOnce(TIMEOUT);
  const withdrawalId = await scenario.submitWithdrawal();

  await scenario.runReconciler();
  await scenario.fakeProcessor.createPayout(...scenario.processor.createPayout.mock.calls[0]!);

  expect(await scenario.readOutcome(withdrawalId)).toMatchObject(PAID);
});

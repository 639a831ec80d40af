import { DAY_MS } from '@poluchka/domain';
import { expect, it } from 'vitest';
import { getPeriodClosures } from '../../../functions/src/platform/collections';
import { getPayoutJobs, PAYOUT_LEASE_MS } from '../../../functions/src/withdrawals/payoutJobs';
import { listFakePayouts } from '../../fakes/fakePayoutProcessor';
import { AMOUNT_KOPECKS, createPayoutScenario, PAID, RELEASED } from './payoutScenario';

it('pays the amount to the card and adds the amount plus the fee to the debt', async () => {
  const scenario = await createPayoutScenario();
  const { firestore } = scenario.context;

  const withdrawalId = await scenario.submitWithdrawal();

  const payouts = await listFakePayouts(firestore, withdrawalId);
  expect(payouts).toMatchObject([
    { amount_kopecks: AMOUNT_KOPECKS, customer_id: scenario.employee.userId },
  ]);
  expect(await scenario.readOutcome(withdrawalId)).toMatchObject({
    ...PAID,
    nextSequence: 2,
    last4: '4242',
    period_start: '2026-09-16',
    period_end: '2026-09-30',
    processor_reference: payouts[0]?.reference,
    failure_reason: null,
  });
  expect(withdrawalId.length).toBeLessThanOrEqual(64);
  expect((await getPayoutJobs(firestore).get()).size).toBe(0);
  expect(await scenario.listLedgerMismatches()).toEqual([]);
});

it('releases a declined amount and charges no fee', async () => {
  const scenario = await createPayoutScenario('decline');

  const withdrawalId = await scenario.submitWithdrawal();

  expect(await scenario.readOutcome(withdrawalId)).toMatchObject({
    ...RELEASED,
    failure_reason: 'card_blocked',
    nextSequence: 2,
  });
  expect(await scenario.listLedgerMismatches()).toEqual([]);
});

it('closes overdue periods before it validates', async () => {
  const scenario = await createPayoutScenario();
  scenario.backend.clock.advance(22 * DAY_MS);

  const withdrawalId = await scenario.submitWithdrawal();

  expect(await scenario.readOutcome(withdrawalId)).toMatchObject({
    failure_reason: 'exceeds_available',
    period_start: '2026-10-16',
    payoutCount: 0,
  });
  expect((await getPeriodClosures(scenario.context.firestore).get()).size).toBe(2);
  expect(await scenario.listLedgerMismatches()).toEqual([]);
});

it('deploys the trigger with retries and a timeout shorter than the lease', async () => {
  const { processWithdrawal } = (await createPayoutScenario()).createFunctions();
  const { eventTrigger, timeoutSeconds } = processWithdrawal.__endpoint;

  expect(eventTrigger?.retry).toBe(true);
  expect(Number(timeoutSeconds) * 1000).toBeLessThan(PAYOUT_LEASE_MS);
});

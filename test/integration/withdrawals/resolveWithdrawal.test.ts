import { DAY_MS, MINUTE_MS } from '@poluchka/domain';
import { expect, it } from 'vitest';
import { getAuditEvents } from '../../../functions/src/platform/collections';
import { getPayoutJobs } from '../../../functions/src/withdrawals/payoutJobs';
import { resolveWithdrawal } from '../../../functions/src/withdrawals/resolveWithdrawal';
import { resolveFakePayout } from '../../fakes/fakePayoutProcessor';
import {
  createPayoutScenario,
  PAID,
  RELEASED,
  TIMEOUT,
  type PayoutScenario,
} from './payoutScenario';

async function applyDecision(
  { context }: PayoutScenario,
  withdrawalId: string,
  status: 'paid' | 'failed',
) {
  const resolution = { withdrawalId, status, reason: 'Ticket 17', actor: 'operator' };
  return (await resolveWithdrawal(context, resolution)).outcome;
}

async function listAuditEvents({ context }: PayoutScenario, withdrawalId: string) {
  const events = await getAuditEvents(context.firestore)
    .where('subject_id', '==', withdrawalId)
    .get();
  return events.docs.map((snapshot) => snapshot.data());
}

it('releases a cancelled withdrawal, never resends it, and verifies it for a day', async () => {
  const scenario = await createPayoutScenario();
  const jobs = getPayoutJobs(scenario.context.firestore);
  scenario.processor.createPayout.mockResolvedValueOnce(TIMEOUT);
  const withdrawalId = await scenario.submitWithdrawal();

  expect(await applyDecision(scenario, withdrawalId, 'failed')).toBe('resolved');
  await scenario.runReconciler();
  expect((await jobs.get()).size).toBe(1);
  await scenario.runReconciler(DAY_MS);

  expect((await jobs.get()).size).toBe(0);
  expect(await scenario.readOutcome(withdrawalId)).toMatchObject({
    ...RELEASED,
    failure_reason: 'cancelled_by_operator',
  });
  expect(await listAuditEvents(scenario, withdrawalId)).toMatchObject([
    { actor: 'operator', details: { status: 'failed', reason: 'Ticket 17' } },
  ]);
  expect(scenario.listErrorEvents()).toEqual([]);
});

it('adds the debt once when the processor later confirms a payout marked as paid', async () => {
  const scenario = await createPayoutScenario('timeout_after_payout');
  const withdrawalId = await scenario.submitWithdrawal();

  expect(await applyDecision(scenario, withdrawalId, 'paid')).toBe('resolved');
  await scenario.runReconciler();

  expect(await scenario.readOutcome(withdrawalId)).toMatchObject(PAID);
  expect(await scenario.listLedgerMismatches()).toEqual([]);
  expect(scenario.listErrorEvents()).toEqual([]);
});

it('reports a withdrawal marked as paid whose payout does not exist a day later', async () => {
  const scenario = await createPayoutScenario();
  scenario.processor.createPayout.mockResolvedValueOnce(TIMEOUT);
  const withdrawalId = await scenario.submitWithdrawal();
  await applyDecision(scenario, withdrawalId, 'paid');

  await scenario.runReconciler();
  expect(scenario.listErrorEvents()).toEqual([]);
  await scenario.runReconciler(DAY_MS);
  await scenario.runReconciler();

  expect(scenario.listErrorEvents()).toEqual(['payout_conflict']);
  expect(await listAuditEvents(scenario, withdrawalId)).toContainEqual(
    expect.objectContaining({
      details: { status: 'paid', processor_outcome: { status: 'not_found' } },
    }),
  );
  expect(await scenario.readOutcome(withdrawalId)).toMatchObject({ ...PAID, payoutCount: 0 });
});

it('changes nothing while a send is in progress', async () => {
  const scenario = await createPayoutScenario();
  let outcome;
  scenario.processor.createPayout.mockImplementationOnce(async (request) => {
    outcome = await applyDecision(scenario, request.withdrawalId, 'failed');
    return scenario.fakeProcessor.createPayout(request);
  });

  const withdrawalId = await scenario.submitWithdrawal();

  expect(outcome).toBe('lease_active');
  expect(await scenario.readOutcome(withdrawalId)).toMatchObject(PAID);
});

it('can fail an unprocessed request but never mark it as paid', async () => {
  const scenario = await createPayoutScenario();
  const withdrawalId = await scenario.requestWithdrawal();

  expect(await applyDecision(scenario, withdrawalId, 'paid')).toBe('invalid_transition');
  expect(await applyDecision(scenario, withdrawalId, 'failed')).toBe('resolved');
  expect(await applyDecision(scenario, withdrawalId, 'paid')).toBe('invalid_transition');
  await scenario.deliverEvent(withdrawalId);

  expect(await scenario.readOutcome(withdrawalId)).toMatchObject({ ...RELEASED, nextSequence: 2 });
});

it.each([
  ['succeed', PAID],
  ['decline', RELEASED],
] as const)('cannot change a final outcome of the processor (%s)', async (behavior, expected) => {
  const scenario = await createPayoutScenario(behavior);
  const withdrawalId = await scenario.submitWithdrawal();

  expect(await applyDecision(scenario, withdrawalId, 'paid')).toBe('invalid_transition');
  expect(await applyDecision(scenario, withdrawalId, 'failed')).toBe('invalid_transition');
  expect(await scenario.readOutcome(withdrawalId)).toMatchObject(expected);
});

it('reports a payout that succeeds after its cancellation, and accepts the correction', async () => {
  const scenario = await createPayoutScenario('pending');
  const { backend, employee } = scenario;
  const withdrawalId = await scenario.submitWithdrawal();
  await applyDecision(scenario, withdrawalId, 'failed');
  backend.clock.advance(MINUTE_MS);
  const cardId = await backend.addCard(employee.userId);
  await scenario.submitWithdrawal({ amount_kopecks: 900_00, card_id: cardId });

  await resolveFakePayout(backend.firestore, withdrawalId, { status: 'succeeded' });
  await scenario.runReconciler();
  expect(scenario.listErrorEvents()).toEqual(['payout_conflict']);
  expect(await listAuditEvents(scenario, withdrawalId)).toContainEqual(
    expect.objectContaining({ action: 'payout_conflict' }),
  );

  expect(await applyDecision(scenario, withdrawalId, 'paid')).toBe('resolved');
  expect(await applyDecision(scenario, withdrawalId, 'paid')).toBe('invalid_transition');
  expect(await scenario.readOutcome(withdrawalId)).toMatchObject({
    status: 'paid',
    failure_reason: null,
    payoutCount: 2,
    debtKopecks: 6_000_00,
  });
  expect(await scenario.listLedgerMismatches()).toEqual([]);
});

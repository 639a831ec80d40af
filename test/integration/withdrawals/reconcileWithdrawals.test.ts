import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@poluchka/domain';
import { expect, it } from 'vitest';
import { getPayoutJobs, PAYOUT_LEASE_MS } from '../../../functions/src/withdrawals/payoutJobs';
import { createPayoutScenario, PAID, RELEASED, RESERVED, TIMEOUT } from './payoutScenario';

it('doubles the delay between lookups up to 15 minutes', async () => {
  const scenario = await createPayoutScenario('pending');
  await scenario.submitWithdrawal();
  const expectedDelaysSeconds = [2, 4, 8, 16, 32, 64, 128, 256, 512, 900, 900];

  for (const [lookupCount, delaySeconds] of expectedDelaysSeconds.entries()) {
    await scenario.runReconciler(delaySeconds * SECOND_MS - 1);
    expect(scenario.processor.findPayout).toHaveBeenCalledTimes(lookupCount);
    await scenario.runReconciler(1);
    expect(scenario.processor.findPayout).toHaveBeenCalledTimes(lookupCount + 1);
  }
});

it('skips a withdrawal whose first send is in progress', async () => {
  const scenario = await createPayoutScenario();
  scenario.processor.createPayout.mockImplementationOnce(async (request) => {
    await scenario.runReconciler(PAYOUT_LEASE_MS - 1);
    return scenario.fakeProcessor.createPayout(request);
  });

  const withdrawalId = await scenario.submitWithdrawal();

  expect(scenario.processor.findPayout).not.toHaveBeenCalled();
  expect(await scenario.readOutcome(withdrawalId)).toMatchObject(PAID);
});

it('does not let an expired attempt release the lease of a later one', async () => {
  const scenario = await createPayoutScenario();
  scenario.processor.findPayout.mockRejectedValueOnce(
    new Error('The second attempt keeps its lease'),
  );
  scenario.processor.createPayout.mockImplementationOnce(async () => {
    await scenario.runReconciler(PAYOUT_LEASE_MS);
    return TIMEOUT;
  });

  const withdrawalId = await scenario.submitWithdrawal();

  const jobSnapshot = await getPayoutJobs(scenario.context.firestore).doc(withdrawalId).get();
  expect(jobSnapshot.data()).toMatchObject({
    attempt_count: 2,
    lease_expires_at: expect.any(Date),
  });
});

it('fails a request that has had no event for an hour and frees the next sequence', async () => {
  const scenario = await createPayoutScenario();
  const withdrawalId = await scenario.requestWithdrawal();

  await scenario.runReconciler(HOUR_MS - 1);
  expect((await scenario.readOutcome(withdrawalId)).status).toBe('requested');
  await scenario.runReconciler(1);
  await scenario.deliverEvent(withdrawalId);

  expect(await scenario.readOutcome(withdrawalId)).toMatchObject({
    ...RELEASED,
    failure_reason: 'request_expired',
    nextSequence: 2,
  });
  expect(await scenario.readOutcome(await scenario.submitWithdrawal())).toMatchObject(PAID);
});

it('resends nothing while payouts are paused', async () => {
  const scenario = await createPayoutScenario();
  scenario.processor.createPayout.mockResolvedValueOnce(TIMEOUT);
  const withdrawalId = await scenario.submitWithdrawal();

  await scenario.updateEmployer({ payouts_paused: true });
  await scenario.runReconciler();
  expect(await scenario.readOutcome(withdrawalId)).toMatchObject({ ...RESERVED, payoutCount: 0 });

  await scenario.updateEmployer({ payouts_paused: false });
  await scenario.runReconciler();
  expect(await scenario.readOutcome(withdrawalId)).toMatchObject(PAID);
});

it('records a payout made before payouts were paused and the employee was dismissed', async () => {
  const scenario = await createPayoutScenario('timeout_after_payout');
  const withdrawalId = await scenario.submitWithdrawal();

  await scenario.updateEmployer({ payouts_paused: true });
  await scenario.backend.updateRosterEntry(scenario.employee, { status: 'ended' });
  await scenario.runReconciler();

  expect(await scenario.readOutcome(withdrawalId)).toMatchObject(PAID);
  expect(await scenario.listLedgerMismatches()).toEqual([]);
});

it('continues past malformed jobs and requests', async () => {
  const scenario = await createPayoutScenario('timeout_after_payout');
  const { firestore } = scenario.context;
  const batch = firestore.batch();
  for (let index = 0; index < 30; index++) {
    batch.set(firestore.doc(`payoutJobs/malformed_${index}`), { next_attempt_at: new Date(0) });
  }
  batch.set(firestore.doc('withdrawals/malformed'), {
    status: 'requested',
    created_at: new Date(0),
  });
  await batch.commit();
  const withdrawalId = await scenario.submitWithdrawal();

  await scenario.runReconciler();

  expect(await scenario.readOutcome(withdrawalId)).toMatchObject(PAID);
  expect(scenario.listErrorEvents()).toEqual(Array(31).fill('withdrawal_error'));
});

it('leaves the remaining jobs to the next run when a minute has passed', async () => {
  const scenario = await createPayoutScenario('timeout_after_payout');
  const { clock } = scenario.backend;
  const withdrawalId = await scenario.submitWithdrawal();

  await scenario.runReconciler(MINUTE_MS, {
    clock() {
      clock.advance(MINUTE_MS);
      return clock();
    },
  });
  expect(scenario.processor.findPayout).not.toHaveBeenCalled();

  await scenario.runReconciler(0);
  expect(await scenario.readOutcome(withdrawalId)).toMatchObject(PAID);
});

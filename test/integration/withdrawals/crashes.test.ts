import { expect, it } from 'vitest';
import type { PayoutContext } from '../../../functions/src/withdrawals/payoutContext';
import { PAYOUT_LEASE_MS } from '../../../functions/src/withdrawals/payoutJobs';
import { replaceRunTransaction } from '../../fakes/firestoreFaults';
import { createPayoutScenario, PAID, RELEASED, TIMEOUT } from './payoutScenario';

/** Calls `onStep` with the number of finished steps, before and after each transaction or call. */
function observeSteps(
  { firestore, payoutProcessor }: PayoutContext,
  onStep: (finishedStepCount: number) => unknown,
): Partial<PayoutContext> {
  let finishedStepCount = 0;
  async function runStep<Result>(executeStep: () => Promise<Result>) {
    if (finishedStepCount === 0) await onStep(0);
    const result = await executeStep();
    await onStep(++finishedStepCount);
    return result;
  }
  return {
    firestore: replaceRunTransaction(firestore, (update) =>
      runStep(() => firestore.runTransaction(update)),
    ),
    payoutProcessor: {
      ...payoutProcessor,
      createPayout: (request) => runStep(() => payoutProcessor.createPayout(request)),
      findPayout: (withdrawalId) => runStep(() => payoutProcessor.findPayout(withdrawalId)),
    },
  };
}

function injectCrash(context: PayoutContext, stepCount: number) {
  return observeSteps(context, (finishedStepCount) => {
    if (finishedStepCount === stepCount) throw new Error('Injected crash');
  });
}

function listCrashCases(stepNames: string[]) {
  return stepNames.flatMap((stepName, stepCount) => [
    { stepName, stepCount, behavior: 'succeed' as const, expectedOutcome: PAID },
    { stepName, stepCount, behavior: 'decline' as const, expectedOutcome: RELEASED },
  ]);
}

it.each(listCrashCases(['start', 'reservation', 'send', 'final write']))(
  'recovers when the trigger crashes after its $stepName (card: $behavior)',
  async ({ stepCount, behavior, expectedOutcome }) => {
    const scenario = await createPayoutScenario(behavior);
    const withdrawalId = await scenario.requestWithdrawal();

    await expect(
      scenario.deliverEvent(withdrawalId, injectCrash(scenario.context, stepCount)),
    ).rejects.toThrow('Injected crash');
    await scenario.deliverEvent(withdrawalId);
    await scenario.runReconciler(PAYOUT_LEASE_MS);

    expect(await scenario.readOutcome(withdrawalId)).toMatchObject(expectedOutcome);
    expect(await scenario.listLedgerMismatches()).toEqual([]);
  },
);

it.each(listCrashCases(['start', 'lease', 'lookup', 'resend', 'final write']))(
  'recovers when the reconciler crashes after its $stepName (card: $behavior)',
  async ({ stepCount, behavior, expectedOutcome }) => {
    const scenario = await createPayoutScenario(behavior);
    scenario.processor.createPayout.mockResolvedValueOnce(TIMEOUT);
    const withdrawalId = await scenario.submitWithdrawal();

    await scenario.runReconciler(PAYOUT_LEASE_MS, injectCrash(scenario.context, stepCount));
    expect(scenario.listErrorEvents()).toEqual(['withdrawal_error']);
    await scenario.runReconciler(PAYOUT_LEASE_MS);

    expect(await scenario.readOutcome(withdrawalId)).toMatchObject(expectedOutcome);
    expect(await scenario.listLedgerMismatches()).toEqual([]);
  },
);

it('does not send from a trigger that resumes after its lease has expired', async () => {
  const scenario = await createPayoutScenario();
  const withdrawalId = await scenario.requestWithdrawal();

  await scenario.deliverEvent(
    withdrawalId,
    observeSteps(scenario.context, async (finishedStepCount) => {
      if (finishedStepCount === 1) await scenario.runReconciler(PAYOUT_LEASE_MS);
    }),
  );

  expect(await scenario.readOutcome(withdrawalId)).toMatchObject(PAID);
  expect(scenario.processor.createPayout).toHaveBeenCalledOnce();
});

import { addCalendarDays, getLocalDate } from '@poluchka/domain';
import fc from 'fast-check';
import { createTestClock } from '../support/testClock';
import { checkReplay, checkTransition, type Transition } from './invariants';
import { LedgerModel } from './LedgerModel';
import type { Operation, SystemFactory, SystemState } from './ledgerSystem';
import { pickItem, planOperation } from './planOperation';
import { createScenarioArbitrary, type Scenario } from './scenarios';

/** Operations that carry their own identity, so that a late duplicate must change nothing. */
const REPLAYABLE_KINDS = ['importAccrual', 'importSettlement', 'importRoster', 'withdraw'];

function countOutcomes({ withdrawals, closures, settlements }: SystemState, eventCount: number) {
  const failedWithdrawals = withdrawals.filter(({ status }) => status === 'failed');
  return {
    eventCount,
    scenarioCount: 1,
    paidCount: withdrawals.filter(({ status }) => status === 'paid').length,
    releasedCount: failedWithdrawals.filter(({ accepted_at }) => accepted_at).length,
    refusedCount: failedWithdrawals.filter(({ accepted_at }) => !accepted_at).length,
    withholdingCount: closures.filter((closure) => closure.requested_withholding_kopecks).length,
    carryOverCount: closures.filter((closure) => closure.carry_over_kopecks).length,
    creditCount: settlements.filter((settlement) => settlement.credited_kopecks).length,
    refundCount: settlements.filter((settlement) => settlement.refund_due_kopecks).length,
  };
}
type SimulationCounts = ReturnType<typeof countOutcomes>;

async function runScenario(createSystem: SystemFactory, { terms, startTime, steps }: Scenario) {
  const clock = createTestClock(startTime);
  const system = await createSystem(terms, clock);
  let state = await system.readState();
  let eventCount = 0;
  const model = new LedgerModel(terms, addCalendarDays(state.employment.period_start, -1));
  const replayableOperations: Operation[] = [];

  async function runOperation(operation: Operation): Promise<Transition> {
    const before = state;
    await system.executeOperation(operation);
    state = await system.readState();
    eventCount++;
    return { operation, today: getLocalDate(clock(), terms.timeZone), before, after: state };
  }

  try {
    for (const { delayMs, event, isRepeated } of steps) {
      clock.advance(delayMs);
      if (event.kind === 'replayEarlierEvent') {
        // This applies the effects of the elapsed time, which the replay would otherwise show.
        checkTransition(model, await runOperation({ kind: 'closeDuePeriods' }));
        const earlierOperation = pickItem(replayableOperations, event.index);
        if (earlierOperation) checkReplay(await runOperation(earlierOperation));
        continue;
      }
      const operation = planOperation(event, state, clock());
      if (!operation) continue;
      checkTransition(model, await runOperation(operation));
      if (isRepeated && operation.kind !== 'recreateAccount') {
        checkReplay(await runOperation(operation));
      }
      if (REPLAYABLE_KINDS.includes(operation.kind)) replayableOperations.push(operation);
    }
    return countOutcomes(state, eventCount);
  } finally {
    await system.close();
  }
}

interface SimulationOptions {
  seed: number;
  /** Scenarios start until this many events have run. */
  eventCount: number;
  maxScenarioLength?: number;
  /** The number of scenarios in progress at once, to overlap their waits for the emulator. */
  concurrency?: number;
  isShrinkingEnabled?: boolean;
}

/**
 * Runs scenarios with the seeds `seed`, `seed + 1` and so on, and checks the invariants after each
 * event. A failure reports its seed, and a run that starts from that seed reproduces it first.
 */
export async function runSimulation(
  createSystem: SystemFactory,
  {
    seed,
    eventCount,
    maxScenarioLength = 120,
    concurrency = 1,
    isShrinkingEnabled = true,
  }: SimulationOptions,
): Promise<Partial<SimulationCounts>> {
  const totals: Record<string, number> = {};
  const failures: unknown[] = [];

  async function runWorker(workerIndex: number) {
    let workerEventCount = 0;
    const property = fc.asyncProperty(
      createScenarioArbitrary(maxScenarioLength),
      async (scenario) => {
        const counts = await runScenario(createSystem, scenario);
        workerEventCount += counts.eventCount;
        for (const [name, count] of Object.entries(counts))
          totals[name] = (totals[name] ?? 0) + count;
      },
    );
    for (
      let scenarioSeed = seed + workerIndex;
      workerEventCount < eventCount / concurrency && failures.length === 0;
      scenarioSeed += concurrency
    ) {
      const options = { numRuns: 1, unbiased: true, endOnFailure: !isShrinkingEnabled };
      await fc
        .assert(property, { ...options, seed: scenarioSeed })
        .catch((error) => failures.push(error));
    }
  }

  await Promise.all(Array.from({ length: concurrency }, (_, index) => runWorker(index)));
  if (failures.length > 0) throw failures[0];
  return totals;
}

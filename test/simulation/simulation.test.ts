import { describe, it } from 'vitest';
import { removeTransactions } from '../fakes/firestoreFaults';
import { createDomainSystem } from './domainSystem';
import { defineHandlerSystem } from './handlerSystem';
import { runSimulation } from './runSimulation';

const HANDLER_OPTIONS = { seed: 1, maxScenarioLength: 40, isShrinkingEnabled: false };
// A run with a mutation stops at its first failure, long before this count.
const MUTATION_OPTIONS = { ...HANDLER_OPTIONS, eventCount: 2000 };

it('holds the invariants on the domain and reaches every kind of outcome', async ({ expect }) => {
  const counts = await runSimulation(createDomainSystem, { seed: 1, eventCount: 10_000 });

  expect(counts.eventCount).toBeGreaterThanOrEqual(10_000);
  expect(Object.values(counts)).not.toContain(0);
});

// Most of the time is spent waiting for the lock timeouts of the emulator.
describe.concurrent('on the real handlers', () => {
  it('holds the invariants', async ({ expect }) => {
    const options = { ...HANDLER_OPTIONS, eventCount: 200, concurrency: 4 };

    const counts = await runSimulation(defineHandlerSystem(), options);

    expect(counts.paidCount).toBeGreaterThan(0);
    expect(counts.creditCount).toBeGreaterThan(0);
  });

  it('finds a second payout when the idempotency key is removed', async ({ expect }) => {
    const createSystem = defineHandlerSystem({ idempotencyKeyTtlMs: 0 });

    await expect(runSimulation(createSystem, MUTATION_OPTIONS)).rejects.toMatchObject({
      cause: { message: expect.stringMatching(/^Invariant 6 failed/) },
    });
  });

  it('finds a lost update when the transaction is removed', async ({ expect }) => {
    const createSystem = defineHandlerSystem({ mutateFirestore: removeTransactions });

    // The interleaving decides whether a check or the handler itself notices the overwritten state.
    await expect(runSimulation(createSystem, MUTATION_OPTIONS)).rejects.toMatchObject({
      cause: {
        message: expect.stringMatching(/^Invariant \d failed|has no reservation|ALREADY_EXISTS/),
      },
    });
  });
});

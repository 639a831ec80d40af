import { addDuration } from '@poluchka/domain';

/** Follows the system time until `set` or `advance` fixes it. */
export interface TestClock {
  (): Date;
  set(instant: Date): void;
  advance(durationMs: number): void;
  /** Returns to the system time. */
  reset(): void;
}

export function createTestClock(initialInstant?: Date): TestClock {
  let fixedInstant = initialInstant;
  const getNow = (): Date => new Date(fixedInstant ?? Date.now());
  return Object.assign(getNow, {
    set(instant: Date) {
      fixedInstant = instant;
    },
    advance(durationMs: number) {
      fixedInstant = addDuration(getNow(), durationMs);
    },
    reset() {
      fixedInstant = undefined;
    },
  });
}

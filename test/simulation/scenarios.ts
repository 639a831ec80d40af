import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, TIME_ZONES } from '@poluchka/domain';
import fc from 'fast-check';
import { FAKE_CARD_BEHAVIORS } from '../fakes/fakeCards';
import { PROCESSOR_FAULTS } from './faultyNetwork';

type GeneratedValue<Generator> = Generator extends fc.Arbitrary<infer Value> ? Value : never;

function createRange(min: number, max: number) {
  return fc.integer({ min, max });
}

/** Gives `commonValue`, except for one value in `period`, which comes from `rareValues`. */
function createSkewed<const Value>(
  commonValue: Value,
  period: number,
  rareValues: readonly Value[],
) {
  return fc.oneof(
    { weight: period - 1, arbitrary: fc.constant(commonValue) },
    { weight: 1, arbitrary: fc.constantFrom(...rareValues) },
  );
}

function defineEvent<const Kind extends string, Fields extends object>(
  kind: Kind,
  weight: number,
  fields: { [Name in keyof Fields]: fc.Arbitrary<Fields[Name]> },
) {
  const arbitrary = fc.record<Fields>(fields).map((values) => ({ kind, ...(values as Fields) }));
  return { weight, arbitrary };
}

const fault = createSkewed(null, 2, PROCESSOR_FAULTS);
const index = fc.nat(99);
const netKopecks = fc.oneof(
  { weight: 8, arbitrary: createRange(1, 9_000_00) },
  { weight: 1, arbitrary: createRange(-5_000_00, 0) },
);
/** As a percentage of the requested withholding. */
const withheldPct = createSkewed<number>(100, 2, [0, 40, 99, 101, 250]);
const isEarly = createSkewed(false, 6, [true]);

// Events are relative to the state, so that every sequence is valid and fast-check can shrink it.
const accrualImport = defineEvent('importAccrual', 14, {
  daysAgo: createSkewed<number>(0, 3, [1, 2, 3, 5, 9, 20]),
  netKopecks,
});
const withdrawal = defineEvent('withdraw', 8, {
  availablePct: fc.constantFrom(10, 30, 55, 100),
  excessKopecks: createSkewed<number>(0, 3, [1]),
  behavior: createSkewed('succeed', 2, FAKE_CARD_BEHAVIORS),
  fault,
  concurrency: createSkewed(null, 6, ['requests', 'deliveries', 'import']),
});
const reconciliation = defineEvent('reconcile', 12, {
  fault,
  runCount: createSkewed<number>(1, 15, [2]),
});
const pendingResolution = defineEvent('resolvePendingPayout', 8, {
  status: fc.constantFrom('succeeded', 'declined'),
});
const operatorResolution = defineEvent('resolveAsOperator', 8, {});

const event = fc.oneof(
  accrualImport,
  withdrawal,
  reconciliation,
  pendingResolution,
  operatorResolution,
  defineEvent('correctAccrual', 8, { index, netKopecks }),
  defineEvent('importSettlement', 18, {
    index: createSkewed<number>(0, 4, [1, 2]),
    withheldPct,
    isEarly,
  }),
  defineEvent('correctSettlement', 5, { index, withheldPct }),
  defineEvent('closeDuePeriods', 4, {}),
  defineEvent('closeRegister', 5, { isEarly }),
  defineEvent('importRoster', 6, { status: createSkewed('active', 5, ['suspended', 'ended']) }),
  defineEvent('setLimit', 2, { limitPct: createRange(1, 100) }),
  defineEvent('recreateAccount', 2, {}),
  defineEvent('replayEarlierEvent', 6, { index }),
);
export type SimulationEvent = GeneratedValue<typeof event>;

function createSteps(...events: fc.Arbitrary<SimulationEvent>[]) {
  const delayMs = fc.constantFrom(
    SECOND_MS,
    MINUTE_MS,
    16 * MINUTE_MS,
    HOUR_MS,
    25 * HOUR_MS,
    3 * DAY_MS,
  );
  const isRepeated = createSkewed(false, 8, [true]);
  return fc.tuple(...events.map((event) => fc.record({ delayMs, event, isRepeated })));
}

// Among independent events most requests are refused, so some come funded and followed up.
const stepGroup = fc.oneof(
  { weight: 5, arbitrary: createSteps(event) },
  {
    weight: 1,
    arbitrary: createSteps(accrualImport.arbitrary, withdrawal.arbitrary, reconciliation.arbitrary),
  },
);

export function createScenarioArbitrary(maxLength: number) {
  return fc.record({
    terms: fc.record({
      payDays: fc.tuple(createRange(1, 15), createRange(16, 31)),
      timeZone: fc.constantFrom(...TIME_ZONES),
      limitPct: fc.constantFrom(50, 33, 70, 100),
      feeKopecks: fc.constantFrom(100_00, 0, 49_99),
      minWithdrawKopecks: fc.constantFrom(500_00, 100_00, 1_00),
    }),
    startTime: fc.date({
      min: new Date('2026-01-01'),
      max: new Date('2028-12-31'),
      noInvalidDate: true,
    }),
    steps: fc
      .array(stepGroup, { minLength: 1, maxLength, size: 'max' })
      .map((groups) => groups.flat()),
  });
}

export type Scenario = GeneratedValue<ReturnType<typeof createScenarioArbitrary>>;

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createActiveEmployment,
  EMPLOYER,
  payAmount,
  reserveAmount,
} from '../../../test/fixtures/ledgerFixtures';
import {
  calculateFeePercentage,
  calculateForecastChange,
  createAmountInputSchema,
  findAvailabilityRefusal,
  formatAmountInput,
  getAmountOptions,
  getCurrentMonthFees,
  LANGUAGES,
  normalizeCards,
  summarizeAccount,
  validateAmountInput,
} from '../index';

const NOW = new Date('2026-12-21T09:00:00Z');
const SEEDED = { seed: 20261221 };
const FUNDED = createActiveEmployment({ '2026-12-10': 6_000_00, '2026-12-18': 4_000_00 });
const netArbitrary = fc.integer({ min: 0, max: 3_000_000_00 });

function createSummary(employment = FUNDED, terms = {}, now = NOW) {
  return summarizeAccount(employment, { ...EMPLOYER, ...terms }, now);
}

describe('the amount input', () => {
  it.each([
    ['4900', 4_900_00],
    ['4 899,5', 4_899_50],
    ['4899.50', 4_899_50],
    ['100,', 100_00],
  ])('accepts %j', (text, expectedKopecks) => {
    expect(createAmountInputSchema(createSummary()).parse(text)).toBe(expectedKopecks);
  });

  it.each([
    [' ', 'required'],
    ['1e3', 'invalid_amount'],
    ['1,500', 'ambiguous_amount'],
    ['1500,001', 'fractional_kopecks'],
    ['-500', 'below_minimum'],
    ['99,99', 'below_minimum'],
    ['4900,01', 'exceeds_available'],
    ['99999999999', 'exceeds_available'],
  ])('refuses %j as %s', (text, expectedCode) => {
    const { error } = createAmountInputSchema(createSummary()).safeParse(text);
    expect(error.issues).toMatchObject([{ message: expectedCode }]);
  });
});

describe('getAmountOptions', () => {
  it('offers exactly the valid range, and only valid amounts below the maximum', () => {
    const termsArbitrary = fc.record({
      fee_fixed_kopecks: fc.nat(500_00),
      min_withdraw_kopecks: fc.nat(6_000_00),
    });
    fc.assert(
      fc.property(
        netArbitrary,
        termsArbitrary,
        fc.constantFrom(...LANGUAGES),
        (net, terms, language) => {
          const summary = createSummary(createActiveEmployment({ '2026-12-10': net }), terms);
          const isValidAmount = (amount) =>
            validateAmountInput(summary, formatAmountInput(amount, language)).kopecks === amount;
          const { minimumKopecks, maximumKopecks, presets } = getAmountOptions(summary);
          const hasRange = minimumKopecks <= maximumKopecks;

          expect([minimumKopecks, maximumKopecks].map(isValidAmount)).toEqual([hasRange, hasRange]);
          expect([minimumKopecks - 1, maximumKopecks + 1].some(isValidAmount)).toBe(false);
          expect(presets.every(isValidAmount)).toBe(true);
          expect(presets).not.toContain(maximumKopecks);
        },
      ),
      SEEDED,
    );
  });

  it.each([
    [null, null],
    [99_99, null],
    [100_00, 100_00],
    [4_899_99, 4_899_99],
    [4_900_00, null],
    [9_000_00, null],
  ])('with a maximum of 490000 and a last amount of %s preselects %s', (lastAmount, expected) => {
    const summary = createSummary({ ...FUNDED, last_withdrawal_kopecks: lastAmount });
    expect(getAmountOptions(summary).initialKopecks).toBe(expected);
  });
});

describe('findAvailabilityRefusal', () => {
  it('compares the available amount with the minimum, without the fee', () => {
    const findRefusal = (minimum) =>
      findAvailabilityRefusal(createSummary(FUNDED, { min_withdraw_kopecks: minimum }));
    expect([5_000_00, 5_000_01].map(findRefusal)).toEqual([null, 'below_minimum']);
  });

  it('reports a withdrawal in flight before a low amount', () => {
    expect(findAvailabilityRefusal(createSummary(reserveAmount(FUNDED, 4_900_00)))).toBe(
      'withdrawal_in_flight',
    );
  });
});

describe('the cost of a withdrawal', () => {
  it.each([
    [100_00, 4_900_00, 2.04],
    [100_00, 500_00, 20],
    [1, 1_000_000_00, 0.01],
    [0, 500_00, 0],
  ])('gives a fee of %i on %i as %d percent', (fee, amount, expectedPercentage) => {
    expect(calculateFeePercentage(fee, amount)).toBe(expectedPercentage);
  });

  it('counts the paid fees of the month in the time zone of the employer', () => {
    const employment = reserveAmount(payAmount(payAmount(FUNDED, 500_00), 500_00), 500_00);
    const getFees = (instant) =>
      getCurrentMonthFees(createSummary(employment, {}, new Date(instant)));
    expect(['2026-12-31T20:59:59Z', '2026-12-31T21:00:00Z'].map(getFees)).toEqual([200_00, 0]);
  });

  it('splits the withholding when it exceeds the limit of the first pay date', () => {
    expect(calculateForecastChange(createSummary(), 4_100_00).payDates).toMatchObject([
      { payDate: '2026-12-25', beforeKopecks: 6_000_00, afterKopecks: 3_000_00 },
      { payDate: '2026-12-30', beforeKopecks: 4_000_00, afterKopecks: 2_900_00 },
    ]);
  });

  it('accounts for each kopeck in a lower pay date or in the carry-over', () => {
    const signedNetArbitrary = fc.integer({ min: -10_000_00, max: 100_000_00 });
    fc.assert(
      fc.property(
        signedNetArbitrary,
        signedNetArbitrary,
        fc.nat(50_000_00),
        (firstNet, secondNet, total) => {
          const employment = createActiveEmployment({
            '2026-12-10': firstNet,
            '2026-12-18': secondNet,
          });
          const { payDates, carryOverKopecks } = calculateForecastChange(
            createSummary(payAmount(employment, 500_00)),
            total,
          );
          const withheld = payDates.reduce(
            (sum, change) => sum + change.beforeKopecks - change.afterKopecks,
            0,
          );
          expect(withheld + carryOverKopecks).toBe(total);
        },
      ),
      SEEDED,
    );
  });
});

describe('normalizeCards', () => {
  it.each([
    { storedIds: [], expectedId: 1 },
    { storedIds: [3], expectedId: 3 },
    { storedIds: [2, 3], expectedId: 2 },
  ])(
    'makes card $expectedId the only default when $storedIds are stored as such',
    ({ storedIds, expectedId }) => {
      const cards = [3, 1, 2].map((id) => ({
        id,
        created_at: new Date(id),
        is_default: storedIds.includes(id),
      }));
      expect(normalizeCards(cards)).toMatchObject(
        [1, 2, 3].map((id) => ({ id, is_default: id === expectedId })),
      );
    },
  );
});

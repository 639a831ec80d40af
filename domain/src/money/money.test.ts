import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  calculatePercentage,
  formatAmount,
  formatDecimalRubles,
  formatMoney,
  formatTruncatedAmount,
  parseRubles,
  toKopecks,
} from '..';

const amounts = fc.integer({ min: -9_999_999_999, max: 9_999_999_999 });

test.each([
  ['4900', 490_000],
  ['4 900,5', 490_050],
  ['4900.50', 490_050],
  [' 1\u00A0109.71 ', 110_971],
  ['1\u202F000', 100_000],
  ['4900,', 490_000],
  ['0,07', 7],
  ['-2 300,00', -230_000],
  ['-0', 0],
  ['2300.0000', 230_000],
])('parseRubles reads %j as %i kopecks', (text, kopecks) => {
  expect(parseRubles(text)).toEqual({ isValid: true, kopecks });
});

test.each([
  ['', 'invalid_amount'],
  ['1e3', 'invalid_amount'],
  ['49 00', 'invalid_amount'],
  ['1.2.3', 'invalid_amount'],
  ['9'.repeat(20), 'invalid_amount'],
  ['1,234', 'ambiguous_amount'],
  ['5.000', 'ambiguous_amount'],
  ['2300.005', 'fractional_kopecks'],
  ['0,001', 'fractional_kopecks'],
])('parseRubles rejects %j as %s', (text, code) => {
  expect(parseRubles(text)).toEqual({ isValid: false, code });
});

test('formats money in both languages', () => {
  expect(formatMoney(123_456_705, 'ru')).toBe('1\u00A0234\u00A0567,05\u00A0₽');
  expect(formatMoney(-500_000, 'en')).toBe('−5,000.00\u00A0₽');
  expect(formatDecimalRubles(-5)).toBe('-0.05');
});

test('a truncated amount never overstates', () => {
  expect(formatTruncatedAmount(200_199, 'en', 'rubles')).toBe('2,001');
  expect(formatTruncatedAmount(12_099_999, 'ru', 'thousands')).toBe('120\u00A0тыс');
  expect(formatTruncatedAmount(0, 'en', 'thousands')).toBe('0');
});

test('parsing a formatted amount returns the amount', () => {
  fc.assert(
    fc.property(amounts, (amount) => {
      expect(parseRubles(formatAmount(amount, 'ru')).kopecks).toBe(amount);
      expect(parseRubles(formatDecimalRubles(amount)).kopecks).toBe(amount);
    }),
    { seed: 1 },
  );
});

test('a percentage is the largest whole amount that does not exceed the exact share', () => {
  fc.assert(
    fc.property(amounts, fc.integer({ min: 1, max: 100 }), (amount, percent) => {
      const remainder =
        BigInt(amount) * BigInt(percent) - BigInt(calculatePercentage(amount, percent)) * 100n;
      expect(remainder >= 0n && remainder < 100n).toBe(true);
    }),
    { seed: 2, numRuns: 1000 },
  );
});

test.each([0.5, NaN, 2 ** 53])('toKopecks rejects %d', (value) => {
  expect(() => toKopecks(value)).toThrow(RangeError);
});

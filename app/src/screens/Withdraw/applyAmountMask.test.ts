import { expect, it } from '@jest/globals';
import { parseRubles } from '@poluchka/domain';
import { applyAmountMask } from './applyAmountMask';

const typeText = (text: string) =>
  [...text].reduce((value, character) => applyAmountMask(value + character), '');

it.each([
  ['500', '500', 500_00],
  ['4900', '4 900', 4_900_00],
  ['4 900,5', '4 900,5', 4_900_50],
  ['4900.50', '4 900.50', 4_900_50],
  ['4 90', '490', 490_00],
  ['4\u00A0900,50\u00A0₽', '4 900,50', 4_900_50],
  ['1234567,89', '1 234 567,89', 1_234_567_89],
])('formats the typed or pasted %j as %j', (text, expectedText, expectedKopecks) => {
  expect(applyAmountMask(text)).toBe(expectedText);
  expect(typeText(text)).toBe(expectedText);
  expect(parseRubles(expectedText)).toEqual({ isValid: true, kopecks: expectedKopecks });
});

it.each(['', '1,500', '1.500,00', '1e3', '12,345678', '5 тыс'])(
  'does not convert %j into a valid amount',
  (text) => {
    expect(applyAmountMask(text)).toBe(text);
    expect(parseRubles(typeText(text)).isValid).toBe(false);
  },
);

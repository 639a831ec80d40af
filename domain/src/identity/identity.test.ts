import { expect, test } from 'vitest';
import {
  createNameTokens,
  formatPhone,
  isValidInn,
  normalizePersonnelNumber,
  normalizePhone,
  splitEmployerName,
} from '..';

test.each([
  // 7×2 + 7×4 + 1×8 = 50, and 50 mod 11 = 6.
  ['7700000016', true],
  ['7700000015', false],
  // The weighted sum is 10, which gives the check digit 0.
  ['0010000000', true],
  ['10000000', false],
  ['770000001600', false],
  ['77000000 6', false],
])('isValidInn(%j) is %s', (inn, expected) => {
  expect(isValidInn(inn)).toBe(expected);
});

test.each(['+79123456789', '8 (912) 345-67-89', '79123456789', ' 9123456789 '])(
  'normalizes the phone %j',
  (text) => {
    expect(normalizePhone(text)).toBe('+79123456789');
  },
);

test.each([
  ['a Kazakh mobile', '+77012345678'],
  ['a Moscow landline', '+74951234567'],
  ['a toll-free number', '88005553535'],
  ['a Belarusian mobile', '+375291234567'],
  ['a short number', '+7912345678'],
  ['a number inside text', 'тел +79123456789'],
])('rejects %s', (_name, text) => {
  expect(normalizePhone(text)).toBeNull();
});

test('formats a phone', () => {
  expect(formatPhone('+79123456789')).toBe('+7 912 345-67-89');
});

test.each([
  [' 00зк-00040 ', '00ЗК-00040'],
  ['0000-00012', '0000-00012'],
  ['00040', '40'],
  ['000', '0'],
])('the key of the personnel number %j is %j', (text, expectedKey) => {
  expect(normalizePersonnelNumber(text)).toBe(expectedKey);
});

test.each([
  'ООО «Зелёный Склад»',
  'зеленый склад',
  '"ЗЕЛЁНЫЙ-СКЛАД", ооо',
  'Общество с ограниченной ответственностью Зеленый склад',
])('name search reads %j as two words', (name) => {
  expect(splitEmployerName(name)).toEqual(['зеленый', 'склад']);
});

test('name tokens are the distinct prefixes of the words', () => {
  expect(createNameTokens('АО «Лес и Лён»')).toEqual(['л', 'ле', 'лес', 'и', 'лен']);
});

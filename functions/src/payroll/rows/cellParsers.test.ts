import { expect, test } from 'vitest';
import * as z from 'zod';
import {
  createAmountParser,
  createTextParser,
  parseDateCell,
  parsePhoneCell,
  parseStatusCell,
  type CellResult,
} from './cellParsers';

function getValueOrCode(result: CellResult<unknown>) {
  return 'value' in result ? result.value : result.code;
}

test.for([
  ['23.01.2026', '2026-01-23'],
  ['3.1.2026 0:00:00', '2026-01-03'],
  ['2026-01-23T00:00:00.000Z', '2026-01-23'],
  ['2026-01-23T01:30:00+10:00', '2026-01-23'],
  ['2026-01-22T21:00:00Z', 'ambiguous_date'],
  ['01/02/2026', 'ambiguous_date'],
  ['23.01.26', 'ambiguous_date'],
  ['29.02.2026', 'invalid_date'],
  ['1899-12-30', 'invalid_date'],
  [46045, 'invalid_date'],
] as const)('the date %j gives %s', ([cell, expected]) => {
  expect(getValueOrCode(parseDateCell(cell))).toBe(expected);
});

test.for([
  [0.1 + 0.2, 30],
  [2300.1 - 2300, 10],
  [1.005, 'fractional_kopecks'],
  ['1.234', 'ambiguous_amount'],
  ['10 000', 10_000_00],
  ['10 000,01', 'amount_out_of_range'],
  [-0.01, 'amount_out_of_range'],
  [1e21, 'invalid_amount'],
  ['7E+03', 'invalid_amount'],
  ['2\u00A0300,50 ₽', 2300_50],
  ['299р.', 299_00],
  ['13 руб.', 13_00],
  ['-   ₽', 0],
  ['₽', 'invalid_amount'],
  ['1,234 ₽', 'ambiguous_amount'],
  ['2 тыс. руб.', 'invalid_amount'],
] as const)('the amount %j gives %s', ([cell, expected]) => {
  expect(getValueOrCode(createAmountParser(0, 10_000_00)(cell))).toBe(expected);
});

test.for([
  ['Пе\u0308тр\u00A0\nИ', 'Пётр И'],
  [42, '42'],
  [4.2, 'invalid_text'],
  ['a\u0000', 'invalid_text'],
  ['\uD800', 'invalid_text'],
  ['12345678901', 'invalid_text'],
] as const)('the text %j gives %s', ([cell, expected]) => {
  expect(getValueOrCode(createTextParser(z.string().max(10))(cell))).toBe(expected);
});

test('reads a phone from a number cell, and a status in either language', () => {
  expect([79125550142, '+7 495 555-01-42'].map(parsePhoneCell).map(getValueOrCode)).toEqual([
    '+79125550142',
    'invalid_phone',
  ]);
  expect(['УВОЛЕНА', 'Suspended', 'не работает'].map(parseStatusCell).map(getValueOrCode)).toEqual([
    'ended',
    'suspended',
    'invalid_status',
  ]);
});

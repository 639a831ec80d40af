import { expect, it } from '@jest/globals';
import { birthDateTextSchema } from '../BirthDateField/birthDateTextSchema';
import { applyDateMask } from './applyDateMask';

it.each([
  ['07', '07'],
  ['070', '07.0'],
  ['07.031', '07.03.1'],
  ['07.03.', '07.03'],
  ['07.03.19901', '07.03.1990'],
  ['0.03.1990', '0.03.1990'],
  ['07..1990', '07..1990'],
])('masks the edited text %s as %s', (text, expectedText) => {
  expect(applyDateMask(text)).toBe(expectedText);
});

it.each(['07031990', '07.03.1990', '7.3.1990', '07/03/1990', ' 1990-03-07 '])(
  'parses the pasted birth date %s',
  (text) => {
    expect(birthDateTextSchema.parse(applyDateMask(text))).toBe('1990-03-07');
  },
);

it.each(['', '07.03', '07.03.90', '29.02.1990', '07.13.1990', '07.03.0990'])(
  'rejects the birth date "%s"',
  (text) => {
    expect(birthDateTextSchema.safeParse(applyDateMask(text)).success).toBe(false);
  },
);

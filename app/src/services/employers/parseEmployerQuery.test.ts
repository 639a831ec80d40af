import { expect, it } from '@jest/globals';
import { parseEmployerQuery } from './parseEmployerQuery';

it.each([
  ['', { kind: 'empty' }],
  ['ООО «', { kind: 'empty' }],
  ['0012', { kind: 'partialInn', missingDigitCount: 6 }],
  ['0012345673', { kind: 'inn', inn: '0012345673' }],
  [' ИНН: 00 1234 5673 ', { kind: 'inn', inn: '0012345673' }],
  ['0012345674', { kind: 'invalidInn' }],
  ['001234567312', { kind: 'invalidInn' }],
  ['ооо "Тёплый БЕРЕГ 24"', { kind: 'name', words: ['теплый', 'берег', '24'] }],
])('parses the search text "%s"', (text, expectedQuery) => {
  expect(parseEmployerQuery(text)).toEqual(expectedQuery);
});

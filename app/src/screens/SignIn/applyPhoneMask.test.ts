import { expect, it } from '@jest/globals';
import { normalizePhone } from '@poluchka/domain';
import { applyPhoneMask } from './applyPhoneMask';

const MASKED_PHONE = '+7 900 123-45-67';
const PHONE_FORMS = [
  '9001234567',
  '89001234567',
  '79001234567',
  '+79001234567',
  '8 (900) 123-45-67',
  '\u202A+7 900 123‑45‑67\u202C',
];

const typeText = (text: string) =>
  [...text].reduce((value, character) => applyPhoneMask(value + character, value), '');

it.each(PHONE_FORMS)('formats %s when it is typed or pasted', (text) => {
  expect(typeText(text)).toBe(MASKED_PHONE);
  expect(applyPhoneMask(text, '')).toBe(MASKED_PHONE);
  expect(applyPhoneMask(`+7${text}`, '+7')).toBe(MASKED_PHONE);
});

it('ignores a digit typed after a complete number', () => {
  expect(typeText('90012345678')).toBe(MASKED_PHONE);
});

it('deletes one digit per backspace until the field is empty', () => {
  let value = MASKED_PHONE;
  for (let digitCount = 10; digitCount >= 0; digitCount--) {
    value = applyPhoneMask(value.slice(0, -1), value);
    expect(value.replace(/\D/g, '')).toHaveLength(digitCount);
  }
  expect(applyPhoneMask(value.slice(0, -1), value)).toBe('');
});

it.each(['+998 90 123 45 67', '998901234567', '+7 900 123 45 678'])(
  'does not truncate the pasted %s into a valid number',
  (text) => {
    expect(normalizePhone(applyPhoneMask(text, ''))).toBeNull();
  },
);

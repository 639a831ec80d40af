/**
 * Groups the integer digits, as in `12 500,5`. The separator is a space in both languages, because
 * a comma is also a decimal key. Text that is not a number stays as it is and fails validation.
 */
export function applyAmountMask(text: string): string {
  const match = /^(\d+)([.,]\d*)?₽?$/.exec(text.replace(/\s/g, ''));
  if (!match) return text;
  const [, integerDigits = '', fraction = ''] = match;
  return integerDigits.replace(/\B(?=(\d{3})+$)/g, ' ') + fraction;
}

import { KOPECKS_PER_RUBLE, toKopecks, type Kopecks } from './kopecks';

export type AmountErrorCode = 'invalid_amount' | 'ambiguous_amount' | 'fractional_kopecks';

type AmountParseResult =
  { isValid: true; kopecks: Kopecks } | { isValid: false; code: AmountErrorCode };

// At most 11 integer digits, so that a percentage of any amount is a safe integer.
const AMOUNT_PATTERN = /^([-−+]?)(\d{1,11}|\d{1,3}(?:\s\d{3}){1,2})(?:[.,](\d*))?$/;
// "1,234" is 1234 in English and 1.234 in Russian.
const AMBIGUOUS_PATTERN = /^[-−+]?[1-9]\d{0,2}[.,]\d{3}$/;

/** Parses `4900`, `4 900,5` or `4900.50` without floating-point arithmetic. */
export function parseRubles(text: string): AmountParseResult {
  const trimmedText = text.trim();
  if (AMBIGUOUS_PATTERN.test(trimmedText)) return { isValid: false, code: 'ambiguous_amount' };
  const match = AMOUNT_PATTERN.exec(trimmedText);
  if (!match) return { isValid: false, code: 'invalid_amount' };

  const [, sign = '', integerDigits = '', fractionDigits = ''] = match;
  if (/[1-9]/.test(fractionDigits.slice(2))) return { isValid: false, code: 'fractional_kopecks' };
  const magnitude =
    Number(integerDigits.replace(/\s/g, '')) * KOPECKS_PER_RUBLE +
    Number(fractionDigits.slice(0, 2).padEnd(2, '0'));
  const isNegative = sign !== '' && sign !== '+';
  return { isValid: true, kopecks: toKopecks(isNegative ? -magnitude : magnitude) };
}

import * as z from 'zod';
import type { AccountSummary } from '../ledger/accountSummary';
import { findAmountRefusal } from '../ledger/withdrawalValidation';
import { formatDecimalRubles, type Language } from '../money/formatMoney';
import type { Kopecks } from '../money/kopecks';
import { parseRubles } from '../money/parseRubles';

export type AmountInputErrorCode =
  | 'required'
  | 'invalid_amount'
  | 'ambiguous_amount'
  | 'fractional_kopecks'
  | 'below_minimum'
  | 'exceeds_available';

type AmountInputResult =
  { isValid: true; kopecks: Kopecks } | { isValid: false; code: AmountInputErrorCode };

/** Validates the text of the amount field against the balance and the current fee. */
export function validateAmountInput(summary: AccountSummary, text: string): AmountInputResult {
  if (text.trim() === '') return { isValid: false, code: 'required' };
  const result = parseRubles(text);
  if (!result.isValid) return result;
  const refusal = findAmountRefusal(summary, {
    amount_kopecks: result.kopecks,
    fee_kopecks: summary.employer.fee_fixed_kopecks,
  });
  return refusal === 'below_minimum' || refusal === 'exceeds_available'
    ? { isValid: false, code: refusal }
    : result;
}

/** The message of an issue is an `AmountInputErrorCode`. */
export function createAmountInputSchema(summary: AccountSummary): z.ZodType<Kopecks, string> {
  return z.string().transform((text, context) => {
    const result = validateAmountInput(summary, text);
    if (result.isValid) return result.kopecks;
    context.addIssue(result.code);
    return z.NEVER;
  });
}

/** Returns `4900` or `4900,50`. Without group separators, the text stays valid during editing. */
export function formatAmountInput(amount: Kopecks, language: Language): string {
  const text = formatDecimalRubles(amount).replace(/\.00$/, '');
  return language === 'ru' ? text.replace('.', ',') : text;
}

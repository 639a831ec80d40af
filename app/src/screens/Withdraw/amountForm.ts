import {
  createAmountInputSchema,
  formatAmountInput,
  getAmountOptions,
  validateAmountInput,
  type AmountInputErrorCode,
  type Kopecks,
  type Language,
} from '@poluchka/domain';
import { useForm, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import * as z from 'zod';
import { createFormResolver } from '../../components/FormField/createFormResolver';
import { useFormatters } from '../../global/i18n/useFormatters';
import type { Account } from '../../services/account/useAccount';
import { applyAmountMask } from './applyAmountMask';

export type AmountForm = UseFormReturn<{ amount: string }, unknown, { amount: Kopecks }>;

export interface AmountFormProps {
  account: Account;
  form: AmountForm;
}

interface EnteredAmount {
  text: string;
  /** Null unless the amount can be withdrawn. */
  amountKopecks: Kopecks | null;
  /** The error to display, or null. */
  errorCode: AmountInputErrorCode | null;
}

/** Further typing can correct these errors, so they appear only after a blur or a submit. */
const INCOMPLETE_INPUT_CODES: AmountInputErrorCode[] = [
  'required',
  'below_minimum',
  'invalid_amount',
];

export function formatAmountText(amount: Kopecks, language: Language): string {
  return applyAmountMask(formatAmountInput(amount, language));
}

/** Starts with `retriedKopecks`, the amount of a failed withdrawal, or else the last paid amount. */
export function useAmountForm(account: Account, retriedKopecks: Kopecks | undefined): AmountForm {
  const { language } = useFormatters();
  const initialKopecks = retriedKopecks ?? getAmountOptions(account).initialKopecks;
  return useForm({
    resolver: createFormResolver(z.object({ amount: createAmountInputSchema(account) })),
    defaultValues: {
      amount: initialKopecks === null ? '' : formatAmountText(initialKopecks, language),
    },
  });
}

/**
 * Subscribes only the calling component to the field. The text is validated on each render, so the
 * result also follows the live balance.
 */
export function useEnteredAmount({ account, form: { control } }: AmountFormProps): EnteredAmount {
  const text = useWatch({ control, name: 'amount' });
  const { isSubmitted, touchedFields } = useFormState({ control });
  const result = validateAmountInput(account, text);
  if (result.isValid) return { text, amountKopecks: result.kopecks, errorCode: null };
  const isErrorVisible =
    isSubmitted || touchedFields.amount || !INCOMPLETE_INPUT_CODES.includes(result.code);
  return { text, amountKopecks: null, errorCode: isErrorVisible ? result.code : null };
}

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@poluchka/domain';
import type { TFunction } from 'i18next';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import type { ErrorDetails } from '../../services/firebase/errorDetails';

function formatRetryDelay(t: TFunction<'errors'>, delayMs: number): string {
  return delayMs > HOUR_MS
    ? t('retryInHours', { count: Math.ceil(delayMs / HOUR_MS) })
    : t('retryInMinutes', { count: Math.ceil(delayMs / MINUTE_MS) });
}

export function formatErrorMessage(
  t: TFunction<'errors'>,
  { code, remainingAttempts, retryAfterSeconds }: ErrorDetails,
): string {
  const sentences: string[] = [t(code)];
  if (remainingAttempts) sentences.push(t('remainingAttempts', { count: remainingAttempts }));
  if (retryAfterSeconds) sentences.push(formatRetryDelay(t, retryAfterSeconds * SECOND_MS));
  return sentences.join(' ');
}

/** Returns a function that translates the result of `getErrorDetails`. */
export function useErrorMessage(): (details: ErrorDetails) => string {
  const { t } = useTranslation('errors');
  return useCallback((details) => formatErrorMessage(t, details), [t]);
}

import * as z from 'zod';

export const INN_LENGTH = 10;
const CHECKSUM_WEIGHTS = [2, 4, 10, 3, 5, 9, 4, 6, 8];

/** Computes the tenth digit of an organisation's INN from its first nine. */
export function calculateInnCheckDigit(digits: string): number {
  const weightedSum = CHECKSUM_WEIGHTS.reduce(
    (total, weight, index) => total + weight * Number(digits[index]),
    0,
  );
  return (weightedSum % 11) % 10;
}

export function isValidInn(text: string): boolean {
  return /^\d{10}$/.test(text) && calculateInnCheckDigit(text) === Number(text[INN_LENGTH - 1]);
}

export const innSchema = z.string().trim().refine(isValidInn, 'invalid_inn');

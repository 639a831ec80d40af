import * as z from 'zod';

export const personnelNumberSchema = z.string().trim().min(1).max(64);

/** Returns the comparison key. Excel drops the leading zeros of an all-digit value. */
export function normalizePersonnelNumber(personnelNumber: string): string {
  const key = personnelNumber.trim().normalize('NFC').toUpperCase();
  return /^\d+$/.test(key) ? key.replace(/^0+(?=\d)/, '') : key;
}

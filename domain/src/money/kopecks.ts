import * as z from 'zod';

export const kopecksSchema = z.int().brand<'Kopecks'>();

/** A safe integer count of kopecks. Negative values represent reversals. */
export type Kopecks = z.infer<typeof kopecksSchema>;

export const KOPECKS_PER_RUBLE = 100;

export function toKopecks(value: number): Kopecks {
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`value=${value} is not a safe integer count of kopecks`);
  }
  // Adding 0 converts -0 to 0; Firestore would store -0 as a double.
  return (value + 0) as Kopecks;
}

export const ZERO_KOPECKS = toKopecks(0);

export function sumKopecks(amounts: readonly Kopecks[]): Kopecks {
  return toKopecks(amounts.reduce((total: number, amount) => total + amount, 0));
}

export function addKopecks(...amounts: Kopecks[]): Kopecks {
  return sumKopecks(amounts);
}

export function subtractKopecks(minuend: Kopecks, subtrahend: Kopecks): Kopecks {
  return toKopecks(minuend - subtrahend);
}

/** Limits `amount` to the range 0..`maximum`. A negative `maximum` gives 0. */
export function clampKopecks(amount: Kopecks, maximum?: Kopecks): Kopecks {
  return toKopecks(Math.max(0, Math.min(amount, maximum ?? amount)));
}

/** Returns floor(amount × percent / 100). */
export function calculatePercentage(amount: Kopecks, percent: number): Kopecks {
  return toKopecks(Math.floor(toKopecks(amount * percent) / 100));
}

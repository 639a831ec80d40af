import * as z from 'zod';

interface TimestampLike {
  toDate(): Date;
}

function isTimestampLike(value: unknown): value is TimestampLike {
  return typeof value === 'object' && value !== null && 'toDate' in value;
}

/** Reads a Firestore timestamp of either SDK as a Date. Both SDKs write a Date as a timestamp. */
export const instantSchema = z.preprocess(
  (value) => (isTimestampLike(value) ? value.toDate() : value),
  z.date(),
);

export const idSchema = z.string().min(1);
export const percentSchema = z.int().min(1).max(100);

/** Document data together with its document id. */
export type WithId<Data> = Data & { id: string };

import { createHash } from 'node:crypto';
import { instantSchema } from '@poluchka/domain';
import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type PartialWithFieldValue,
  type SetOptions,
} from 'firebase-admin/firestore';
import * as z from 'zod';
import { defineCollection } from '../platform/collections';
import type { ServerContext } from '../platform/serverContext';
import { createTemporaryRefusal } from './createTemporaryRefusal';
import { RATE_LIMITS, type RateLimitName } from './rateLimits';

/** `rateLimits/{id}`. The TTL policy deletes the document after `delete_at`. */
const counterDocumentSchema = z.object({
  limit_name: z.string(),
  count: z.int(),
  delete_at: instantSchema,
});
type CounterDocument = z.infer<typeof counterDocumentSchema>;

export const getRateLimits = defineCollection('rateLimits', counterDocumentSchema);

/** The document that counts the events of one subject in the current window. */
interface Counter {
  limitName: RateLimitName;
  reference: DocumentReference<CounterDocument>;
  capacity: number;
  windowEnd: Date;
}

function calculateDigest(text: string): Buffer {
  return createHash('sha256').update(text).digest();
}

/** `shardKey` selects the shard, so a repeated request cannot reach one with spare capacity. */
export function getCounter(
  { firestore, clock }: ServerContext,
  limitName: RateLimitName,
  subject: string,
  shardKey = subject,
): Counter {
  const { capacity, windowMs, shardCount } = RATE_LIMITS[limitName];
  const windowIndex = Math.floor(clock().getTime() / windowMs);
  const shardIndex = calculateDigest(shardKey).readUInt32BE() % shardCount;
  const id = calculateDigest([limitName, subject, windowIndex, shardIndex].join('/'));
  return {
    limitName,
    reference: getRateLimits(firestore).doc(id.toString('hex')),
    capacity: capacity / shardCount,
    windowEnd: new Date((windowIndex + 1) * windowMs),
  };
}

/** `snapshots` holds the documents of `counters`, in the same order. */
export function listExhaustedCounters(
  counters: Counter[],
  snapshots: DocumentSnapshot<CounterDocument>[],
): Counter[] {
  return counters.filter(
    ({ capacity }, index) => (snapshots[index]?.data()?.count ?? 0) >= capacity,
  );
}

/** Throws `rate_limited` with the time until the last window of `exhaustedCounters` ends. */
export function assertNoneExhausted(exhaustedCounters: Counter[], now: Date): void {
  if (exhaustedCounters.length === 0) return;
  const windowEndTimes = exhaustedCounters.map(({ windowEnd }) => windowEnd.getTime());
  throw createTemporaryRefusal('rate_limited', new Date(Math.max(...windowEndTimes)), now);
}

/** A transaction or a write batch. */
interface CounterWriter {
  set(
    reference: Counter['reference'],
    data: PartialWithFieldValue<CounterDocument>,
    options: SetOptions,
  ): unknown;
}

export function incrementCounters(writer: CounterWriter, counters: Counter[]): void {
  for (const { limitName, reference, windowEnd } of counters) {
    writer.set(
      reference,
      { limit_name: limitName, count: FieldValue.increment(1), delete_at: windowEnd },
      { merge: true },
    );
  }
}

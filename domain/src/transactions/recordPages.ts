import type { TimeZone } from '../calendar/timeZones';
import { mergeRecords, type SourceRecord, type TransactionSource } from './sourceRecords';

/** `Position` is the database's own sort key of a record, which this module never inspects. */
export interface SourceCursor<Position> {
  source: TransactionSource;
  /** The position of the last record read, or null before the first read. */
  position: Position | null;
  /** Records that were read but are on no page yet. */
  buffer: SourceRecord[];
  isExhausted: boolean;
}

export interface RecordPage<Position> {
  records: SourceRecord[];
  /** One cursor for each source that may have more records. Empty on the last page. */
  cursors: SourceCursor<Position>[];
}

export interface RecordBatch<Position> {
  records: SourceRecord[];
  lastPosition: Position | null;
}

export interface PageOptions<Position> {
  /** Reads up to `limit` records after `position`, newest first. */
  readBatch: (
    source: TransactionSource,
    position: Position | null,
    limit: number,
  ) => Promise<RecordBatch<Position>>;
  batchSize: number;
  timeZone: TimeZone;
}

export function createSourceCursors<Position>(
  sources: readonly TransactionSource[],
): SourceCursor<Position>[] {
  return sources.map((source) => ({ source, position: null, buffer: [], isExhausted: false }));
}

async function fillBuffer<Position>(
  cursor: SourceCursor<Position>,
  { readBatch, batchSize }: PageOptions<Position>,
): Promise<SourceCursor<Position>> {
  const limit = batchSize - cursor.buffer.length;
  if (cursor.isExhausted || limit <= 0) return cursor;
  const { records, lastPosition } = await readBatch(cursor.source, cursor.position, limit);
  return {
    source: cursor.source,
    position: lastPosition ?? cursor.position,
    buffer: [...cursor.buffer, ...records],
    isExhausted: records.length < limit,
  };
}

/**
 * Reads the next page of the merged sources. It reads at most `batchSize` records per source, and
 * no record twice. Each page but the last has at least `batchSize` records.
 */
export async function readRecordPage<Position>(
  cursors: readonly SourceCursor<Position>[],
  options: PageOptions<Position>,
): Promise<RecordPage<Position>> {
  const filledCursors = await Promise.all(cursors.map((cursor) => fillBuffer(cursor, options)));
  const merged = mergeRecords(
    filledCursors.map(({ buffer }) => buffer),
    options.timeZone,
  );
  // The page ends where a buffer ends: the unread records of that source may come next.
  const recordCount = Math.min(
    ...filledCursors.map(({ buffer, isExhausted }) =>
      isExhausted ? merged.length : merged.findIndex((record) => record === buffer.at(-1)) + 1,
    ),
  );
  const remaining = merged.slice(recordCount);
  return {
    records: merged.slice(0, recordCount),
    cursors: filledCursors
      .map((cursor) => ({
        ...cursor,
        buffer: remaining.filter(({ source }) => source === cursor.source),
      }))
      .filter(({ buffer, isExhausted }) => !isExhausted || buffer.length > 0),
  };
}

/**
 * Replaces the start of `loaded` with a newer `firstPage` and keeps the older records, so that a
 * refresh costs one page and keeps the scroll offset. Without an overlap, records could be missing
 * between the two, and only `firstPage` is returned.
 */
export function replaceFirstPage<Position>(
  loaded: RecordPage<Position>,
  firstPage: RecordPage<Position>,
): RecordPage<Position> {
  const lastRecord = firstPage.records.at(-1);
  const overlapIndex = loaded.records.findIndex(
    ({ source, id }) => source === lastRecord?.source && id === lastRecord.id,
  );
  if (overlapIndex === -1 || firstPage.cursors.length === 0) return firstPage;
  return {
    records: [...firstPage.records, ...loaded.records.slice(overlapIndex + 1)],
    cursors: loaded.cursors,
  };
}

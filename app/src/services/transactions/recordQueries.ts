import {
  addCalendarDays,
  getDayStartInstant,
  mergeRecords,
  readRecordPage,
  TRANSACTION_SOURCES,
  type CalendarDate,
  type DateRange,
  type PageOptions,
  type RecordBatch,
  type RecordPage,
  type SourceCursor,
  type SourceRecord,
  type TimeZone,
  type TransactionSource,
} from '@poluchka/domain';
import {
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
  type CollectionReference,
  type Firestore,
  type QueryConstraint,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { getAccruals, getSettlements, getWithdrawals } from '../firebase/collections';
import { applyTimeout } from '../firebase/requestTimeout';

/** Plain data, because the query cache is persisted. A Date would truncate a timestamp. */
export interface RecordPosition {
  sortValue: CalendarDate | { seconds: number; nanoseconds: number };
  id: string;
}

export interface HistoryScope {
  firestore: Firestore;
  employmentId: string;
  timeZone: TimeZone;
}

interface SourceDefinition {
  getCollection(firestore: Firestore): CollectionReference<SourceRecord['data']>;
  sortField: string;
}

export const SOURCE_DEFINITIONS: Record<TransactionSource, SourceDefinition> = {
  withdrawals: { getCollection: getWithdrawals, sortField: 'created_at' },
  settlements: { getCollection: getSettlements, sortField: 'pay_date' },
  accruals: { getCollection: getAccruals, sortField: 'work_date' },
};

/** `data` must come from the collection of `source`, whose converter has validated it. */
export function createSourceRecord(
  source: TransactionSource,
  id: string,
  data: SourceRecord['data'],
): SourceRecord {
  return { source, id, data } as SourceRecord;
}

function getPosition(snapshot: QueryDocumentSnapshot<unknown>, sortField: string): RecordPosition {
  const value: CalendarDate | Timestamp = snapshot.get(sortField);
  const sortValue =
    typeof value === 'string' ? value : { seconds: value.seconds, nanoseconds: value.nanoseconds };
  return { sortValue, id: snapshot.id };
}

function startAfterPosition({ sortValue, id }: RecordPosition): QueryConstraint {
  if (typeof sortValue === 'string') return startAfter(sortValue, id);
  return startAfter(new Timestamp(sortValue.seconds, sortValue.nanoseconds), id);
}

async function fetchBatch(
  { firestore, employmentId }: HistoryScope,
  source: TransactionSource,
  constraints: QueryConstraint[],
): Promise<RecordBatch<RecordPosition>> {
  const { getCollection, sortField } = SOURCE_DEFINITIONS[source];
  const sourceQuery = query(
    getCollection(firestore),
    where('employment_id', '==', employmentId),
    orderBy(sortField, 'desc'),
    orderBy(documentId(), 'desc'),
    ...constraints,
  );
  const { docs } = await applyTimeout(getDocsFromServer(sourceQuery));
  const lastSnapshot = docs.at(-1);
  return {
    records: docs.map((snapshot) => createSourceRecord(source, snapshot.id, snapshot.data())),
    lastPosition: lastSnapshot ? getPosition(lastSnapshot, sortField) : null,
  };
}

/** Reads at most `batchSize` documents for each of `cursors`. */
export function fetchRecordPage(
  scope: HistoryScope,
  cursors: SourceCursor<RecordPosition>[],
  batchSize: number,
): Promise<RecordPage<RecordPosition>> {
  const readBatch: PageOptions<RecordPosition>['readBatch'] = (source, position, count) =>
    fetchBatch(scope, source, [...(position ? [startAfterPosition(position)] : []), limit(count)]);
  return readRecordPage(cursors, { readBatch, batchSize, timeZone: scope.timeZone });
}

/** Reads exactly the documents dated within `range`, and returns them newest first. */
export async function fetchRecordsInRange(
  scope: HistoryScope,
  range: DateRange,
): Promise<SourceRecord[]> {
  const batches = await Promise.all(
    TRANSACTION_SOURCES.map((source) => {
      const { sortField } = SOURCE_DEFINITIONS[source];
      const getBound = (date: CalendarDate): CalendarDate | Date =>
        source === 'withdrawals' ? getDayStartInstant(date, scope.timeZone) : date;
      return fetchBatch(scope, source, [
        where(sortField, '>=', getBound(range.start)),
        where(sortField, '<', getBound(addCalendarDays(range.end, 1))),
      ]);
    }),
  );
  return mergeRecords(
    batches.map(({ records }) => records),
    scope.timeZone,
  );
}

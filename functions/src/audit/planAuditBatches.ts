import { Filter, type Firestore } from 'firebase-admin/firestore';
import { getAccruals, getEmployments } from '../platform/collections';

const MAX_IN_FILTER_SIZE = 30;
const MAX_RANGE_SIZE = 1000;
/** Bounds the memory of a batch, however long the history is. */
const TARGET_BATCH_ACCRUAL_COUNT = 20_000;
/** Ids are hashed, so a range of them also reads the records of employments that are not selected. */
const MIN_SELECTED_SHARE_FOR_RANGES = 0.25;

export interface AuditBatch {
  employmentIds: string[];
  /** Matches at least the records of `employmentIds`. */
  recordFilter: Filter;
}

function createRangeFilter(sortedIds: string[]): Filter {
  return Filter.and(
    Filter.where('employment_id', '>=', sortedIds[0]),
    Filter.where('employment_id', '<=', sortedIds.at(-1)),
  );
}

/** Splits the employments of one employer, or of all, into batches of one query per collection. */
export async function planAuditBatches(
  firestore: Firestore,
  employerId: string | undefined,
): Promise<AuditBatch[]> {
  const employments = getEmployments(firestore);
  const selection = employerId ? employments.where('employer_id', '==', employerId) : employments;
  const [{ docs }, employmentTotal, accrualTotal] = await Promise.all([
    selection.select().get(),
    employments.count().get(),
    getAccruals(firestore).count().get(),
  ]);
  const employmentCount = Math.max(1, employmentTotal.data().count);
  const isRangeScan = docs.length / employmentCount >= MIN_SELECTED_SHARE_FOR_RANGES;
  const batchSize = Math.min(
    isRangeScan ? MAX_RANGE_SIZE : MAX_IN_FILTER_SIZE,
    Math.ceil((TARGET_BATCH_ACCRUAL_COUNT * employmentCount) / accrualTotal.data().count),
  );

  const batches: AuditBatch[] = [];
  for (let index = 0; index < docs.length; index += batchSize) {
    const employmentIds = docs.slice(index, index + batchSize).map(({ id }) => id);
    const recordFilter = isRangeScan
      ? createRangeFilter(employmentIds)
      : Filter.where('employment_id', 'in', employmentIds);
    batches.push({ employmentIds, recordFilter });
  }
  return batches;
}

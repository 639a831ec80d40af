import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';

// A withdrawal waits for the transaction that has locked its employment, so batches stay small.
export const MAX_BATCH_EMPLOYEE_COUNT = 100;
export const MAX_BATCH_ROW_COUNT = 400;
export const BATCH_CONCURRENCY = 4;
const MAX_TRANSACTION_ATTEMPTS = 10;

function splitIntoBatches<Item>(items: Item[], countRows: (item: Item) => number): Item[][] {
  const batches: Item[][] = [];
  let rowCount = 0;
  for (const item of items) {
    const batch = batches.at(-1);
    rowCount += countRows(item);
    if (batch && batch.length < MAX_BATCH_EMPLOYEE_COUNT && rowCount <= MAX_BATCH_ROW_COUNT) {
      batch.push(item);
    } else {
      batches.push([item]);
      rowCount = countRows(item);
    }
  }
  return batches;
}

/** Processes one item per employee in concurrent batches, and concatenates the results. */
export async function mapBatches<Item, Result>(
  items: Item[],
  processBatch: (batch: Item[]) => Promise<Result[]>,
  countRows: (item: Item) => number = () => 1,
): Promise<Result[]> {
  const batches = splitIntoBatches(items, countRows);
  return (await pMap(batches, processBatch, { concurrency: BATCH_CONCURRENCY })).flat();
}

export function runBatchTransaction<Result>(
  { firestore, isDryRun = false }: { firestore: Firestore; isDryRun?: boolean },
  runAttempt: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return firestore.runTransaction(
    runAttempt,
    isDryRun ? { readOnly: true } : { maxAttempts: MAX_TRANSACTION_ATTEMPTS },
  );
}

/** Reads documents in one request, and returns the data of those that exist, by id. */
export async function readDocuments<Data>(
  transaction: Transaction,
  collection: CollectionReference<Data>,
  ids: string[],
  fieldMask?: string[],
): Promise<Map<string, Data>> {
  const dataById = new Map<string, Data>();
  if (ids.length === 0) return dataById;
  const references = [...new Set(ids)].map((id) => collection.doc(id));
  for (const snapshot of await transaction.getAll(...references, { fieldMask })) {
    const data = snapshot.data();
    if (data) dataById.set(snapshot.id, data);
  }
  return dataById;
}

import type { TestContext } from './testContext';

interface StoredRecord {
  source: string;
  id: string;
  data: object;
}

/**
 * Writes history documents directly, without updating the ledger. Use it for histories that the
 * handlers cannot create quickly, or at all, such as withdrawals with equal timestamps.
 */
export async function storeSourceRecords(
  { firestore }: TestContext,
  records: StoredRecord[],
): Promise<void> {
  const batch = firestore.batch();
  for (const { source, id, data } of records) batch.create(firestore.doc(`${source}/${id}`), data);
  await batch.commit();
}

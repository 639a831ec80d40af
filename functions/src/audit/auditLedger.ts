import { isDeepStrictEqual } from 'node:util';
import { listEntries, recomputeEmployment, type Employment, type TimeZone } from '@poluchka/domain';
import type { CollectionReference, Firestore, Transaction } from 'firebase-admin/firestore';
import pMap from 'p-map';
import {
  getAccruals,
  getEmployers,
  getEmployments,
  getPeriodClosures,
  getRequiredData,
  getSettlements,
  getWithdrawals,
} from '../platform/collections';
import type { ServerContext } from '../platform/serverContext';

/** The most values that an `in` filter accepts. */
const BATCH_SIZE = 30;
const CONCURRENCY = 8;

export interface LedgerMismatch {
  employment_id: string;
  /** A field of the employment, or `records` when a document cannot be parsed. */
  field: string;
  stored: unknown;
  expected: unknown;
}

export interface LedgerAudit {
  employment_count: number;
  mismatches: LedgerMismatch[];
}

interface EmploymentBatch {
  employmentIds: string[];
  timeZone: TimeZone;
}

async function listEmploymentBatches(
  firestore: Firestore,
  employerId: string | undefined,
): Promise<EmploymentBatch[]> {
  const employerSnapshots = employerId
    ? [await getEmployers(firestore).doc(employerId).get()]
    : (await getEmployers(firestore).get()).docs;
  const batches: EmploymentBatch[] = [];
  for (const employerSnapshot of employerSnapshots) {
    const timeZone = getRequiredData(employerSnapshot).time_zone;
    const { docs } = await getEmployments(firestore)
      .where('employer_id', '==', employerSnapshot.id)
      .select()
      .get();
    for (let index = 0; index < docs.length; index += BATCH_SIZE) {
      const employmentIds = docs.slice(index, index + BATCH_SIZE).map(({ id }) => id);
      batches.push({ employmentIds, timeZone });
    }
  }
  return batches;
}

async function auditBatch(
  firestore: Firestore,
  transaction: Transaction,
  { employmentIds, timeZone }: EmploymentBatch,
): Promise<LedgerMismatch[]> {
  async function readRecords<Data>(
    collection: CollectionReference<Data>,
  ): Promise<(employmentId: string) => (Data & { id: string })[]> {
    const { docs } = await transaction.get(collection.where('employment_id', 'in', employmentIds));
    const ownerIds = docs.map((snapshot) => snapshot.get('employment_id') as string);
    return (employmentId) =>
      docs
        .filter((_, index) => ownerIds[index] === employmentId)
        .map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }));
  }

  const [snapshots, listAccruals, listWithdrawals, listClosures, listSettlements] =
    await Promise.all([
      transaction.getAll(...employmentIds.map((id) => getEmployments(firestore).doc(id))),
      readRecords(getAccruals(firestore)),
      readRecords(getWithdrawals(firestore)),
      readRecords(getPeriodClosures(firestore)),
      readRecords(getSettlements(firestore)),
    ]);

  return snapshots.flatMap((snapshot): LedgerMismatch[] => {
    const { id } = snapshot;
    try {
      const stored = getRequiredData(snapshot);
      const records = {
        accruals: listAccruals(id),
        withdrawals: listWithdrawals(id),
        closures: listClosures(id),
        settlements: listSettlements(id),
      };
      return listEntries<keyof Employment, unknown>(recomputeEmployment(stored, records, timeZone))
        .filter(([field, expected]) => !isDeepStrictEqual(stored[field], expected))
        .map(([field, expected]) => ({
          employment_id: id,
          field,
          stored: stored[field],
          expected,
        }));
    } catch (error) {
      return [{ employment_id: id, field: 'records', stored: String(error), expected: 'valid' }];
    }
  });
}

/**
 * Recomputes each employment from its records. A batch is read in a read-only transaction, which sees
 * one snapshot and takes no locks, so the audit can run during imports and withdrawals.
 */
export async function auditLedger(
  { firestore }: ServerContext,
  { employerId }: { employerId?: string } = {},
): Promise<LedgerAudit> {
  const batches = await listEmploymentBatches(firestore, employerId);
  const mismatches = await pMap(
    batches,
    (batch) =>
      firestore.runTransaction((transaction) => auditBatch(firestore, transaction, batch), {
        readOnly: true,
      }),
    { concurrency: CONCURRENCY },
  );
  return {
    employment_count: batches.reduce((count, batch) => count + batch.employmentIds.length, 0),
    mismatches: mismatches.flat(),
  };
}

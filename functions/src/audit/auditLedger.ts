import { isDeepStrictEqual } from 'node:util';
import {
  listEntries,
  recomputeEmployment,
  type Employment,
  type TimeZone,
  type WithId,
} from '@poluchka/domain';
import type {
  Firestore,
  Query,
  QueryDocumentSnapshot,
  Transaction,
} from 'firebase-admin/firestore';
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
import { planAuditBatches, type AuditBatch } from './planAuditBatches';

const CONCURRENCY = 4;

interface LedgerMismatch {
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

/** Returns a function that parses the records of one employment, so a malformed one affects no other. */
async function readRecords<Data>(
  transaction: Transaction,
  query: Query<Data>,
): Promise<(employmentId: string) => WithId<Data>[]> {
  const snapshotsByEmployment = new Map<string, QueryDocumentSnapshot<Data>[]>();
  for (const snapshot of (await transaction.get(query)).docs) {
    const employmentId = snapshot.get('employment_id') as string;
    const snapshots = snapshotsByEmployment.get(employmentId) ?? [];
    snapshots.push(snapshot);
    snapshotsByEmployment.set(employmentId, snapshots);
  }
  return (employmentId) =>
    (snapshotsByEmployment.get(employmentId) ?? []).map((snapshot) => ({
      ...snapshot.data(),
      id: snapshot.id,
    }));
}

async function auditBatch(
  firestore: Firestore,
  transaction: Transaction,
  { employmentIds, recordFilter }: AuditBatch,
  timeZonesByEmployer: Map<string, TimeZone>,
): Promise<LedgerMismatch[]> {
  const [snapshots, listAccruals, listWithdrawals, listClosures, listSettlements] =
    await Promise.all([
      transaction.getAll(...employmentIds.map((id) => getEmployments(firestore).doc(id))),
      readRecords(transaction, getAccruals(firestore).where(recordFilter)),
      readRecords(transaction, getWithdrawals(firestore).where(recordFilter)),
      readRecords(transaction, getPeriodClosures(firestore).where(recordFilter)),
      readRecords(transaction, getSettlements(firestore).where(recordFilter)),
    ]);

  return snapshots.flatMap((snapshot): LedgerMismatch[] => {
    const { id } = snapshot;
    try {
      const stored = getRequiredData(snapshot);
      const timeZone = timeZonesByEmployer.get(stored.employer_id);
      if (!timeZone) throw new Error(`No employer has employer_id=${stored.employer_id}`);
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
  const batches = await planAuditBatches(firestore, employerId);
  const { docs: employers } = await getEmployers(firestore).get();
  const timeZones = new Map(employers.map((employer) => [employer.id, employer.data().time_zone]));
  const mismatches = await pMap(
    batches,
    (batch) =>
      firestore.runTransaction(
        (transaction) => auditBatch(firestore, transaction, batch, timeZones),
        {
          readOnly: true,
        },
      ),
    { concurrency: CONCURRENCY },
  );
  return {
    employment_count: batches.reduce((count, batch) => count + batch.employmentIds.length, 0),
    mismatches: mismatches.flat(),
  };
}

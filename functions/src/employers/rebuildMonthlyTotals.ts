import {
  getCalendarMonth,
  getLocalDate,
  recomputeEmployment,
  TIME_ZONES,
  type TimeZone,
  type WithId,
} from '@poluchka/domain';
import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import {
  getAccruals,
  getEmployments,
  getRequiredData,
  getSettlements,
  getWithdrawals,
} from '../platform/collections';

const CONCURRENCY = 16;

function isNearMonthBoundary(instant: Date): boolean {
  return new Set(TIME_ZONES.map((zone) => getCalendarMonth(getLocalDate(instant, zone)))).size > 1;
}

async function rebuildEmploymentTotals(
  firestore: Firestore,
  employmentId: string,
  timeZone: TimeZone,
): Promise<void> {
  const { docs } = await getWithdrawals(firestore).where('employment_id', '==', employmentId).get();
  if (!docs.some((doc) => isNearMonthBoundary(doc.data().created_at))) return;

  await firestore.runTransaction(async (transaction) => {
    async function readRecords<Data>(
      collection: CollectionReference<Data>,
    ): Promise<WithId<Data>[]> {
      const snapshot = await transaction.get(collection.where('employment_id', '==', employmentId));
      return snapshot.docs.map((doc) => ({ ...doc.data(), id: doc.id }));
    }
    const [snapshot, accruals, withdrawals, settlements] = await Promise.all([
      transaction.get(getEmployments(firestore).doc(employmentId)),
      readRecords(getAccruals(firestore)),
      readRecords(getWithdrawals(firestore)),
      readRecords(getSettlements(firestore)),
    ]);
    const records = { accruals, withdrawals, settlements, closures: [] };
    const { monthly_totals } = recomputeEmployment(getRequiredData(snapshot), records, timeZone);
    transaction.update(snapshot.ref, 'monthly_totals', monthly_totals);
  });
}

/** A withdrawal counts in the month of its local date, which a change of time zone can move. */
export async function rebuildMonthlyTotals(
  firestore: Firestore,
  employerId: string,
  timeZone: TimeZone,
): Promise<void> {
  const { docs } = await getEmployments(firestore)
    .where('employer_id', '==', employerId)
    .select('next_withdrawal_sequence')
    .get();
  await pMap(
    docs.filter((doc) => doc.get('next_withdrawal_sequence') > 1),
    ({ id }) => rebuildEmploymentTotals(firestore, id, timeZone),
    { concurrency: CONCURRENCY },
  );
}

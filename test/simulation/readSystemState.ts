import type { CollectionReference, Firestore } from 'firebase-admin/firestore';
import {
  getAccruals,
  getEmployers,
  getEmployments,
  getPeriodClosures,
  getRequiredData,
  getSettlements,
  getWithdrawals,
} from '../../functions/src/platform/collections';
import { getFakePayouts } from '../fakes/fakePayoutProcessor';
import type { TestEmployee } from '../support/payrollBuilders';
import type { SystemState } from './ledgerSystem';

async function readCollection<Data>(
  collection: CollectionReference<Data>,
  sortFields: (keyof Data)[],
) {
  const getSortKey = (data: Data) => JSON.stringify(sortFields.map((field) => data[field]));
  const { docs } = await collection.get();
  return docs
    .map((snapshot) => ({ ...snapshot.data(), id: snapshot.id }))
    .sort((a, b) => getSortKey(a).localeCompare(getSortKey(b)));
}

/** Reads a project that has one employee. Ids differ between runs, so the order does not use them. */
export async function readSystemState(
  firestore: Firestore,
  employee: TestEmployee,
): Promise<SystemState> {
  const [employer, employment, accruals, withdrawals, closures, settlements, payouts] =
    await Promise.all([
      getEmployers(firestore).doc(employee.employer.employerId).get().then(getRequiredData),
      getEmployments(firestore).doc(employee.employmentId).get().then(getRequiredData),
      readCollection(getAccruals(firestore), ['work_date']),
      readCollection(getWithdrawals(firestore), ['created_at']),
      readCollection(getPeriodClosures(firestore), ['period_end']),
      readCollection(getSettlements(firestore), ['period_end', 'pay_date']),
      readCollection(getFakePayouts(firestore), ['created_at']),
    ]);
  return { employer, employment, accruals, withdrawals, closures, settlements, payouts };
}

import { listEntries, type Employment, type LedgerUpdate } from '@poluchka/domain';
import type { DocumentData, Transaction } from 'firebase-admin/firestore';
import { getEmployments, getPeriodClosures } from '../platform/collections';
import { getPeriodClosureId } from '../platform/documentIds';
import type { ServerContext } from '../platform/serverContext';

/** The ledger never mutates a value, so a field with the same reference is unchanged. */
function getChangedFields(stored: Employment, next: Employment): DocumentData {
  const { monthly_totals, ...fields } = next;
  const changedFields: DocumentData = {};
  for (const [name, value] of listEntries<keyof Employment, unknown>(fields)) {
    if (value !== stored[name]) changedFields[name] = value;
  }
  // Months are written by path, so the size of a write does not grow with history.
  for (const [month, totals] of listEntries(monthly_totals)) {
    if (totals !== stored.monthly_totals[month]) changedFields[`monthly_totals.${month}`] = totals;
  }
  return changedFields;
}

/**
 * Stores the next state of an employment that `transaction` has read, with its new closures.
 * It writes only the fields that differ from `stored`, which is undefined for a new employment.
 */
export function writeLedgerUpdate(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  employmentId: string,
  { employment, closures }: LedgerUpdate,
  stored: Employment | undefined,
): void {
  const reference = getEmployments(firestore).doc(employmentId);
  if (stored) {
    const changedFields = getChangedFields(stored, employment);
    if (Object.keys(changedFields).length > 0) transaction.update(reference, changedFields);
  } else {
    transaction.set(reference, employment);
  }
  for (const closure of closures) {
    const closureId = getPeriodClosureId(employmentId, closure.period_end);
    transaction.create(getPeriodClosures(firestore).doc(closureId), {
      ...closure,
      employer_id: employment.employer_id,
      employment_id: employmentId,
      closed_at: clock(),
    });
  }
}

import type { LedgerUpdate } from '@poluchka/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { getEmployments, getPeriodClosures } from '../platform/collections';
import { getPeriodClosureId } from '../platform/documentIds';
import type { ServerContext } from '../platform/serverContext';

/** Stores the next state of an employment that `transaction` has read, with its new closures. */
export function writeLedgerUpdate(
  { firestore, clock }: ServerContext,
  transaction: Transaction,
  employmentId: string,
  { employment, closures }: LedgerUpdate,
): void {
  transaction.set(getEmployments(firestore).doc(employmentId), employment);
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

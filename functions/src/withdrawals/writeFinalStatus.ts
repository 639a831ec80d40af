import {
  completeWithdrawal,
  getLocalDate,
  releaseWithdrawal,
  type Employment,
  type FailureReason,
  type TimeZone,
  type Withdrawal,
  type WithId,
} from '@poluchka/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { writeLedgerUpdate } from '../employments/writeLedgerUpdate';
import { getWithdrawals } from '../platform/collections';
import type { ServerContext } from '../platform/serverContext';

export type FinalStatus = { processor_reference?: string | null } & (
  { status: 'paid'; failure_reason: null } | { status: 'failed'; failure_reason: FailureReason }
);

/** Converts the reservation of a `processing` withdrawal to debt, or releases it. */
export function endReservation(
  employment: Employment,
  withdrawal: WithId<Withdrawal>,
  status: FinalStatus['status'],
  timeZone: TimeZone,
): Employment {
  return status === 'paid'
    ? completeWithdrawal(employment, withdrawal.id, getLocalDate(withdrawal.created_at, timeZone))
    : releaseWithdrawal(employment, withdrawal.id);
}

/** Stores the final status of a withdrawal together with the change from `stored` to `employment`. */
export function writeFinalStatus(
  context: ServerContext,
  transaction: Transaction,
  withdrawal: WithId<Withdrawal>,
  finalStatus: FinalStatus,
  { stored, employment }: Record<'stored' | 'employment', Employment>,
): void {
  writeLedgerUpdate(
    context,
    transaction,
    withdrawal.employment_id,
    { employment, closures: [] },
    stored,
  );
  transaction.update(getWithdrawals(context.firestore).doc(withdrawal.id), {
    ...finalStatus,
    updated_at: context.clock(),
  });
}

import {
  addPaidWithdrawal,
  advanceWithdrawalSequence,
  getLocalDate,
  type Employment,
  type TimeZone,
  type Withdrawal,
  type WithId,
} from '@poluchka/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEvent } from '../employers/writeAuditEvent';
import {
  getEmployers,
  getEmployments,
  getRequiredData,
  getWithdrawals,
} from '../platform/collections';
import { readSnapshots } from '../platform/readSnapshots';
import type { ServerContext } from '../platform/serverContext';
import { createBackoff, getPayoutJobs, isLeaseActive } from './payoutJobs';
import { endReservation, writeFinalStatus, type FinalStatus } from './writeFinalStatus';

export interface WithdrawalResolution {
  withdrawalId: string;
  status: FinalStatus['status'];
  /** The evidence of the operator. It is stored in the audit event, which the employee cannot read. */
  reason: string;
  actor: string;
}

type ResolutionResult =
  | { outcome: 'resolved' | 'not_found' | 'lease_active' }
  | { outcome: 'invalid_transition'; currentStatus: Withdrawal['status'] };

function isTransitionAllowed(withdrawal: Withdrawal, status: FinalStatus['status']): boolean {
  if (withdrawal.status === 'processing') return true;
  if (status === 'failed') return withdrawal.status === 'requested';
  // The processor can turn out to have paid a withdrawal that an operator cancelled.
  return withdrawal.failure_reason === 'cancelled_by_operator' && !!withdrawal.accepted_at;
}

async function applyResolution(
  { firestore }: ServerContext,
  transaction: Transaction,
  employment: Employment,
  withdrawal: WithId<Withdrawal>,
  { status, timeZone }: { status: FinalStatus['status']; timeZone: TimeZone },
): Promise<Employment> {
  if (withdrawal.status === 'requested') return advanceWithdrawalSequence(employment);
  if (withdrawal.status === 'processing') {
    return endReservation(employment, withdrawal, status, timeZone);
  }
  const laterWithdrawals = await transaction.get(
    getWithdrawals(firestore)
      .where('employment_id', '==', withdrawal.employment_id)
      .where('created_at', '>', withdrawal.created_at)
      .orderBy('created_at', 'desc'),
  );
  const hasLaterPayout = laterWithdrawals.docs.some((later) => later.data().status === 'paid');
  return {
    ...addPaidWithdrawal(employment, withdrawal, getLocalDate(withdrawal.created_at, timeZone)),
    ...(hasLaterPayout && { last_withdrawal_kopecks: employment.last_withdrawal_kopecks }),
  };
}

/**
 * Ends a withdrawal by the decision of an operator. Its payout job stays, without the card token, so
 * that the reconciler never sends again but still compares the decision with the processor.
 */
export function resolveWithdrawal(
  context: ServerContext,
  { withdrawalId, status, reason, actor }: WithdrawalResolution,
): Promise<ResolutionResult> {
  const { firestore, clock } = context;
  return firestore.runTransaction<ResolutionResult>(async (transaction) => {
    const [withdrawalSnapshot, jobSnapshot] = await readSnapshots(transaction, [
      getWithdrawals(firestore).doc(withdrawalId),
      getPayoutJobs(firestore).doc(withdrawalId),
    ]);
    if (!withdrawalSnapshot.exists) return { outcome: 'not_found' };
    const withdrawal = { ...getRequiredData(withdrawalSnapshot), id: withdrawalId };
    if (!isTransitionAllowed(withdrawal, status)) {
      return { outcome: 'invalid_transition', currentStatus: withdrawal.status };
    }
    const job = jobSnapshot.data();
    if (job && isLeaseActive(job, clock())) return { outcome: 'lease_active' };

    const storedEmployment = getRequiredData(
      await transaction.get(getEmployments(firestore).doc(withdrawal.employment_id)),
    );
    const employer = getRequiredData(
      await transaction.get(getEmployers(firestore).doc(storedEmployment.employer_id)),
    );
    const employment = await applyResolution(context, transaction, storedEmployment, withdrawal, {
      status,
      timeZone: employer.time_zone,
    });
    const finalStatus: FinalStatus =
      status === 'paid'
        ? { status, failure_reason: null }
        : { status, failure_reason: 'cancelled_by_operator' };

    writeFinalStatus(context, transaction, withdrawal, finalStatus, {
      stored: storedEmployment,
      employment,
    });
    if (job) {
      transaction.update(jobSnapshot.ref, {
        ...createBackoff(job.attempt_count, clock()),
        card_token: null,
      });
    }
    writeAuditEvent(context, transaction, {
      action: 'resolve-withdrawal',
      actor,
      subject_id: withdrawalId,
      details: { previous_status: withdrawal.status, status, reason },
    });
    return { outcome: 'resolved' };
  });
}

import {
  addDuration,
  advanceWithdrawalSequence,
  findWithdrawalRefusal,
  HOUR_MS,
  reserveWithdrawal,
  summarizeAccount,
  type AccountSummary,
  type FailureReason,
  type PayoutCard,
  type User,
  type Withdrawal,
} from '@poluchka/domain';
import * as z from 'zod';
import { writeLedgerUpdate } from '../employments/writeLedgerUpdate';
import {
  getEmployers,
  getEmployments,
  getPayoutCards,
  getRequiredData,
  getUsers,
  getWithdrawals,
} from '../platform/collections';
import { readSnapshots } from '../platform/readSnapshots';
import type { ServerContext } from '../platform/serverContext';
import { createLease, getPayoutJobs, type PayoutAttempt, type PayoutJob } from './payoutJobs';

/** An older request is not paid, because the employee no longer expects the money. */
export const REQUEST_TTL_MS = HOUR_MS;

const documentIdSchema = z.string().regex(/^[^/]+$/);

/** The immutable fields of a withdrawal that name the documents needed to validate it. */
export const withdrawalKeysSchema = z.object({
  user_id: documentIdSchema,
  employment_id: documentIdSchema,
  card_id: documentIdSchema,
});

type Acceptance =
  | { outcome: 'accepted'; attempt: PayoutAttempt }
  | { outcome: 'refused'; reason: FailureReason }
  | { outcome: 'duplicate' };

function findRequestRefusal(
  withdrawal: Withdrawal,
  summary: AccountSummary,
  user: User | undefined,
  card: PayoutCard | null,
): FailureReason | null {
  if (addDuration(withdrawal.created_at, REQUEST_TTL_MS) <= summary.now) return 'request_expired';
  if (user?.status !== 'active' || summary.employment.user_id !== withdrawal.user_id) {
    return 'employment_inactive';
  }
  return findWithdrawalRefusal(summary, withdrawal, card);
}

/**
 * Moves a `requested` withdrawal to `processing` with its amount reserved, or to `failed`. It repeats
 * the checks of the security rules, because the state can change after the request is stored.
 */
export function acceptWithdrawal(
  context: ServerContext,
  withdrawalId: string,
  keys: z.infer<typeof withdrawalKeysSchema>,
): Promise<Acceptance> {
  const { firestore, clock } = context;
  const withdrawalReference = getWithdrawals(firestore).doc(withdrawalId);

  return firestore.runTransaction<Acceptance>(async (transaction) => {
    const [withdrawalSnapshot, employmentSnapshot, userSnapshot, cardSnapshot] =
      await readSnapshots(transaction, [
        withdrawalReference,
        getEmployments(firestore).doc(keys.employment_id),
        getUsers(firestore).doc(keys.user_id),
        getPayoutCards(firestore).doc(keys.card_id),
      ]);
    const withdrawal = withdrawalSnapshot.data();
    if (withdrawal?.status !== 'requested') return { outcome: 'duplicate' };

    const storedEmployment = getRequiredData(employmentSnapshot);
    const employer = getRequiredData(
      await transaction.get(getEmployers(firestore).doc(storedEmployment.employer_id)),
    );
    const storedCard = cardSnapshot.data();
    const card = storedCard?.user_id === withdrawal.user_id ? storedCard : null;
    const summary = summarizeAccount(storedEmployment, employer, clock());
    const { closures, now } = summary;
    const refusal = findRequestRefusal(withdrawal, summary, userSnapshot.data(), card);
    const employment = advanceWithdrawalSequence(summary.employment);
    const serverFields = {
      last4: card?.last4 ?? null,
      period_start: employment.period_start,
      period_end: employment.period_end,
      processor_reference: null,
      updated_at: now,
    };

    if (refusal || !card) {
      const reason = refusal ?? 'card_missing';
      writeLedgerUpdate(
        context,
        transaction,
        keys.employment_id,
        { employment, closures },
        storedEmployment,
      );
      transaction.update(withdrawalReference, {
        ...serverFields,
        status: 'failed',
        failure_reason: reason,
      });
      return { outcome: 'refused', reason };
    }

    const { amount_kopecks, fee_kopecks } = withdrawal;
    const reservation = { withdrawal_id: withdrawalId, amount_kopecks, fee_kopecks };
    const job: PayoutJob = {
      employment_id: keys.employment_id,
      employer_id: employment.employer_id,
      customer_id: withdrawal.user_id,
      card_token: card.processor_token,
      amount_kopecks,
      ...createLease(1, now),
    };
    writeLedgerUpdate(
      context,
      transaction,
      keys.employment_id,
      {
        employment: reserveWithdrawal(employment, reservation),
        closures,
      },
      storedEmployment,
    );
    transaction.update(withdrawalReference, {
      ...serverFields,
      status: 'processing',
      failure_reason: null,
      accepted_at: now,
    });
    transaction.create(getPayoutJobs(firestore).doc(withdrawalId), job);
    return { outcome: 'accepted', attempt: { withdrawalId, job, employer } };
  });
}

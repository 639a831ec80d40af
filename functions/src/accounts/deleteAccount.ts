import { listEmploymentIds, setEmploymentUser } from '@poluchka/domain';
import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';
import { writeAuditEvent } from '../employers/writeAuditEvent';
import { createRefusal, requireActiveUser } from '../platform/callable';
import {
  getEmployments,
  getInterestRequests,
  getRequiredData,
  getUsers,
} from '../platform/collections';
import type { ServerContext } from '../platform/serverContext';
import { queryAnyWithdrawal, queryUserCards } from './accountQueries';

export interface AccountContext extends ServerContext {
  auth: Auth;
}

async function anonymizeUser(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const { firestore } = context;
  const userSnapshot = await transaction.get(getUsers(firestore).doc(userId));
  if (userSnapshot.data()?.status === 'deleted') return;
  const employmentIds = listEmploymentIds(requireActiveUser(userSnapshot));

  const [withdrawalsInFlight, employments, cards, interestRequests] = await Promise.all([
    transaction.get(queryAnyWithdrawal(firestore, userId, ['requested', 'processing'])),
    Promise.all(employmentIds.map((id) => transaction.get(getEmployments(firestore).doc(id)))),
    transaction.get(queryUserCards(firestore, userId)),
    transaction.get(getInterestRequests(firestore).where('user_id', '==', userId)),
  ]);
  if (!withdrawalsInFlight.empty) {
    throw createRefusal(
      { code: 'withdrawal_in_flight' },
      `uid=${userId} has a withdrawal with status=requested or status=processing`,
    );
  }

  for (const snapshot of employments) {
    const { user_id, status } = setEmploymentUser(getRequiredData(snapshot), null);
    transaction.update(snapshot.ref, { user_id, status });
  }
  for (const snapshot of [...cards.docs, ...interestRequests.docs]) {
    transaction.delete(snapshot.ref);
  }
  transaction.update(userSnapshot.ref, {
    status: 'deleted',
    phone: null,
    full_name: null,
    birth_date: null,
    employment_id: null,
    previous_employment_ids: [],
  });
  writeAuditEvent(context, transaction, {
    action: 'delete-account',
    actor: userId,
    subject_id: userId,
    details: { employment_ids: employmentIds },
  });
}

/** A repeated call completes a deletion that was interrupted between Firestore and Auth. */
export async function deleteAccount(context: AccountContext, userId: string): Promise<void> {
  await context.firestore.runTransaction((transaction) =>
    anonymizeUser(context, transaction, userId),
  );
  try {
    // Deleting the Auth user revokes its refresh tokens.
    await context.auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}

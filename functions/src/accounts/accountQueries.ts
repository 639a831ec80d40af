import type { PayoutCard, User, Withdrawal, WithdrawalStatus } from '@poluchka/domain';
import type { Firestore, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getPayoutCards, getUsers, getWithdrawals } from '../platform/collections';

/** `users.phone` is the only mapping from a phone to a uid. */
export async function findUserByPhone(
  firestore: Firestore,
  phone: string,
): Promise<QueryDocumentSnapshot<User> | undefined> {
  const { docs } = await getUsers(firestore).where('phone', '==', phone).limit(1).get();
  return docs[0];
}

export function queryUserCards(firestore: Firestore, userId: string): Query<PayoutCard> {
  return getPayoutCards(firestore).where('user_id', '==', userId);
}

/** Returns at most one withdrawal, also from an employment that is no longer linked to `userId`. */
export function queryAnyWithdrawal(
  firestore: Firestore,
  userId: string,
  statuses: WithdrawalStatus[],
): Query<Withdrawal> {
  return getWithdrawals(firestore)
    .where('user_id', '==', userId)
    .where('status', 'in', statuses)
    .limit(1);
}

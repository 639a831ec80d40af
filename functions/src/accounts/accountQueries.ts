import type { PayoutCard, User, WithdrawalStatus } from '@poluchka/domain';
import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import { getPayoutCards, getUsers, getWithdrawals } from '../platform/collections';

/** `users.phone` is the only mapping from a phone to a uid. */
export function queryUserByPhone(firestore: Firestore, phone: string): Query<User> {
  return getUsers(firestore).where('phone', '==', phone).limit(1);
}

export function queryUserCards(firestore: Firestore, userId: string): Query<PayoutCard> {
  return getPayoutCards(firestore).where('user_id', '==', userId);
}

/** Also finds withdrawals from employments that are no longer linked to `userId`. */
export async function hasWithdrawalWithStatus(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  statuses: WithdrawalStatus[],
): Promise<boolean> {
  const snapshot = await transaction.get(
    getWithdrawals(firestore)
      .where('user_id', '==', userId)
      .where('status', 'in', statuses)
      .limit(1),
  );
  return !snapshot.empty;
}

import type { Employment, User, WithId } from '@poluchka/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { requireActiveUser } from '../platform/callable';
import { getEmployments, getUsers } from '../platform/collections';

/** Reads an active user and the employment that is currently linked to it, if any. */
export async function readUserEmployment(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<{ user: WithId<User>; employment: WithId<Employment> | null }> {
  const userSnapshot = await transaction.get(getUsers(firestore).doc(userId));
  const user = { ...requireActiveUser(userSnapshot), id: userId };
  if (user.employment_id === null) return { user, employment: null };
  const snapshot = await transaction.get(getEmployments(firestore).doc(user.employment_id));
  const employment = snapshot.data();
  return {
    user,
    employment: employment?.user_id === userId ? { ...employment, id: snapshot.id } : null,
  };
}

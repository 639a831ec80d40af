import type { Employment, User, WithId } from '@poluchka/domain';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';
import { requireActiveUser } from '../platform/callable';
import { getEmployments } from '../platform/collections';

/** Refuses a user that is not active, and reads the employment that is currently linked to it. */
export async function readUserEmployment(
  firestore: Firestore,
  transaction: Transaction,
  userSnapshot: DocumentSnapshot<User>,
): Promise<{ user: WithId<User>; employment: WithId<Employment> | null }> {
  const user = { ...requireActiveUser(userSnapshot), id: userSnapshot.id };
  if (user.employment_id === null) return { user, employment: null };
  const snapshot = await transaction.get(getEmployments(firestore).doc(user.employment_id));
  const employment = snapshot.data();
  return {
    user,
    employment: employment?.user_id === user.id ? { ...employment, id: snapshot.id } : null,
  };
}

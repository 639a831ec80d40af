import { addCardCutoff, type Employment, type User, type WithId } from '@poluchka/domain';
import type { Firestore, WriteBatch } from 'firebase-admin/firestore';
import { getEmployments, getRequiredData } from '../platform/collections';
import { queryAnyWithdrawal, queryUserCards } from './accountQueries';

async function hasPaidWithdrawal(firestore: Firestore, userId: string): Promise<boolean> {
  return !(await queryAnyWithdrawal(firestore, userId, ['paid']).get()).empty;
}

/** Stores a sign-in at `now` as a cutoff when the user or the linked employment was paid before. */
export async function recordCardCutoff(
  firestore: Firestore,
  batch: WriteBatch,
  user: WithId<User>,
  now: Date,
): Promise<void> {
  if (user.employment_id === null) return;
  const reference = getEmployments(firestore).doc(user.employment_id);
  const employment = getRequiredData(await reference.get());
  const wasPaid =
    employment.last_withdrawal_kopecks !== null || (await hasPaidWithdrawal(firestore, user.id));
  if (wasPaid) {
    batch.update(reference, {
      card_cutoffs: addCardCutoff(employment.card_cutoffs, now, now),
    });
  }
}

/** Returns the cutoffs that apply to the next employment that `user` links. */
export async function listInheritedCardCutoffs(
  firestore: Firestore,
  user: WithId<User>,
  currentEmployment: Employment | null,
  now: Date,
): Promise<Date[]> {
  if (currentEmployment) return currentEmployment.card_cutoffs;
  const signInCutoffs = addCardCutoff([], user.last_sign_in_at, now);
  if (signInCutoffs.length === 0) return [];
  if (!(await hasPaidWithdrawal(firestore, user.id))) return [];
  // No employment recorded the earlier sign-ins of an unlinked user. The creation of each card
  // counts as one, so that signing in again before the match releases no card.
  const cards = await queryUserCards(firestore, user.id).get();
  return [...cards.docs.map((card) => card.data().created_at), ...signInCutoffs];
}

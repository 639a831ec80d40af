import { randomUUID } from 'node:crypto';
import {
  addDuration,
  CONSENT_VERSION,
  DAY_MS,
  type CalendarDate,
  type User,
  type WithId,
} from '@poluchka/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getRequiredData, getRosterEntries, getUsers } from '../platform/collections';
import { recordCardCutoff } from './cardCutoffs';

const DORMANCY_THRESHOLD_MS = 90 * DAY_MS;

/** Returns the birth date that a dormant linked account must confirm, or null for other accounts. */
export async function getRequiredBirthDate(
  firestore: Firestore,
  transaction: Transaction,
  user: User,
  now: Date,
): Promise<CalendarDate | null> {
  const employmentId = user.employment_id ?? user.previous_employment_ids.at(-1);
  if (!employmentId || addDuration(user.last_sign_in_at, DORMANCY_THRESHOLD_MS) > now) return null;
  // Unlike `user.birth_date`, the roster entry includes corrections made after the match.
  const snapshot = await transaction.get(getRosterEntries(firestore).doc(employmentId));
  return getRequiredData(snapshot).birth_date;
}

/** Returns the uid of the new user. */
export function createUser(
  firestore: Firestore,
  transaction: Transaction,
  phone: string,
  now: Date,
): string {
  const userId = randomUUID();
  transaction.create(getUsers(firestore).doc(userId), {
    status: 'active',
    phone,
    full_name: null,
    birth_date: null,
    employment_id: null,
    previous_employment_ids: [],
    consent_version: CONSENT_VERSION,
    consent_accepted_at: now,
    last_sign_in_at: now,
    created_at: now,
  });
  return userId;
}

export async function recordSignIn(
  firestore: Firestore,
  transaction: Transaction,
  user: WithId<User>,
  now: Date,
): Promise<void> {
  await recordCardCutoff(firestore, transaction, user, now);
  transaction.update(getUsers(firestore).doc(user.id), {
    last_sign_in_at: now,
    consent_version: CONSENT_VERSION,
    consent_accepted_at: user.consent_version === CONSENT_VERSION ? user.consent_accepted_at : now,
  });
}

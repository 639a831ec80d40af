import { randomUUID } from 'node:crypto';
import {
  addDuration,
  CONSENT_VERSION,
  DAY_MS,
  type CalendarDate,
  type User,
} from '@poluchka/domain';
import type { Firestore, QueryDocumentSnapshot, WriteBatch } from 'firebase-admin/firestore';
import { getRequiredData, getRosterEntries, getUsers } from '../platform/collections';
import { recordCardCutoff } from './cardCutoffs';

const DORMANCY_THRESHOLD_MS = 90 * DAY_MS;

/** Returns the birth date that a dormant linked account must confirm, or null for other accounts. */
export async function getRequiredBirthDate(
  firestore: Firestore,
  user: User,
  now: Date,
): Promise<CalendarDate | null> {
  const employmentId = user.employment_id ?? user.previous_employment_ids.at(-1);
  if (!employmentId || addDuration(user.last_sign_in_at, DORMANCY_THRESHOLD_MS) > now) return null;
  // `user.birth_date` is null when only previous employments are linked.
  const snapshot = await getRosterEntries(firestore).doc(employmentId).get();
  return getRequiredData(snapshot).birth_date;
}

/** Returns the uid of the new user. */
export function createUser(
  firestore: Firestore,
  batch: WriteBatch,
  phone: string,
  now: Date,
): string {
  const userId = randomUUID();
  batch.create(getUsers(firestore).doc(userId), {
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

/** The commit of `batch` fails when a match or a deletion has changed the user since `snapshot`. */
export async function recordSignIn(
  firestore: Firestore,
  batch: WriteBatch,
  snapshot: QueryDocumentSnapshot<User>,
  now: Date,
): Promise<void> {
  const user = { ...snapshot.data(), id: snapshot.id };
  await recordCardCutoff(firestore, batch, user, now);
  const changes = {
    last_sign_in_at: now,
    consent_version: CONSENT_VERSION,
    consent_accepted_at: user.consent_version === CONSENT_VERSION ? user.consent_accepted_at : now,
  };
  batch.update(snapshot.ref, changes, { lastUpdateTime: snapshot.updateTime });
}

import {
  addCardCutoff,
  setEmploymentUser,
  type CalendarDate,
  type CallableRequestData,
  type CallableResponses,
  type EmployerSettings,
  type RosterEntry,
} from '@poluchka/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { listInheritedCardCutoffs } from '../accounts/cardCutoffs';
import { writeAuditEvent } from '../employers/writeAuditEvent';
import { createRefusal } from '../platform/callable';
import {
  getEmployers,
  getEmployerSettings,
  getEmployments,
  getRequiredData,
  getRosterEntries,
  getUsers,
} from '../platform/collections';
import { getEmployerId, getEmploymentId } from '../platform/documentIds';
import { readSnapshots } from '../platform/readSnapshots';
import type { ServerContext } from '../platform/serverContext';
import {
  assertNoneExhausted,
  getCounter,
  incrementCounters,
  listExhaustedCounters,
} from '../rateLimits/counters';
import { readUserEmployment } from './readUserEmployment';

interface MatchRequest {
  userId: string;
  employerId: string;
  employmentId: string;
  birthDate: CalendarDate;
}

function matchesRosterEntry(
  entry: RosterEntry,
  settings: EmployerSettings,
  birthDate: CalendarDate,
  phone: string | null,
): boolean {
  const isPhoneAccepted =
    entry.phone === null ? !settings.require_roster_phone : entry.phone === phone;
  return isPhoneAccepted && entry.birth_date === birthDate && entry.status !== 'ended';
}

/** Returns false after a mismatch, which is counted in `transaction`. */
async function linkEmployment(
  context: ServerContext,
  transaction: Transaction,
  { userId, employerId, employmentId, birthDate }: MatchRequest,
): Promise<boolean> {
  const { firestore, clock } = context;
  // The id is derived from the personnel number, so an unknown number is limited like a known one.
  const counters = [
    getCounter(context, 'failedMatchesPerUser', userId),
    getCounter(context, 'failedMatchesPerPersonnelNumber', employmentId),
  ];
  const [
    userSnapshot,
    employerSnapshot,
    settingsSnapshot,
    entrySnapshot,
    employmentSnapshot,
    ...counterSnapshots
  ] = await readSnapshots(transaction, [
    getUsers(firestore).doc(userId),
    getEmployers(firestore).doc(employerId),
    getEmployerSettings(firestore).doc(employerId),
    getRosterEntries(firestore).doc(employmentId),
    getEmployments(firestore).doc(employmentId),
    ...counters.map(({ reference }) => reference),
  ]);

  const { user, employment: current } = await readUserEmployment(
    firestore,
    transaction,
    userSnapshot,
  );
  if (current?.id === employmentId) return true;
  if (!employerSnapshot.data()?.connected) {
    throw createRefusal({ code: 'employer_not_connected' }, 'No connected employer has this inn');
  }
  if (current && current.status !== 'ended') {
    throw createRefusal(
      { code: 'already_linked' },
      `uid=${userId} is linked to an employment with status=${current.status}`,
    );
  }
  const now = clock();
  assertNoneExhausted(listExhaustedCounters(counters, counterSnapshots), now);

  const settings = getRequiredData(settingsSnapshot);
  const entry = entrySnapshot.data();
  const employment = employmentSnapshot.data();
  // A rehired employee still owns the employment.
  const isLinkable = employment && (employment.user_id ?? userId) === userId;
  if (!isLinkable || !entry || !matchesRosterEntry(entry, settings, birthDate, user.phone)) {
    incrementCounters(transaction, counters);
    return false;
  }

  const inheritedCutoffs = await listInheritedCardCutoffs(firestore, user, current, now);
  transaction.set(employmentSnapshot.ref, {
    ...setEmploymentUser(employment, userId),
    card_cutoffs: inheritedCutoffs.reduce(
      (cutoffs, cutoff) => addCardCutoff(cutoffs, cutoff, now),
      employment.card_cutoffs,
    ),
  });
  const previousIds = user.previous_employment_ids.filter((id) => id !== employmentId);
  transaction.update(getUsers(firestore).doc(userId), {
    employment_id: employmentId,
    previous_employment_ids: current ? [...previousIds, current.id] : previousIds,
    full_name: entry.full_name,
    birth_date: entry.birth_date,
  });
  writeAuditEvent(context, transaction, {
    action: 'match-employment',
    actor: userId,
    subject_id: employmentId,
    details: {},
  });
  return true;
}

export async function matchEmployment(
  context: ServerContext,
  userId: string,
  { inn, personnelNo, birthDate }: CallableRequestData<'matchEmployment'>,
): Promise<CallableResponses['matchEmployment']> {
  const employerId = getEmployerId(inn);
  const employmentId = getEmploymentId(employerId, personnelNo);
  const isLinked = await context.firestore.runTransaction((transaction) =>
    linkEmployment(context, transaction, { userId, employerId, employmentId, birthDate }),
  );
  if (!isLinked) {
    throw createRefusal(
      { code: 'match_failed' },
      'personnelNo, birthDate and the signed-in phone match no unlinked roster entry',
    );
  }
  return { employmentId };
}

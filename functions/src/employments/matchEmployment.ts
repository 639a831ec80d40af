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
  employmentId: string;
  birthDate: CalendarDate;
  settings: EmployerSettings;
}

function matchesRosterEntry(
  entry: RosterEntry,
  { birthDate, settings }: MatchRequest,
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
  request: MatchRequest,
): Promise<boolean> {
  const { firestore, clock } = context;
  const { userId, employmentId } = request;
  const { user, employment: current } = await readUserEmployment(firestore, transaction, userId);
  if (current?.id === employmentId) return true;
  if (current && current.status !== 'ended') {
    throw createRefusal(
      { code: 'already_linked' },
      `uid=${userId} is linked to an employment with status=${current.status}`,
    );
  }

  // The id is derived from the personnel number, so an unknown number is limited like a known one.
  const counters = [
    getCounter(context, 'failedMatchesPerUser', userId),
    getCounter(context, 'failedMatchesPerPersonnelNumber', employmentId),
  ];
  const [exhaustedCounters, entrySnapshot, employmentSnapshot] = await Promise.all([
    listExhaustedCounters(transaction, counters),
    transaction.get(getRosterEntries(firestore).doc(employmentId)),
    transaction.get(getEmployments(firestore).doc(employmentId)),
  ]);
  const now = clock();
  assertNoneExhausted(exhaustedCounters, now);

  const entry = entrySnapshot.data();
  const employment = employmentSnapshot.data();
  // A rehired employee still owns the employment.
  const isLinkable = employment && (employment.user_id ?? userId) === userId;
  if (!isLinkable || !entry || !matchesRosterEntry(entry, request, user.phone)) {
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
  const { firestore } = context;
  const employerId = getEmployerId(inn);
  // Read outside the transaction, so that concurrent matches of colleagues share no lock.
  const [employerSnapshot, settingsSnapshot] = await Promise.all([
    getEmployers(firestore).doc(employerId).get(),
    getEmployerSettings(firestore).doc(employerId).get(),
  ]);
  if (!employerSnapshot.data()?.connected) {
    throw createRefusal({ code: 'employer_not_connected' }, `inn=${inn} is not connected`);
  }

  const employmentId = getEmploymentId(employerId, personnelNo);
  const request = { userId, employmentId, birthDate, settings: getRequiredData(settingsSnapshot) };
  const isLinked = await firestore.runTransaction((transaction) =>
    linkEmployment(context, transaction, request),
  );
  if (!isLinked) {
    throw createRefusal(
      { code: 'match_failed' },
      'personnelNo, birthDate and the signed-in phone match no unlinked roster entry',
    );
  }
  return { employmentId };
}

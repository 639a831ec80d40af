import { DAY_MS, toCalendarDate } from '@poluchka/domain';
import { describe, expect, test } from 'vitest';
import { matchEmployment } from '../../../functions/src/employments/matchEmployment';
import { getEmployerSettings } from '../../../functions/src/platform/collections';
import type { TestEmployee } from '../../support/payrollBuilders';
import { createRandomInn, createRandomPhone } from '../../support/randomData';
import {
  DAILY_WINDOW_REMAINING_SECONDS,
  getMatchData,
  getRefusal,
  getUser,
  setUpBackend,
} from './accountFixtures';

const INCORRECT_BIRTH_DATE = toCalendarDate('1970-01-01');
const MATCH_FAILED = { code: 'match_failed' };
const RATE_LIMITED = { code: 'rate_limited', retryAfterSeconds: DAILY_WINDOW_REMAINING_SECONDS };

const backend = setUpBackend();
const employer = await backend.createEmployer();
const employerWithoutPhones = await backend.createEmployer({ requireRosterPhone: false });

async function createUser(phone = createRandomPhone()) {
  return (await backend.signIn(phone)).userId;
}

function submitMatch(userId: string, employee: TestEmployee) {
  return getRefusal(matchEmployment(backend, userId, getMatchData(employee)));
}

async function getEmployment(employee: TestEmployee) {
  return (await backend.getAccountSummary(employee)).employment;
}

describe('a match', () => {
  test('activates the employment and copies the profile; repeating it changes nothing', async () => {
    const employee = await backend.linkEmployee(await backend.enrollEmployee(employer));
    const { userId, employmentId } = employee;

    expect(await matchEmployment(backend, userId, getMatchData(employee))).toEqual({
      employmentId,
    });
    expect(await getEmployment(employee)).toMatchObject({ status: 'active', user_id: userId });
    expect(await getUser(backend, userId)).toMatchObject({
      employment_id: employmentId,
      previous_employment_ids: [],
      full_name: employee.fullName,
      birth_date: employee.birthDate,
    });
  });

  test.each([
    ['00ЗК-00040', '00зк-00040'],
    ['000123', '123'],
  ])('finds personnel number %s typed as %s', async (personnelNo, typedNumber) => {
    const employee = await backend.enrollEmployee(employer, { personnelNo });
    const { userId } = await backend.linkEmployee({ ...employee, personnelNo: typedNumber });
    expect((await getEmployment(employee)).user_id).toBe(userId);
  });

  test('leaves a suspended employment suspended', async () => {
    const employee = await backend.enrollEmployee(employer, { status: 'suspended' });
    const { userId } = await backend.linkEmployee(employee);
    expect(await getEmployment(employee)).toMatchObject({ status: 'suspended', user_id: userId });
  });

  test('links one of two concurrent users to a roster entry without a phone', async () => {
    const employee = await backend.enrollEmployee(employerWithoutPhones, { phone: '' });
    const userIds = [await createUser(), await createUser()];
    const refusals = await Promise.all(userIds.map((userId) => submitMatch(userId, employee)));

    expect(refusals.filter(Boolean)).toEqual([MATCH_FAILED]);
    expect((await getEmployment(employee)).user_id).toBe(userIds[refusals.indexOf(null)]);
  });

  test('is refused for an unconnected or unknown employer', async () => {
    const unconnected = await backend.createEmployer({ isConnected: false });
    const employee = await backend.enrollEmployee(unconnected);
    const userId = await createUser(employee.phone);
    for (const inn of [unconnected.inn, createRandomInn()]) {
      expect(await submitMatch(userId, { ...employee, employer: { ...unconnected, inn } })).toEqual(
        {
          code: 'employer_not_connected',
        },
      );
    }
  });
});

test('every mismatch gets the same error and links nothing', async () => {
  const phone = createRandomPhone();
  const userId = await createUser(phone);
  const ownEntry = await backend.enrollEmployee(employer, { phone });
  const linkedEntry = await backend.enrollEmployee(employerWithoutPhones, { phone: '' });
  await submitMatch(await createUser(), linkedEntry);
  const changedEmployer = await backend.createEmployer({ requireRosterPhone: false });
  const entryWithoutRequiredPhone = await backend.enrollEmployee(changedEmployer, { phone: '' });
  await getEmployerSettings(backend.firestore)
    .doc(changedEmployer.employerId)
    .update({ require_roster_phone: true });

  const errors = [];
  for (const employee of [
    { ...ownEntry, personnelNo: 'unknown' },
    { ...ownEntry, birthDate: INCORRECT_BIRTH_DATE },
    { ...ownEntry, employer: employerWithoutPhones },
    await backend.enrollEmployee(employer),
    await backend.enrollEmployee(employerWithoutPhones),
    await backend.enrollEmployee(employer, { phone, status: 'ended' }),
    linkedEntry,
    entryWithoutRequiredPhone,
  ]) {
    const call = matchEmployment(backend, userId, getMatchData(employee));
    errors.push(await call.catch((error) => error.toJSON()));
  }

  expect(errors[0]).toMatchObject({ details: MATCH_FAILED });
  expect(errors).toEqual(Array(8).fill(errors[0]));
  expect((await getUser(backend, userId)).employment_id).toBeNull();
});

describe('a linked user', () => {
  test.each(['active', 'suspended'] as const)(
    'with status=%s links no other employment',
    async (status) => {
      const { userId, phone } = await backend.linkEmployee(
        await backend.enrollEmployee(employer, { status }),
      );
      const second = await backend.enrollEmployee(employer, { phone });
      for (const personnelNo of [second.personnelNo, 'unknown']) {
        expect(await submitMatch(userId, { ...second, personnelNo })).toEqual({
          code: 'already_linked',
        });
      }
    },
  );

  test('links a new employer after dismissal, and the first one after a rehire', async () => {
    const first = await backend.linkEmployee(await backend.enrollEmployee(employer));
    const { userId, phone } = first;
    const second = await backend.enrollEmployee(employerWithoutPhones, { phone });
    await backend.updateRosterEntry(first, { status: 'ended' });
    await submitMatch(userId, second);

    expect(await getEmployment(first)).toMatchObject({ status: 'ended', user_id: userId });
    expect(await getUser(backend, userId)).toMatchObject({
      employment_id: second.employmentId,
      previous_employment_ids: [first.employmentId],
    });

    await backend.updateRosterEntry(second, { status: 'ended' });
    await submitMatch(userId, await backend.updateRosterEntry(first, { status: 'active' }));
    expect(await getUser(backend, userId)).toMatchObject({
      employment_id: first.employmentId,
      previous_employment_ids: [second.employmentId],
    });
  });
});

describe('rate limits', () => {
  async function submitMismatches(userId: string, employee: TestEmployee, attemptCount: number) {
    for (let index = 0; index < attemptCount; index += 1) {
      const refusal = await submitMatch(userId, { ...employee, birthDate: INCORRECT_BIRTH_DATE });
      expect(refusal).toEqual(MATCH_FAILED);
    }
  }

  test('refuse a user after 10 mismatches in a day, even with correct data', async () => {
    const employee = await backend.enrollEmployee(employer);
    const userId = await createUser(employee.phone);
    await submitMismatches(userId, { ...employee, personnelNo: 'first' }, 5);
    await submitMismatches(userId, { ...employee, personnelNo: 'second' }, 5);

    expect(await submitMatch(userId, employee)).toEqual(RATE_LIMITED);
    backend.clock.advance(DAY_MS);
    expect(await submitMatch(userId, employee)).toBeNull();
  });

  test('refuse a known and an unknown personnel number after 15 mismatches by any users', async () => {
    const known = await backend.enrollEmployee(employer);
    for (const employee of [known, { ...known, personnelNo: 'absent' }]) {
      await submitMismatches(await createUser(), employee, 10);
      await submitMismatches(await createUser(), employee, 5);
      expect(await submitMatch(await createUser(), employee)).toEqual(RATE_LIMITED);
    }
  });

  test('do not let one account block the match of a colleague', async () => {
    const employee = await backend.enrollEmployee(employer);
    const otherUserId = await createUser();
    for (let index = 0; index < 20; index += 1) await submitMatch(otherUserId, employee);
    expect(await submitMatch(await createUser(employee.phone), employee)).toBeNull();
  });

  test('count concurrent mismatches exactly', async () => {
    const employee = await backend.enrollEmployee(employer);
    const userId = await createUser();
    await submitMismatches(userId, employee, 9);
    const refusals = await Promise.all([1, 2, 3].map(() => submitMatch(userId, employee)));
    expect(refusals.map((refusal) => refusal?.code).sort()).toEqual([
      'match_failed',
      'rate_limited',
      'rate_limited',
    ]);
  });
});

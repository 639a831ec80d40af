import {
  addDuration,
  DAY_MS,
  getCardHoldEnd,
  HOUR_MS,
  MINUTE_MS,
  toCalendarDate,
} from '@poluchka/domain';
import { describe, expect, test } from 'vitest';
import { deleteAccount } from '../../../functions/src/accounts/deleteAccount';
import { verifyCode } from '../../../functions/src/auth/verifyCode';
import { createRandomPhone } from '../../support/randomData';
import type { EmployeeWithCard } from '../../support/withdrawalBuilders';
import { getIncorrectCode, getRefusal, receiveCode, setUpBackend } from './accountFixtures';

const backend = setUpBackend();
const employer = await backend.createEmployer();

describe('the card hold', () => {
  /** Returns the failure reason of a minimal withdrawal, or its status when it did not fail. */
  async function withdrawMinimum(employee: EmployeeWithCard, cardId = employee.cardId) {
    const withdrawalId = await backend.payWithdrawal({ ...employee, cardId }, 500_00);
    const { status, failure_reason } = await backend.getWithdrawal(withdrawalId);
    return failure_reason ?? status;
  }

  async function createPaidEmployee() {
    const employee = await backend.createFundedEmployee({ employer });
    expect(await withdrawMinimum(employee)).toBe('paid');
    backend.clock.advance(HOUR_MS);
    return employee;
  }

  async function signInAndAddCard({ phone }: EmployeeWithCard) {
    const signedInAt = backend.clock();
    const { userId } = await backend.signIn(phone);
    backend.clock.advance(MINUTE_MS);
    const newCardId = await backend.addCard(userId);
    return { signedInAt, newCardId };
  }

  test('refuses a card saved after the sign-in for 24 hours, and pays an older card', async () => {
    const employee = await createPaidEmployee();
    const { signedInAt, newCardId } = await signInAndAddCard(employee);
    const holdEnd = addDuration(signedInAt, DAY_MS);
    const { employment, now } = await backend.getAccountSummary(employee);
    expect(getCardHoldEnd(employment.card_cutoffs, now, now)).toEqual(holdEnd);

    backend.clock.set(addDuration(holdEnd, -1));
    expect(await withdrawMinimum(employee, newCardId)).toBe('card_on_hold');
    expect(await withdrawMinimum(employee)).toBe('paid');
    backend.clock.set(holdEnd);
    expect(await withdrawMinimum(employee, newCardId)).toBe('paid');
  });

  test('is neither released nor extended by signing in again', async () => {
    const employee = await createPaidEmployee();
    const { signedInAt, newCardId } = await signInAndAddCard(employee);
    backend.clock.advance(HOUR_MS);
    await backend.signIn(employee.phone);

    expect(await withdrawMinimum(employee, newCardId)).toBe('card_on_hold');
    backend.clock.set(addDuration(signedInAt, DAY_MS));
    expect(await withdrawMinimum(employee, newCardId)).toBe('paid');
  });

  test('does not apply to an account that was not paid before the sign-in', async () => {
    const employee = await backend.createFundedEmployee({ employer, behavior: 'decline' });
    expect(await withdrawMinimum(employee)).not.toBe('paid');
    const { newCardId } = await signInAndAddCard(employee);

    expect(await withdrawMinimum(employee, newCardId)).toBe('paid');
    expect(await withdrawMinimum(employee, await backend.addCard(employee.userId))).toBe('paid');
  });

  test('survives deleting the account and registering again', async () => {
    const employee = await createPaidEmployee();
    await backend.signIn(employee.phone);
    await deleteAccount(backend, employee.userId);
    backend.clock.advance(MINUTE_MS);
    const { userId } = await backend.linkEmployee(employee);

    const cardId = await backend.addCard(userId);
    expect(await withdrawMinimum({ ...employee, userId }, cardId)).toBe('card_on_hold');
  });

  test('applies when only an earlier user of the employment was paid', async () => {
    const employee = await createPaidEmployee();
    await deleteAccount(backend, employee.userId);
    const { userId } = await backend.linkEmployee(employee);
    const { newCardId } = await signInAndAddCard(employee);

    expect(await withdrawMinimum({ ...employee, userId }, newCardId)).toBe('card_on_hold');
  });

  test.each([
    ['ended', { status: 'ended' }],
    ['was unlinked', { phone: createRandomPhone() }],
  ] as const)('carries over to a new employment after the first %s', async (_state, changes) => {
    const first = await createPaidEmployee();
    await backend.updateRosterEntry(first, changes);
    backend.clock.advance(DAY_MS);
    const { newCardId } = await signInAndAddCard(first);
    backend.clock.advance(MINUTE_MS);
    const second = await backend.createFundedEmployee({ phone: first.phone });

    expect(await withdrawMinimum(second, newCardId)).toBe('card_on_hold');
    expect(await withdrawMinimum(second)).toBe('card_on_hold');
    expect(await withdrawMinimum(second, first.cardId)).toBe('paid');
  });

  test('applies to a new employment when only the previous one was paid', async () => {
    const first = await createPaidEmployee();
    await backend.updateRosterEntry(first, { status: 'ended' });
    const second = await backend.createFundedEmployee({ phone: first.phone });
    backend.clock.advance(2 * DAY_MS);
    const { newCardId } = await signInAndAddCard(second);

    expect(await withdrawMinimum(second, newCardId)).toBe('card_on_hold');
  });
});

describe('a dormant account', () => {
  const INCORRECT_BIRTH_DATE = '1970-01-01';

  async function startSignIn(phone: string) {
    const code = await receiveCode(backend, phone);
    return (birthDate?: string, isCodeCorrect = true) =>
      getRefusal(
        verifyCode(backend, {
          phone,
          code: isCodeCorrect ? code : getIncorrectCode(code),
          birthDate: birthDate ? toCalendarDate(birthDate) : null,
        }),
      );
  }

  async function createEmployee(idleMs = 90 * DAY_MS) {
    const employee = await backend.linkEmployee(await backend.enrollEmployee(employer));
    backend.clock.advance(idleMs);
    return employee;
  }

  test('needs the birth date; asking for it consumes neither the code nor an attempt', async () => {
    const { phone, birthDate } = await createEmployee();
    const submitCode = await startSignIn(phone);
    for (let index = 0; index < 6; index += 1) {
      expect(await submitCode()).toEqual({ code: 'birth_date_required' });
    }

    expect(await submitCode(birthDate)).toBeNull();
    expect(await getRefusal(backend.signIn(phone))).toBeNull();
  });

  test('shares five attempts between the code and the birth date', async () => {
    const { phone, birthDate } = await createEmployee();
    const submitCode = await startSignIn(phone);

    expect([
      await submitCode(undefined, false),
      await submitCode(birthDate, false),
      await submitCode(INCORRECT_BIRTH_DATE, false),
      await submitCode(INCORRECT_BIRTH_DATE),
      await submitCode(INCORRECT_BIRTH_DATE),
      await submitCode(birthDate),
    ]).toEqual([
      { code: 'code_incorrect', remainingAttempts: 4 },
      { code: 'code_incorrect', remainingAttempts: 3 },
      { code: 'code_incorrect', remainingAttempts: 2 },
      { code: 'birth_date_incorrect', remainingAttempts: 1 },
      { code: 'code_locked', retryAfterSeconds: 600 },
      { code: 'code_locked', retryAfterSeconds: 600 },
    ]);
  });

  test('needs the birth date after the employment ended', async () => {
    const { phone } = await backend.updateRosterEntry(await createEmployee(), { status: 'ended' });
    expect(await getRefusal(backend.signIn(phone))).toEqual({ code: 'birth_date_required' });
  });

  test('accepts a birth date that the employer corrected', async () => {
    const birthDate = toCalendarDate('1990-03-16');
    const { phone } = await backend.updateRosterEntry(await createEmployee(), { birthDate });
    expect(await getRefusal(backend.signIn(phone, birthDate))).toBeNull();
  });

  test('is not dormant before 90 days have passed', async () => {
    const { phone } = await createEmployee(90 * DAY_MS - 1);
    expect(await getRefusal(backend.signIn(phone))).toBeNull();
  });

  test('needs no birth date when it is not linked', async () => {
    const employee = await createEmployee();
    await backend.updateRosterEntry(employee, { phone: createRandomPhone() });
    expect(await getRefusal(backend.signIn(employee.phone))).toBeNull();
  });
});

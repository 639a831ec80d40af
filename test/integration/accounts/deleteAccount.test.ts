import { getInterestRequestId } from '@poluchka/domain';
import { deleteApp } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { expect, onTestFinished, test, vi } from 'vitest';
import { queryUserCards } from '../../../functions/src/accounts/accountQueries';
import { deleteAccount } from '../../../functions/src/accounts/deleteAccount';
import { matchEmployment } from '../../../functions/src/employments/matchEmployment';
import { setPersonalLimit } from '../../../functions/src/employments/setPersonalLimit';
import { getAccruals, getInterestRequests } from '../../../functions/src/platform/collections';
import { processWithdrawal } from '../../../functions/src/withdrawals/processWithdrawal';
import { connectClientAuth } from '../../support/clientAuth';
import { createRandomPhone } from '../../support/randomData';
import { createTestContext } from '../../support/testContext';
import { getMatchData, getRefusal, getUser, setUpBackend, START_TIME } from './accountFixtures';

const backend = setUpBackend();
const { firestore } = backend;
const employer = await backend.createEmployer();

/** Signs in with the client SDK, which creates the Auth user and a refresh token. */
async function signInClient(token: string) {
  const auth = connectClientAuth(backend.projectId);
  onTestFinished(() => deleteApp(auth.app));
  return (await signInWithCustomToken(auth, token)).user;
}

test('deletion removes the personal data and keeps the financial records', async () => {
  const employee = await backend.createFundedEmployee({ employer });
  const colleague = await backend.createFundedEmployee({ employer });
  const { userId, employmentId } = employee;
  const interestRequest = getInterestRequests(firestore).doc(
    getInterestRequestId(userId, employer.inn),
  );
  await interestRequest.create({
    user_id: userId,
    employer_inn: employer.inn,
    created_at: START_TIME,
  });
  const withdrawalId = await backend.payWithdrawal(employee, 1_000_00);
  const withdrawal = await backend.getWithdrawal(withdrawalId);
  const { employment } = await backend.getAccountSummary(employee);

  await deleteAccount(backend, userId);

  expect(await getUser(backend, userId)).toMatchObject({
    status: 'deleted',
    phone: null,
    full_name: null,
    birth_date: null,
    employment_id: null,
  });
  expect((await queryUserCards(firestore, userId).get()).size).toBe(0);
  expect((await queryUserCards(firestore, colleague.userId).get()).size).toBe(1);
  expect((await interestRequest.get()).exists).toBe(false);
  expect((await backend.getAccountSummary(employee)).employment).toEqual({
    ...employment,
    user_id: null,
    status: 'pending_match',
  });
  expect(await backend.getWithdrawal(withdrawalId)).toEqual(withdrawal);
  expect((await getAccruals(firestore).where('employment_id', '==', employmentId).get()).size).toBe(
    5,
  );
});

test('deletion unlinks ended and suspended employments without changing their status', async () => {
  const first = await backend.createFundedEmployee({ employer });
  await backend.updateRosterEntry(first, { status: 'ended' });
  const second = await backend.createFundedEmployee({ phone: first.phone, status: 'suspended' });
  await deleteAccount(backend, first.userId);

  expect(
    await Promise.all([first, second].map((employee) => backend.getAccountSummary(employee))),
  ).toMatchObject([
    { employment: { user_id: null, status: 'ended' } },
    { employment: { user_id: null, status: 'suspended' } },
  ]);
  expect((await getUser(backend, first.userId)).previous_employment_ids).toEqual([]);
});

test('deletion is refused while a withdrawal is requested or processing', async () => {
  const employee = await backend.createFundedEmployee({ employer, behavior: 'pending' });
  const { userId } = employee;
  const withdrawalId = await backend.requestWithdrawal(employee, 1_000_00);
  expect(await getRefusal(deleteAccount(backend, userId))).toEqual({
    code: 'withdrawal_in_flight',
  });

  await processWithdrawal(backend, withdrawalId);
  expect(await getRefusal(deleteAccount(backend, userId))).toEqual({
    code: 'withdrawal_in_flight',
  });
  expect(await getUser(backend, userId)).toMatchObject({ status: 'active', phone: employee.phone });
});

test('registering again gives a new uid and resets neither the debt nor the limit', async () => {
  const employee = await backend.createFundedEmployee({ employer });
  await setPersonalLimit(backend, employee.userId, { limitPct: 30 });
  await backend.payWithdrawal(employee, 1_000_00);
  await deleteAccount(backend, employee.userId);
  const { userId } = await backend.linkEmployee(employee);

  expect(userId).not.toBe(employee.userId);
  expect(await backend.getAccountSummary(employee)).toMatchObject({
    employment: { user_id: userId, debt_kopecks: 1_100_00, next_withdrawal_sequence: 2 },
    limitPct: 30,
    balance: { availableKopecks: 1_900_00 },
  });
});

test('callables refuse the uid of a deleted account', async () => {
  const employee = await backend.createFundedEmployee({ employer });
  const { userId } = employee;
  await deleteAccount(backend, userId);

  expect([
    await getRefusal(matchEmployment(backend, userId, getMatchData(employee))),
    await getRefusal(setPersonalLimit(backend, userId, { limitPct: 10 })),
  ]).toEqual(Array(2).fill({ code: 'unauthenticated' }));
});

test('a repeated deletion revokes the refresh token after a failure of Auth', async () => {
  const { userId, token } = await backend.signIn(createRandomPhone());
  const clientUser = await signInClient(token);
  expect(clientUser.uid).toBe(userId);
  // The emulator signs every client in to its default project.
  const { claims } = await clientUser.getIdTokenResult();
  const { auth, close } = createTestContext(String(claims.aud));
  onTestFinished(close);
  const context = { ...backend, auth };
  vi.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('Auth is unavailable'));

  await expect(deleteAccount(context, userId)).rejects.toThrow('Auth is unavailable');
  expect((await getUser(backend, userId)).status).toBe('deleted');
  await deleteAccount(context, userId);

  await expect(clientUser.getIdToken(true)).rejects.toThrow('auth/');
  expect(await getRefusal(deleteAccount(context, userId))).toBeNull();
});

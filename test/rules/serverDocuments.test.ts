import {
  collection,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { createRandomPhone } from '../support/randomData';
import { isAllowed, setUpRulesEnvironment } from './rulesEnvironment';

const { backend, createClient } = await setUpRulesEnvironment();
const owner = await backend.createFundedEmployee();
const client = createClient(owner.userId);
const HISTORY_COLLECTIONS = ['accruals', 'settlements', 'withdrawals'];

describe('only the server writes', () => {
  const documentIds = {
    users: owner.userId,
    employers: owner.employer.employerId,
    employments: owner.employmentId,
  };

  test.each([
    ['users', { role: 'admin' }],
    ['users', { employment_id: 'other' }],
    ['users', { phone: '+79000000000' }],
    ['employers', { fee_fixed_kopecks: 0 }],
    ['employers', { withdraw_limit_pct: 100 }],
    ['employers', { payouts_paused: true }],
    ['employments', { status: 'ended' }],
    ['employments', { debt_kopecks: -1 }],
    ['employments', { next_withdrawal_sequence: 2 }],
    ['employments', { 'personal_limit.limit_pct': 10 }],
    ['employments', { card_cutoffs: [] }],
  ] as const)('%s %j', async (collectionPath, changes) => {
    const reference = doc(client, collectionPath, documentIds[collectionPath]);
    expect(await isAllowed(updateDoc(reference, changes))).toBe(false);
  });

  test('the user document of a new uid', async () => {
    const reference = doc(createClient('unregistered'), 'users/unregistered');
    expect(await isAllowed(setDoc(reference, { status: 'active' }))).toBe(false);
  });
});

describe('employers', () => {
  test('an unmatched user searches by INN and by name', async () => {
    const { userId } = await backend.signIn(createRandomPhone());
    const { inn, employerId } = await backend.createEmployer({ name: 'ООО «Ёлочный склад»' });
    const employers = collection(createClient(userId), 'employers');
    for (const filter of [
      where('inn', '==', inn),
      where('name_tokens', 'array-contains', 'елоч'),
    ]) {
      const { docs } = await getDocs(query(employers, filter, limit(20)));
      expect(docs.map(({ id }) => id)).toEqual([employerId]);
    }
  });

  test('a query without a limit, or with a limit above 20, is denied', async () => {
    const employers = collection(client, 'employers');
    expect(await isAllowed(getDocs(employers))).toBe(false);
    expect(await isAllowed(getDocs(query(employers, limit(21))))).toBe(false);
  });

  test('an ID token without a user document reads none', async () => {
    const reference = doc(createClient('unregistered'), 'employers', owner.employer.employerId);
    expect(await isAllowed(getDoc(reference))).toBe(false);
  });
});

test.each(['users', 'employments', 'payoutCards', 'interestRequests', ...HISTORY_COLLECTIONS])(
  'a query of %s without an owner filter is denied',
  async (collectionPath) => {
    expect(await isAllowed(getDocs(query(collection(client, collectionPath), limit(1))))).toBe(
      false,
    );
  },
);

describe('access to an employment and its history', () => {
  /** Returns the distinct results of reading the employment and each history collection. */
  async function getReadResults(userId: string, employmentId: string) {
    const userClient = createClient(userId);
    const reads = [
      getDoc(doc(userClient, 'employments', employmentId)),
      ...HISTORY_COLLECTIONS.map((path) =>
        getDocs(query(collection(userClient, path), where('employment_id', '==', employmentId))),
      ),
    ];
    return [...new Set(await Promise.all(reads.map(isAllowed)))];
  }

  test('stays while the employment is suspended', async () => {
    const employee = await backend.createFundedEmployee();
    await backend.updateRosterEntry(employee, { status: 'suspended' });
    expect(await getReadResults(employee.userId, employee.employmentId)).toEqual([true]);
  });

  test('stays after the employment ends and the user links another', async () => {
    const employee = await backend.createFundedEmployee();
    await backend.updateRosterEntry(employee, { status: 'ended' });
    await backend.createFundedEmployee({ phone: employee.phone });
    expect(await getReadResults(employee.userId, employee.employmentId)).toEqual([true]);
  });

  test('moves to the new user after the roster phone changes', async () => {
    const employee = await backend.createFundedEmployee();
    const updated = await backend.updateRosterEntry(employee, { phone: createRandomPhone() });
    const { userId } = await backend.linkEmployee(updated);
    expect(await getReadResults(employee.userId, employee.employmentId)).toEqual([false]);
    expect(await getReadResults(userId, employee.employmentId)).toEqual([true]);
  });

  test('includes the withdrawals of a deleted account after registering again', async () => {
    const employee = await backend.createFundedEmployee();
    const withdrawalId = await backend.payWithdrawal(employee, 1_000_00);
    await deleteAccount(backend, employee.userId);
    const { userId } = await backend.linkEmployee(employee);
    const withdrawal = await getDoc(doc(createClient(userId), 'withdrawals', withdrawalId));
    expect(withdrawal.get('user_id')).toBe(employee.userId);
    expect(await getReadResults(employee.userId, employee.employmentId)).toEqual([false]);
  });
});

import { getInterestRequestId, getWithdrawalId } from '@poluchka/domain';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  limit,
  query,
  setDoc,
  updateDoc,
  where,
  type DocumentData,
} from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { deleteAccount } from '../../functions/src/accounts/deleteAccount';
import { createRandomInn } from '../support/randomData';
import type { EmployeeWithCard } from '../support/withdrawalBuilders';
import { ACCESS_MATRIX, ACTORS, OPERATIONS, type Actor, type Operation } from './accessMatrix';
import { createCardData, createInterestRequestData, createWithdrawalData } from './clientDocuments';
import { isAllowed, setUpRulesEnvironment } from './rulesEnvironment';
import { readProductionSources, readRules } from './sourceFiles';

const { backend, createClient } = await setUpRulesEnvironment();
const employer = await backend.createEmployer();
const [owner, otherUser, deletedUser] = await Promise.all([
  backend.createFundedEmployee({ employer }),
  backend.createFundedEmployee({ employer }),
  backend.createFundedEmployee({ employer }),
]);
await backend.payWithdrawal(owner, 1_000_00);
await backend.payWithdrawal(deletedUser, 1_000_00);
await deleteAccount(backend, deletedUser.userId);

/** The deleted user accesses the documents that it owned; every other actor, those of the owner. */
const SESSIONS = {
  owner: { client: createClient(owner.userId), employee: owner },
  otherUser: { client: createClient(otherUser.userId), employee: owner },
  deletedUser: { client: createClient(deletedUser.userId), employee: deletedUser },
  signedOut: { client: createClient(null), employee: owner },
};

interface Target {
  existingId: string;
  listField: 'user_id' | 'employment_id' | null;
  newId: string;
  newData: DocumentData;
  changes: DocumentData;
}

/** Returns the requests that are most likely to be allowed for `employee`. */
function getTarget(collectionPath: string, employee: EmployeeWithCard): Target {
  const { userId, employmentId } = employee;
  const inn = createRandomInn();
  const overrides: Record<string, Partial<Target>> = {
    users: { existingId: userId, listField: 'employment_id' },
    employers: { existingId: employer.employerId, listField: null },
    employments: { listField: 'user_id' },
    withdrawals: {
      existingId: getWithdrawalId(employmentId, 1),
      newId: getWithdrawalId(employmentId, 2),
      newData: createWithdrawalData(employee),
    },
    payoutCards: {
      listField: 'user_id',
      newData: createCardData(userId),
      changes: { is_default: true },
    },
    interestRequests: {
      existingId: getInterestRequestId(userId, employer.inn),
      listField: 'user_id',
      newId: getInterestRequestId(userId, inn),
      newData: createInterestRequestData(userId, inn),
    },
  };
  return {
    existingId: employmentId,
    listField: 'employment_id',
    newId: `new-${userId}`,
    newData: getOwnerFields(employee),
    changes: {},
    ...overrides[collectionPath],
  };
}

function getOwnerFields({ userId, employmentId }: EmployeeWithCard) {
  return { user_id: userId, employment_id: employmentId };
}

async function listAllowedOperations(collectionPath: string, actor: Actor) {
  const { client, employee } = SESSIONS[actor];
  const { existingId, listField, newId, newData, changes } = getTarget(collectionPath, employee);
  const ownerFields = getOwnerFields(employee);
  const serverCollection = backend.firestore.collection(collectionPath);
  const existing = await serverCollection.doc(existingId).get();
  if (!existing.exists) await existing.ref.create(ownerFields);

  const documents = collection(client, collectionPath);
  const filters = listField ? [where(listField, '==', ownerFields[listField])] : [];
  const requests: Record<Operation, () => Promise<unknown>> = {
    get: () => getDoc(doc(documents, existingId)),
    list: () => getDocs(query(documents, ...filters, limit(20))),
    create: () => setDoc(doc(documents, newId), newData),
    update: () => updateDoc(doc(documents, existingId), changes),
    delete: () => deleteDoc(doc(documents, existingId)),
  };
  const allowedOperations = [];
  for (const operation of OPERATIONS) {
    if (await isAllowed(requests[operation]())) allowedOperations.push(operation);
  }
  await serverCollection.doc(newId).delete();
  return allowedOperations;
}

describe.each(Object.entries(ACCESS_MATRIX))('%s', (collectionPath, row) => {
  test.each(ACTORS.map((actor) => [actor, row[actor] ?? []] as const))(
    'allows %s exactly %j',
    async (actor, expectedOperations) => {
      expect(await listAllowedOperations(collectionPath, actor)).toEqual(expectedOperations);
    },
  );
});

function listCaptures(text: string, pattern: RegExp) {
  return Array.from(text.matchAll(pattern), (match) => match[1]);
}

test('the matrix has a row for each collection of the source, the rules and the database', async () => {
  const sourcePaths = listCaptures(
    readProductionSources(),
    /[cC]ollection\(\s*(?:\w+,\s*)?'(.+?)'/g,
  );
  const rulesPaths = listCaptures(readRules(), /match \/(?!databases\/)([^/\s]+)/g);
  const storedPaths = (await backend.firestore.listCollections()).map(({ id }) => id);

  for (const paths of [sourcePaths, rulesPaths, storedPaths]) {
    expect(paths).toContain('withdrawals');
    expect(paths.filter((path = '') => !(path in ACCESS_MATRIX))).toEqual([]);
  }
});

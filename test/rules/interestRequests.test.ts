import { getInterestRequestId } from '@poluchka/domain';
import { doc, getDoc, setDoc } from 'firebase/firestore';
import { expect, test } from 'vitest';
import { createRandomInn, createRandomPhone } from '../support/randomData';
import { createInterestRequestData, listMalformedVariants } from './clientDocuments';
import { isAllowed, setUpRulesEnvironment } from './rulesEnvironment';

const { backend, createClient } = await setUpRulesEnvironment();
const { userId } = await backend.signIn(createRandomPhone());
const { userId: otherUserId } = await backend.signIn(createRandomPhone());
const client = createClient(userId);
const inn = createRandomInn();
const data = createInterestRequestData(userId, inn);

function getReference(requestInn: string, requestUserId = userId) {
  return doc(client, 'interestRequests', getInterestRequestId(requestUserId, requestInn));
}

function canCreateRequest(requestInn: string) {
  return isAllowed(setDoc(getReference(requestInn), createInterestRequestData(userId, requestInn)));
}

test('a user creates one request per INN, and can read it before and after', async () => {
  const newInn = createRandomInn();
  expect((await getDoc(getReference(newInn))).exists()).toBe(false);
  expect(await canCreateRequest(newInn)).toBe(true);
  expect((await getDoc(getReference(newInn))).exists()).toBe(true);
  expect(await canCreateRequest(newInn)).toBe(false);
});

test.each([
  ...listMalformedVariants(data),
  ['the uid of another user', { ...data, user_id: otherUserId }],
  ['an INN that differs from the id', { ...data, employer_inn: createRandomInn() }],
])('a request with %s is denied', async (_description, variant) => {
  expect(await isAllowed(setDoc(getReference(inn), variant))).toBe(false);
});

test.each(['123456789', '123456789012', 'abcdefghij'])(
  'employer_inn=%s is denied',
  async (value) => {
    expect(await canCreateRequest(value)).toBe(false);
  },
);

test('the id of another user can be neither read nor created', async () => {
  expect(await isAllowed(getDoc(getReference(inn, otherUserId)))).toBe(false);
  expect(await isAllowed(setDoc(getReference(inn, otherUserId), data))).toBe(false);
});

import {
  addDoc,
  collection,
  deleteField,
  doc,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import { expect, test } from 'vitest';
import { createRandomPhone } from '../support/randomData';
import { createCardData, listMalformedVariants } from './clientDocuments';
import { isAllowed, setUpRulesEnvironment } from './rulesEnvironment';

const { backend, createClient } = await setUpRulesEnvironment();
const { userId } = await backend.signIn(createRandomPhone());
const { userId: otherUserId } = await backend.signIn(createRandomPhone());
const cardId = await backend.addCard(userId);
const cards = collection(createClient(userId), 'payoutCards');
const data = createCardData(userId);

test('a card with a processor_token of 256 characters is saved', async () => {
  expect(await isAllowed(addDoc(cards, { ...data, processor_token: 'a'.repeat(256) }))).toBe(true);
});

test.each([
  ...listMalformedVariants(data),
  ['the uid of another user', { ...data, user_id: otherUserId }],
  ['a card number as last4', { ...data, last4: '4242424242424242' }],
  ['three digits as last4', { ...data, last4: '424' }],
  ['letters as last4', { ...data, last4: 'abcd' }],
  ['a line break after last4', { ...data, last4: '4242\n' }],
  ['an empty processor_token', { ...data, processor_token: '' }],
  ['a processor_token of 257 characters', { ...data, processor_token: 'a'.repeat(257) }],
])('a card with %s is denied', async (_description, variant) => {
  expect(await isAllowed(addDoc(cards, variant))).toBe(false);
});

test('a card with an id that a withdrawal cannot refer to is denied', async () => {
  expect(await isAllowed(setDoc(doc(cards, 'a'.repeat(129)), data))).toBe(false);
});

test('one batch moves the default between two cards', async () => {
  const newCard = await addDoc(cards, data);
  const batch = writeBatch(cards.firestore)
    .update(doc(cards, cardId), { is_default: false })
    .update(newCard, { is_default: true });
  expect(await isAllowed(batch.commit())).toBe(true);
});

test.each([
  ['processor_token', { processor_token: 'other' }],
  ['last4', { last4: '1111' }],
  ['user_id', { user_id: otherUserId }],
  ['created_at', { created_at: new Date('2000-01-01') }],
  ['an extra field', { is_default: true, label: 'salary' }],
  ['is_default to a string', { is_default: 'true' }],
  ['is_default to no value', { is_default: deleteField() }],
])('an update of %s is denied', async (_description, changes) => {
  expect(await isAllowed(updateDoc(doc(cards, cardId), changes))).toBe(false);
});

test('a user cannot overwrite the card of another user with an own card', async () => {
  const otherCardId = await backend.addCard(otherUserId);
  expect(await isAllowed(setDoc(doc(cards, otherCardId), data))).toBe(false);
});

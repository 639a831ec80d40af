import { expect, test } from 'vitest';
import { addCardCutoff, getCardHoldEnd } from '..';

const firstSignIn = new Date('2026-12-01T10:00Z');
const secondSignIn = new Date('2026-12-01T20:00Z');
const cutoffs = addCardCutoff([firstSignIn], secondSignIn, secondSignIn);

test.each([
  ['before both sign-ins', '2026-12-01T09:59Z', null],
  ['between the sign-ins', '2026-12-01T11:00Z', new Date('2026-12-02T10:00Z')],
  ['after both sign-ins', '2026-12-01T20:01Z', new Date('2026-12-02T20:00Z')],
])('the hold of a card saved %s', (_name, createdAt, expectedEnd) => {
  expect(getCardHoldEnd(cutoffs, new Date(createdAt), new Date('2026-12-01T21:00Z'))).toEqual(
    expectedEnd,
  );
});

test('a cutoff expires after 24 hours and is then dropped', () => {
  const now = new Date('2026-12-02T10:00Z');
  expect(getCardHoldEnd(cutoffs, new Date('2026-12-01T11:00Z'), now)).toBeNull();
  expect(addCardCutoff(cutoffs, now, now)).toEqual([secondSignIn, now]);
});

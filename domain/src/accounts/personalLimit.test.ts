import { expect, test } from 'vitest';
import { changePersonalLimit, getEffectiveLimitPct, HOUR_MS, NO_PERSONAL_LIMIT } from '..';

const getHourInstant = (hour) => new Date(Date.UTC(2026, 11, 1) + hour * HOUR_MS);
const lowered = changePersonalLimit(NO_PERSONAL_LIMIT, 20, getHourInstant(0));

test('the limit is off by default, and lowering applies at once', () => {
  expect(getEffectiveLimitPct(NO_PERSONAL_LIMIT, 50, getHourInstant(0))).toBe(50);
  expect(getEffectiveLimitPct(lowered, 50, getHourInstant(0))).toBe(20);
  expect(getEffectiveLimitPct(lowered, 10, getHourInstant(0))).toBe(10);
});

test.each([
  [40, 40],
  [null, 50],
])('a change to %s applies after 24 hours', (requestedPct, expectedPct) => {
  const raised = changePersonalLimit(lowered, requestedPct, getHourInstant(1));
  expect(getEffectiveLimitPct(raised, 50, getHourInstant(24.99))).toBe(20);
  expect(getEffectiveLimitPct(raised, 50, getHourInstant(25))).toBe(expectedPct);
  expect(changePersonalLimit(raised, requestedPct, getHourInstant(9))).toEqual(raised);
});

test('a further raise restarts the delay, and the current value cancels the raise', () => {
  const raised = changePersonalLimit(lowered, 30, getHourInstant(0));
  expect(
    getEffectiveLimitPct(
      changePersonalLimit(raised, 45, getHourInstant(23)),
      50,
      getHourInstant(25),
    ),
  ).toBe(20);
  expect(changePersonalLimit(raised, 20, getHourInstant(23))).toEqual(lowered);
});

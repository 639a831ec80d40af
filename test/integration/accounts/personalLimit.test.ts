import { addDuration, DAY_MS } from '@poluchka/domain';
import { expect, test } from 'vitest';
import { setPersonalLimit } from '../../../functions/src/employments/setPersonalLimit';
import type { LinkedEmployee } from '../../support/accountBuilders';
import { createRandomPhone } from '../../support/randomData';
import { getRefusal, setUpBackend, START_TIME } from './accountFixtures';

const backend = setUpBackend();
const employer = await backend.createEmployer();

function setLimit({ userId }: { userId: string }, limitPct: number | null) {
  return setPersonalLimit(backend, userId, { limitPct });
}

async function getAvailableKopecks(employee: LinkedEmployee) {
  return (await backend.getAccountSummary(employee)).balance.availableKopecks;
}

test('a lower limit applies at once and is enforced on withdrawals', async () => {
  const employee = await backend.createFundedEmployee({ employer });
  expect(await setLimit(employee, 20)).toEqual({ effectiveAt: null });
  expect(await getAvailableKopecks(employee)).toBe(2_000_00);

  const refused = await backend.getWithdrawal(await backend.payWithdrawal(employee, 1_900_01));
  const paid = await backend.getWithdrawal(await backend.payWithdrawal(employee, 1_900_00));
  expect([refused.failure_reason, paid.status]).toEqual(['exceeds_available', 'paid']);
});

test.each([
  [40, 4_000_00],
  [null, 5_000_00],
])('a raise to limitPct=%s applies after 24 hours', async (limitPct, expectedKopecks) => {
  const employee = await backend.createFundedEmployee({ employer });
  const effectiveAt = addDuration(START_TIME, DAY_MS);
  await setLimit(employee, 20);
  expect(await setLimit(employee, limitPct)).toEqual({ effectiveAt: effectiveAt.toISOString() });

  backend.clock.set(addDuration(effectiveAt, -1));
  expect(await getAvailableKopecks(employee)).toBe(2_000_00);
  backend.clock.set(effectiveAt);
  expect(await getAvailableKopecks(employee)).toBe(expectedKopecks);
});

test('requesting the current limit cancels a pending raise', async () => {
  const employee = await backend.createFundedEmployee({ employer });
  for (const limitPct of [20, 40, 20]) await setLimit(employee, limitPct);
  backend.clock.advance(DAY_MS);
  expect(await getAvailableKopecks(employee)).toBe(2_000_00);
});

test('a limit above that of the employer is refused', async () => {
  const employee = await backend.createFundedEmployee({ employer });
  expect(await getRefusal(setLimit(employee, 51))).toEqual({ code: 'limit_above_employer_limit' });
  expect(await getRefusal(setLimit(employee, 50))).toBeNull();
});

test('an unmatched or dismissed user sets no limit', async () => {
  const employee = await backend.createFundedEmployee({ employer });
  await backend.updateRosterEntry(employee, { status: 'ended' });
  for (const user of [employee, await backend.signIn(createRandomPhone())]) {
    expect(await getRefusal(setLimit(user, 20))).toEqual({ code: 'employment_inactive' });
  }
});

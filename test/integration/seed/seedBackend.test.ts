import { calculateMaximumAmount, findAccountRefusal } from '@poluchka/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { seedBackend, type SeedData } from '../../../dev/seed/seedBackend';
import { auditLedger } from '../../../functions/src/audit/auditLedger';
import { getAccruals, getWithdrawals } from '../../../functions/src/platform/collections';
import { createRandomPhone } from '../../support/randomData';
import { createTestBackend } from '../../support/testBackend';

describe.each([
  ['the first minute of a year', '2027-01-01T00:00:30+03:00'],
  ['the night of a pay date', '2027-01-15T03:00:00+03:00'],
  ['the end of a pay date that moved to 26 February', '2027-02-26T23:59:00+03:00'],
  ['29 February', '2028-02-29T12:00:00+03:00'],
  ['a day after the production calendar ends', '2030-05-16T09:00:00+03:00'],
])('the seed on %s', (_description, instant) => {
  const backend = createTestBackend({ now: new Date(instant) });
  let employees: SeedData['employees'];

  beforeAll(async () => {
    ({ employees } = await seedBackend(backend));
  });
  afterAll(() => backend.close());

  it('passes the ledger audit', async () => {
    expect(await auditLedger(backend, {})).toMatchObject({ employment_count: 4, mismatches: [] });
  });

  it('gives 14 months of history with one correction and one declined withdrawal', async () => {
    const { employmentId } = employees.withHistory;
    const { employment } = await backend.getAccountSummary(employees.withHistory);
    const [accruals, withdrawals] = await Promise.all([
      getAccruals(backend.firestore).where('employment_id', '==', employmentId).get(),
      getWithdrawals(backend.firestore).where('employment_id', '==', employmentId).get(),
    ]);

    expect(Object.keys(employment.monthly_totals).length).toBeGreaterThanOrEqual(14);
    expect(employment.pending_settlements).toEqual([]);
    expect(accruals.docs.filter((row) => row.data().previous_net_kopecks)).toHaveLength(1);
    expect(withdrawals.size).toBeGreaterThan(14);
    expect(withdrawals.docs.flatMap((row) => row.data().failure_reason ?? [])).toEqual([
      'card_blocked',
    ]);
  });

  it('lets the employee with history sign in without a birth date and withdraw', async () => {
    const { userId } = await backend.signIn(employees.withHistory.phone);
    const summary = await backend.getAccountSummary(employees.withHistory);

    expect(summary.employment.user_id).toBe(userId);
    expect(findAccountRefusal(summary)).toBeNull();
    expect(calculateMaximumAmount(summary)).toBeGreaterThan(2_000_00);
  });

  it('suspends the second login', async () => {
    const { employment } = await backend.getAccountSummary(employees.suspended);

    expect(employment.status).toBe('suspended');
  });

  it.each([
    ['withoutAccruals', 0],
    ['withFiveDays', 5_000_00],
  ] as const)('lets any phone match %s, with %i kopecks available', async (key, expected) => {
    const employee = await backend.linkEmployee({ ...employees[key], phone: createRandomPhone() });

    expect((await backend.getAccountSummary(employee)).balance.availableKopecks).toBe(expected);
  });
});

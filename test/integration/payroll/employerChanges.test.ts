import { expect } from 'vitest';
import { updateEmployer } from '../../../functions/src/employers/updateEmployer';
import { test } from './feedFixture';
import {
  createAccrualRow,
  createIndebtedEmployee,
  createSettlementRow,
  listErrorCodes,
  listRegisterLines,
} from './payrollRows';

test('a lower limit does not change a period that was already due', async ({
  backend,
  employer,
  feed,
}) => {
  await createIndebtedEmployee(backend, employer, 7000);
  backend.clock.set(new Date('2026-12-25T00:00:30+03:00'));

  await updateEmployer(backend, employer.inn, { withdraw_limit_pct: 10 });

  const previewLines = async (period_end: string) =>
    listRegisterLines(await feed.previewRegister({ period_end }));
  expect(await previewLines('2026-12-15')).toEqual(['0042 5000.00 2000.00 0.00 0.00']);
  expect(await previewLines('2026-12-31')).toEqual(['0042 1000.00 1000.00 0.00 0.00']);
});

test('a settlement sent again after a change of pay days is not credited twice', async ({
  backend,
  employer,
  feed,
}) => {
  const employee = await createIndebtedEmployee(backend, employer, 7000);
  backend.clock.set(new Date('2027-01-11T12:00:00+03:00'));
  await feed.postRows('settlements', [createSettlementRow('2026-12-30', 2000)]);

  // With these pay days, 30 December would pay for the first half of the month.
  await updateEmployer(backend, employer.inn, { pay_days: [15, 30] });

  for (const payDate of ['2026-12-30', '2027-01-10']) {
    const { body } = await feed.postRows('settlements', [createSettlementRow(payDate, 2000)]);
    expect(body.unchanged_count).toBe(1);
  }
  expect((await backend.getAccountSummary(employee)).employment.debt_kopecks).toBe(5000_00);
});

test('an unscheduled settlement keeps its key when its date becomes a pay day', async ({
  backend,
  employer,
  feed,
}) => {
  await createIndebtedEmployee(backend, employer, 7000);
  const sundayRow = createSettlementRow('2026-12-20', 2000, { period_end: '2026-12-15' });
  await feed.postRows('settlements', [sundayRow]);

  await updateEmployer(backend, employer.inn, { pay_days: [5, 20] });

  expect((await feed.postRows('settlements', [sundayRow])).body.unchanged_count).toBe(1);
});

test('a change of time zone moves today, and a withdrawal to its new local month', async ({
  backend,
  employer,
  feed,
}) => {
  backend.clock.set(new Date('2026-11-30T20:00:00+03:00'));
  const employee = await backend.createFundedEmployee({ employer, personnelNo: '0042' });
  await backend.payWithdrawal(employee, 900_00);
  const rows = [createAccrualRow('2026-12-01')];
  expect(listErrorCodes((await feed.postRows('accruals', rows)).body)).toEqual([
    [1, 'work_date', 'future_date'],
  ]);

  await updateEmployer(backend, employer.inn, { time_zone: 'Asia/Vladivostok' });

  expect((await feed.postRows('accruals', rows)).body.created_count).toBe(1);
  expect((await backend.getAccountSummary(employee)).employment.monthly_totals).toMatchObject({
    '2026-11': { withdrawn_kopecks: 0, net_kopecks: 10_000_00 },
    '2026-12': { withdrawn_kopecks: 900_00, fee_kopecks: 100_00 },
  });
});

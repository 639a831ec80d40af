import { forecastPayDates, formatDecimalRubles } from '@poluchka/domain';
import { expect } from 'vitest';
import { closeDuePeriods } from '../../../functions/src/payroll/closeDuePeriods';
import { test } from './feedFixture';
import {
  createAccrualRows,
  createIndebtedEmployee,
  createSettlementRow,
  listRegisterLines,
  readUpdateTimes,
} from './payrollRows';

const FIRST_HALF = { period_end: '2026-12-15' };
const SECOND_HALF = { period_end: '2026-12-31' };
const DISMISSAL = { period_end: '2026-12-21', personnel_no: '42' };

test('a preview writes nothing and equals the close', async ({ backend, employer, feed }) => {
  await createIndebtedEmployee(backend, employer, 7000, { personnelNo: '10' });
  await createIndebtedEmployee(backend, employer, 1500, { personnelNo: '9', behavior: 'pending' });
  await backend.createFundedEmployee({ employer });
  const updateTimes = await readUpdateTimes(backend);

  const preview = await feed.previewRegister(FIRST_HALF);

  expect(listRegisterLines(preview)).toEqual([
    '9 0.00 0.00 1500.00 0.00',
    '10 5000.00 2000.00 0.00 0.00',
  ]);
  expect(await readUpdateTimes(backend)).toEqual(updateTimes);
  expect(await feed.closeRegister(FIRST_HALF)).toEqual(preview);
});

test('a closed register keeps its amounts after a withdrawal, a correction and the settlement', async ({
  backend,
  employer,
  feed,
}) => {
  const employee = await createIndebtedEmployee(backend, employer, 3000);
  const closed = await feed.closeRegister(FIRST_HALF);
  expect(listRegisterLines(closed)).toEqual(['0042 3000.00 0.00 0.00 0.00']);

  await backend.payWithdrawal(employee, 900_00);
  await backend.importAccruals(
    employee,
    createAccrualRows('2026-12-07', '2026-12-10', { net_rub: 0 }),
  );
  expect(await feed.closeRegister(FIRST_HALF)).toEqual(closed);

  backend.clock.set(new Date('2027-01-20T12:00:00+03:00'));
  await backend.importSettlements(employee, [createSettlementRow('2026-12-25', 1000)]);
  expect(await feed.previewRegister(FIRST_HALF)).toEqual(closed);
  expect(await feed.closeRegister({ ...FIRST_HALF, personnel_no: '42' })).toEqual(closed);
});

test.for([true, false])(
  'registers equal the forecast; the scheduler has run: %s',
  async (hasSchedulerRun, { backend, employer, feed }) => {
    const employee = await createIndebtedEmployee(backend, employer, 7000);
    const { payDates } = forecastPayDates(await backend.getAccountSummary(employee));
    backend.clock.set(new Date('2026-12-28T12:00:00+03:00'));
    if (hasSchedulerRun) await closeDuePeriods(backend);
    // A late accrual cannot raise the withholding of a period whose pay date has started.
    await backend.importAccruals(employee, createAccrualRows('2026-12-14', '2026-12-15'));

    const second = await feed.closeRegister(SECOND_HALF);
    const first = await feed.closeRegister(FIRST_HALF);

    const withholdings = [first, second].map(({ body }) => body.rows[0]?.withholding_rub);
    expect(withholdings).toEqual(['5000.00', '2000.00']);
    expect(withholdings).toEqual(
      payDates.map((date) => formatDecimalRubles(date.withholdingKopecks)),
    );
  },
);

test('a close applies every due close separately and lists only its own', async ({
  backend,
  employer,
  feed,
}) => {
  await createIndebtedEmployee(backend, employer, 7000);
  backend.clock.set(new Date('2027-01-26T12:00:00+03:00'));

  expect(listRegisterLines(await feed.closeRegister(SECOND_HALF))).toEqual([
    '0042 2000.00 0.00 0.00 0.00',
  ]);
  expect(listRegisterLines(await feed.previewRegister(FIRST_HALF))).toEqual([
    '0042 5000.00 2000.00 0.00 0.00',
  ]);
});

test('refuses a period_end in the future or inside closed days, and changes nothing', async ({
  backend,
  employer,
  feed,
}) => {
  await createIndebtedEmployee(backend, employer, 3000);
  await feed.closeRegister(FIRST_HALF);
  await backend.enrollEmployee(employer);
  const updateTimes = await readUpdateTimes(backend);

  expect(await feed.closeRegister({ period_end: '2027-01-01' })).toMatchObject({
    status: 400,
    body: { error: { code: 'future_period_end' } },
  });
  expect(await feed.closeRegister({ period_end: '2026-12-14' })).toMatchObject({
    status: 409,
    body: { error: { message: expect.stringContaining('request period_end=2026-12-15') } },
  });
  expect((await feed.closeRegister({ ...FIRST_HALF, personnel_no: '43' })).status).toBe(404);
  expect((await feed.closeRegister({ period_end: '2026-11-30' })).body).toEqual({ rows: [] });
  expect(await readUpdateTimes(backend)).toEqual(updateTimes);
});

test('the regular register skips an employee who was closed past it separately', async ({
  backend,
  employer,
  feed,
}) => {
  await createIndebtedEmployee(backend, employer, 7000);
  const colleague = await createIndebtedEmployee(backend, employer, 1000, { personnelNo: '7' });

  expect(listRegisterLines(await feed.closeRegister(DISMISSAL))).toEqual([
    '0042 7000.00 0.00 0.00 0.00',
  ]);
  expect((await backend.getAccountSummary(colleague)).employment.period_start).toBe('2026-12-01');
  expect(listRegisterLines(await feed.closeRegister(FIRST_HALF))).toEqual([
    '7 1000.00 0.00 0.00 0.00',
  ]);
});

test('a dismissal requests all debt, and the unpaid rest stays as carry-over', async ({
  backend,
  employer,
  feed,
}) => {
  const employee = await createIndebtedEmployee(backend, employer, 9000);
  await backend.importAccruals(
    employee,
    createAccrualRows('2026-12-07', '2026-12-17', { net_rub: 0 }),
  );
  await backend.updateRosterEntry(employee, { status: 'ended' });

  expect(listRegisterLines(await feed.closeRegister(DISMISSAL))).toEqual([
    '0042 9000.00 0.00 0.00 0.00',
  ]);
  await backend.importSettlements(employee, [createSettlementRow('2026-12-21', 6000, DISMISSAL)]);

  for (const query of [FIRST_HALF, SECOND_HALF]) {
    expect(listRegisterLines(await feed.closeRegister(query))).toEqual([
      '0042 0.00 3000.00 0.00 0.00',
    ]);
  }
  await backend.importSettlements(employee, [createSettlementRow('2026-12-22', 3000, DISMISSAL)]);
  expect(listRegisterLines(await feed.previewRegister(SECOND_HALF))).toEqual([]);
});

test.for(['active', 'ended'] as const)(
  'excess withholding of an %s employee is a refund in the next register only',
  async (status, { backend, employer, feed }) => {
    const employee = await createIndebtedEmployee(backend, employer, 3000);
    await backend.updateRosterEntry(employee, { status });
    backend.clock.set(new Date('2026-12-25T12:00:00+03:00'));
    await backend.importSettlements(employee, [createSettlementRow('2026-12-25', 3400)]);

    expect(listRegisterLines(await feed.closeRegister(SECOND_HALF))).toEqual([
      '0042 0.00 0.00 0.00 400.00',
    ]);
    backend.clock.set(new Date('2027-01-20T12:00:00+03:00'));
    expect(listRegisterLines(await feed.closeRegister({ period_end: '2027-01-15' }))).toEqual([]);
  },
);

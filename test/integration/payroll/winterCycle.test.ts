import { isWorkingDay, listDates, toCalendarDate } from '@poluchka/domain';
import { expect } from 'vitest';
import { closeDuePeriods } from '../../../functions/src/payroll/closeDuePeriods';
import type { EmployeeWithCard } from '../../support/withdrawalBuilders';
import { createFeedClient } from './feedClient';
import { test } from './feedFixture';
import { listRegisterLines, readCollection } from './payrollRows';

type DailyKopecks = { gross: number; tax: number };

const DAILY_PAY: Record<string, DailyKopecks> = {
  1: { gross: 2727_27, tax: 354_00 },
  2: { gross: 4090_91, tax: 532_00 },
};
const SICK_PAY: DailyKopecks = { gross: 1109_71, tax: 144_00 };

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

test('December 2026 to February 2027 in Vladivostok accounts for every kopeck', async ({
  backend,
  feedUrl,
}) => {
  // At 08:00 in Vladivostok it is still the previous day in UTC.
  const setDate = (date: string) => backend.clock.set(new Date(`${date}T08:00:00+10:00`));
  setDate('2026-12-01');
  const employer = await backend.createEmployer({
    payDays: [10, 25],
    timeZone: 'Asia/Vladivostok',
  });
  const feed = createFeedClient(feedUrl, employer.apiKey, backend.clock);
  const employees = new Map<string, EmployeeWithCard>();
  for (const personnelNo of ['1', '2']) {
    const employee = await backend.linkEmployee(
      await backend.enrollEmployee(employer, { personnelNo }),
    );
    employees.set(personnelNo, { ...employee, cardId: await backend.addCard(employee.userId) });
  }
  // The records of the employer, kept without the ledger.
  const activeNumbers = new Set(employees.keys());
  const netByDate: Record<string, Record<string, number>> = { 1: {}, 2: {} };
  const salaries: Record<string, { periodEnd: string; paid: number }[]> = { 1: [], 2: [] };
  const registers: Record<string, string[]> = {};

  async function postAccruals(date: string, payByNumber: [string, DailyKopecks][]) {
    const rows = payByNumber.map(([personnel_no, { gross, tax }]) => {
      netByDate[personnel_no]![date] = gross - tax;
      return {
        personnel_no,
        work_date: date,
        gross_rub: gross / 100,
        tax_rub: tax / 100,
        pension_rub: null,
      };
    });
    expect((await feed.postRows('accruals', rows)).body.errors).toEqual([]);
  }

  async function withdrawMaximum(personnelNo: string, expectedAvailable: number) {
    const employee = employees.get(personnelNo)!;
    expect((await backend.getAccountSummary(employee)).balance.availableKopecks).toBe(
      expectedAvailable,
    );
    const withdrawalId = await backend.payWithdrawal(
      employee,
      expectedAvailable - employer.feeKopecks,
    );
    expect((await backend.getWithdrawal(withdrawalId)).status).toBe('paid');
  }

  async function paySalaries(query: { period_end: string; personnel_no?: string }) {
    const register = await feed.closeRegister(query);
    registers[query.period_end] = listRegisterLines(register);
    const rows = (query.personnel_no ? [query.personnel_no] : [...activeNumbers]).map(
      (personnelNo) => {
        const paidThrough = salaries[personnelNo]!.at(-1)?.periodEnd ?? '';
        const days = Object.entries(netByDate[personnelNo]!).filter(
          ([date]) => paidThrough < date && date <= query.period_end,
        );
        const net = sumValues(days.map(([, dayNet]) => dayNet));
        const withheld =
          register.body.rows.find((row) => row.personnel_no === personnelNo)?.withholding_rub ??
          '0';
        const paid = net - Number(withheld.replace('.', ''));
        salaries[personnelNo]!.push({ periodEnd: query.period_end, paid });
        return {
          personnel_no: personnelNo,
          pay_date: backend.getToday(employer),
          period_end: query.personnel_no && query.period_end,
          gross_rub: net / 100,
          withheld_advances_rub: withheld,
          paid_rub: paid / 100,
        };
      },
    );
    expect((await feed.postRows('settlements', rows)).body.errors).toEqual([]);
  }

  const eventsByDate: Record<string, () => Promise<unknown>> = {
    // Half of 5 days of 2,373.27.
    '2026-12-07': () => withdrawMaximum('1', 5933_17),
    // Half of 15 days, minus the first withdrawal.
    '2026-12-21': () => withdrawMaximum('1', 11_866_35),
    '2026-12-22': async () => {
      for (const date of ['2026-12-09', '2026-12-10', '2026-12-11'])
        await postAccruals(date, [['1', SICK_PAY]]);
    },
    '2026-12-25': () => paySalaries({ period_end: '2026-12-15' }),
    // Half of 9 days of 3,558.91.
    '2026-12-28': () => withdrawMaximum('2', 16_015_09),
    // 10 January moves to the last working day before the holidays.
    '2026-12-30': () => paySalaries({ period_end: '2026-12-31' }),
    '2027-01-20': () => withdrawMaximum('2', 14_235_64),
    '2027-01-25': () => paySalaries({ period_end: '2027-01-15' }),
    // Half of 13 days, minus the carry-over of 5,338.37.
    '2027-02-03': () => withdrawMaximum('2', 17_794_54),
    '2027-02-04': async () => {
      await postAccruals('2027-02-02', [['2', { gross: 0, tax: 0 }]]);
      await postAccruals('2027-02-03', [['2', { gross: 0, tax: 0 }]]);
      await backend.updateRosterEntry(employees.get('2')!, { status: 'ended' });
      activeNumbers.delete('2');
      await paySalaries({ period_end: '2027-02-04', personnel_no: '2' });
    },
    '2027-02-10': () => paySalaries({ period_end: '2027-01-31' }),
    // Saturday 20 February is a working day, the 16th of the month.
    '2027-02-20': () => withdrawMaximum('1', 18_986_16),
    '2027-02-25': () => paySalaries({ period_end: '2027-02-15' }),
  };
  for (const date of listDates(toCalendarDate('2026-12-01'), toCalendarDate('2027-02-28')).filter(
    isWorkingDay,
  )) {
    setDate(date);
    await postAccruals(
      date,
      [...activeNumbers].map((number) => [number, DAILY_PAY[number]!]),
    );
    await eventsByDate[date]?.();
  }
  setDate('2027-03-10');
  expect(await closeDuePeriods(backend)).toBe(1);
  await paySalaries({ period_end: '2027-02-28' });

  expect(registers).toEqual({
    // Half of 8 worked days and 3 days of sick leave.
    '2026-12-15': ['1 10941.64 6857.88 0.00 0.00'],
    '2026-12-31': ['1 6857.88 0.00 0.00 0.00', '2 16015.09 0.00 0.00 0.00'],
    '2027-01-15': ['2 8897.27 5338.37 0.00 0.00'],
    // All debt, although it exceeds half of the 12 paid days.
    '2027-02-04': ['2 23132.91 0.00 0.00 0.00'],
    '2027-01-31': [],
    '2027-02-15': ['1 13052.98 5933.18 0.00 0.00'],
    '2027-02-28': ['1 5933.18 0.00 0.00 0.00'],
  });
  const payouts = await readCollection(backend, 'dev/processor/payouts');
  for (const [personnelNo, employee] of employees) {
    const earned = sumValues(Object.values(netByDate[personnelNo]!));
    const salaryTotal = sumValues(salaries[personnelNo]!.map(({ paid }) => paid));
    const advanceTotal = sumValues(
      payouts
        .filter(({ withdrawal_id }) => withdrawal_id.startsWith(employee.employmentId))
        .map(({ amount_kopecks }) => amount_kopecks + employer.feeKopecks),
    );
    expect(salaryTotal + advanceTotal).toBe(earned);

    const { employment } = await backend.getAccountSummary(employee);
    const months = Object.values(employment.monthly_totals);
    expect(sumValues(months.map((month) => month.net_kopecks))).toBe(earned);
    expect(sumValues(months.map((month) => month.settlement_paid_kopecks))).toBe(salaryTotal);
    expect(employment).toMatchObject({
      debt_kopecks: 0,
      refund_due_kopecks: 0,
      pending_settlements: [],
    });
    expect(employment.open_days).toEqual({});
  }
});

import { expect, test } from 'vitest';
import {
  createAccrual,
  createActiveEmployment,
  EMPLOYER,
  payAmount,
} from '../../../test/fixtures/ledgerFixtures';
import {
  applyAccrual,
  calculateAnalytics,
  getEarningsCalendarRange,
  listDeductionYears,
  listEarningsDays,
  summarizeAccount,
} from '..';

const employment = payAmount(
  createActiveEmployment({
    '2025-12-30': 900_000,
    '2026-01-12': 100_001,
    '2026-12-02': 200_000,
    '2026-12-17': 200_001,
  }),
  50_000,
);

test('deduction years list accrued months, newest first, and follow corrections', () => {
  const corrected = applyAccrual(
    employment,
    createAccrual('2026-01-12', 0),
    createAccrual('2026-01-12', 100_001),
  );
  expect(listDeductionYears(employment.monthly_totals)).toMatchObject([
    {
      year: 2026,
      totals: { net_kopecks: 500_002 },
      months: [{ month: '2026-12' }, { month: '2026-01' }],
    },
    { year: 2025, totals: { net_kopecks: 900_000 } },
  ]);
  expect(listDeductionYears(corrected.monthly_totals)[0]).toMatchObject({
    totals: { net_kopecks: 400_001, worked_day_count: 2 },
    months: [{ month: '2026-12' }],
  });
});

test('analytics cover 12 months and every day of the period, gaps included', () => {
  const analytics = calculateAnalytics(employment, '2026-12-22');
  expect([analytics.months[0].month, analytics.months.at(-1).month]).toEqual([
    '2026-01',
    '2026-12',
  ]);
  expect(analytics.days).toHaveLength(17);
  expect(analytics.days.slice(0, 2).map((day) => day.netKopecks)).toEqual([null, 200_000]);
  expect(analytics.averageDailyNetKopecks).toBe(166_667);
  expect(analytics.calendarYearFeeKopecks).toBe(10_000);
});

test('the fee total restarts with the calendar year', () => {
  expect(calculateAnalytics(employment, '2027-01-01')).toMatchObject({
    calendarYearFeeKopecks: 0,
    totals: { fee_kopecks: 10_000 },
  });
});

test('the average is 0 without worked days', () => {
  expect(calculateAnalytics(createActiveEmployment(), '2026-12-01').averageDailyNetKopecks).toBe(0);
});

test('calendar days are marked for accruals, corrections, withdrawals and moved pay dates', () => {
  const transactions = [
    { kind: 'accrual', date: '2026-12-01', record: { previous_net_kopecks: null } },
    { kind: 'accrual', date: '2026-12-02', record: { previous_net_kopecks: 200_000 } },
    { kind: 'withdrawal', date: '2026-12-02', status: 'paid' },
    { kind: 'withdrawal', date: '2026-12-03', status: 'failed' },
    {
      kind: 'accrual',
      date: '2026-12-04',
      record: { previous_net_kopecks: null, net_kopecks: -100 },
    },
    { kind: 'settlement', date: '2026-12-21' },
  ];
  const markedDays = listEarningsDays('2026-12', transactions, [10, 25]).filter(
    (day) => day.marks.length > 0,
  );
  expect(Object.fromEntries(markedDays.map((day) => [day.date, day.marks]))).toEqual({
    '2026-12-01': ['accrual'],
    '2026-12-02': ['correction', 'withdrawal'],
    '2026-12-04': ['correction'],
    '2026-12-10': ['payDate'],
    '2026-12-21': ['payDate'],
    '2026-12-25': ['payDate'],
    '2026-12-30': ['payDate'],
  });
});

test('the calendar reaches from the first accrual to the pay date for today', () => {
  const summary = summarizeAccount(employment, EMPLOYER, new Date('2027-01-20'));
  expect(getEarningsCalendarRange(summary)).toEqual({ start: '2025-12-01', end: '2027-02-28' });
});

import {
  getCalendarMonth,
  getMonthEnd,
  getMonthStart,
  listDates,
  type CalendarDate,
  type CalendarMonth,
} from '../calendar/calendarDate';
import {
  findPeriodsPaidOn,
  getPayPeriod,
  type PayDays,
  type PayPeriod,
} from '../calendar/payCalendar';
import type { Accrual } from '../documents/payrollRecords';
import type { AccountSummary } from '../ledger/accountSummary';
import { listEntries } from '../records';
import type { DateRange } from '../statement/statementRange';
import type { Transaction } from '../transactions/transaction';

export const DAY_MARKS = ['accrual', 'correction', 'withdrawal', 'payDate'] as const;
export type DayMark = (typeof DAY_MARKS)[number];

export interface EarningsDay {
  date: CalendarDate;
  accrual: Accrual | null;
  /** The half-months that are scheduled to be paid on this date. */
  paidPeriods: PayPeriod[];
  transactions: Transaction[];
  marks: DayMark[];
}

export function listEarningsDays(
  month: CalendarMonth,
  monthTransactions: Transaction[],
  payDays: PayDays,
): EarningsDay[] {
  return listDates(getMonthStart(month), getMonthEnd(month)).map((date) => {
    const transactions = monthTransactions.filter((transaction) => transaction.date === date);
    const [accrual = null] = transactions.flatMap((item) =>
      item.kind === 'accrual' ? item.record : [],
    );
    const paidPeriods = findPeriodsPaidOn(date, payDays).filter(({ payDate }) => payDate === date);
    const isCorrection =
      accrual !== null && (accrual.previous_net_kopecks !== null || accrual.net_kopecks < 0);
    const hasMark: Record<DayMark, boolean> = {
      accrual: accrual !== null && !isCorrection,
      correction: isCorrection,
      withdrawal: transactions.some(
        ({ kind, status }) => kind === 'withdrawal' && status !== 'failed',
      ),
      payDate: paidPeriods.length > 0 || transactions.some(({ kind }) => kind === 'settlement'),
    };
    return {
      date,
      accrual,
      paidPeriods,
      transactions,
      marks: DAY_MARKS.filter((mark) => hasMark[mark]),
    };
  });
}

/** Returns whole months, from the first with any operation to the one that pays for `today`. */
export function getEarningsCalendarRange({
  employment,
  employer,
  today,
}: AccountSummary): DateRange {
  const firstMonth = listEntries(employment.monthly_totals).reduce(
    (earliest, [month]) => (month < earliest ? month : earliest),
    getCalendarMonth(today),
  );
  const { payDate } = getPayPeriod(today, employer.pay_days);
  return {
    start: getMonthStart(firstMonth),
    end: getMonthEnd(getCalendarMonth(payDate)),
  };
}

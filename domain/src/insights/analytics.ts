import {
  getCalendarMonth,
  getCalendarYear,
  listDates,
  shiftMonth,
  type CalendarDate,
  type CalendarMonth,
} from '../calendar/calendarDate';
import type { Employment } from '../documents/employment';
import { EMPTY_MONTH_TOTALS, sumMonthTotals, type MonthTotals } from '../ledger/monthlyTotals';
import { sumKopecks, toKopecks, ZERO_KOPECKS, type Kopecks } from '../money/kopecks';
import { listEntries } from '../records';

const MONTH_COUNT = 12;

interface Analytics {
  /** Each day of the current period, oldest first. `netKopecks` is null without an accrual. */
  days: { date: CalendarDate; netKopecks: Kopecks | null }[];
  /** The current month and the 11 before it, oldest first. */
  months: { month: CalendarMonth; totals: MonthTotals }[];
  /** The sum of `months`. */
  totals: MonthTotals;
  /** Net per worked day over `months`, rounded to the nearest kopeck. */
  averageDailyNetKopecks: Kopecks;
  calendarYearFeeKopecks: Kopecks;
}

function listPeriodDays({ open_days, period_start, period_end }: Employment): Analytics['days'] {
  const lastDate = listEntries(open_days).reduce(
    (latest, [date]) => (date > latest ? date : latest),
    period_end,
  );
  return listDates(period_start, lastDate).map((date) => ({
    date,
    netKopecks: open_days[date]?.net_kopecks ?? null,
  }));
}

export function calculateAnalytics(employment: Employment, today: CalendarDate): Analytics {
  const months = Array.from({ length: MONTH_COUNT }, (_, index) => {
    const month = shiftMonth(getCalendarMonth(today), index + 1 - MONTH_COUNT);
    return { month, totals: employment.monthly_totals[month] ?? EMPTY_MONTH_TOTALS };
  });
  const totals = sumMonthTotals(months.map((item) => item.totals));
  const currentYearMonths = months.filter(
    ({ month }) => getCalendarYear(month) === getCalendarYear(today),
  );
  return {
    days: listPeriodDays(employment),
    months,
    totals,
    averageDailyNetKopecks:
      totals.worked_day_count > 0
        ? toKopecks(Math.round(totals.net_kopecks / totals.worked_day_count))
        : ZERO_KOPECKS,
    calendarYearFeeKopecks: sumKopecks(currentYearMonths.map((item) => item.totals.fee_kopecks)),
  };
}

import { getCalendarYear, type CalendarMonth } from '../calendar/calendarDate';
import { sumMonthTotals, type MonthlyTotals, type MonthTotals } from '../ledger/monthlyTotals';
import { listEntries } from '../records';

export interface DeductionYear {
  year: number;
  totals: MonthTotals;
  /** Newest first. */
  months: { month: CalendarMonth; totals: MonthTotals }[];
}

function hasAccruedAmounts(totals: MonthTotals): boolean {
  const { gross_kopecks, tax_kopecks, pension_kopecks, net_kopecks } = totals;
  return [gross_kopecks, tax_kopecks, pension_kopecks, net_kopecks].some((amount) => amount !== 0);
}

/** Groups the months that have accrued amounts by year, newest first. */
export function listDeductionYears(monthlyTotals: MonthlyTotals): DeductionYear[] {
  const accruedMonths = listEntries(monthlyTotals)
    .filter(([, totals]) => hasAccruedAmounts(totals))
    .sort(([first], [second]) => (first < second ? 1 : -1))
    .map(([month, totals]) => ({ month, totals }));
  const years = new Set(accruedMonths.map(({ month }) => getCalendarYear(month)));
  return [...years].map((year) => {
    const months = accruedMonths.filter(({ month }) => getCalendarYear(month) === year);
    return { year, months, totals: sumMonthTotals(months.map(({ totals }) => totals)) };
  });
}

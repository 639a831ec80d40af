import * as z from 'zod';
import { calendarMonthSchema, getCalendarMonth, type CalendarDate } from '../calendar/calendarDate';
import { kopecksSchema, toKopecks, type Kopecks } from '../money/kopecks';

const monthTotalsSchema = z.object({
  // Accruals, by work date.
  gross_kopecks: kopecksSchema,
  tax_kopecks: kopecksSchema,
  pension_kopecks: kopecksSchema,
  net_kopecks: kopecksSchema,
  worked_day_count: z.int(),
  // Paid withdrawals, by the date of the request in the time zone of the employer.
  withdrawn_kopecks: kopecksSchema,
  fee_kopecks: kopecksSchema,
  // Settlements, by pay date.
  settlement_paid_kopecks: kopecksSchema,
});
export type MonthTotals = z.infer<typeof monthTotalsSchema>;

export const monthlyTotalsSchema = z.record(calendarMonthSchema, monthTotalsSchema);
export type MonthlyTotals = z.infer<typeof monthlyTotalsSchema>;

const FIELD_NAMES = monthTotalsSchema.keyof().options;

function createMonthTotals(getValue: (fieldName: keyof MonthTotals) => number): MonthTotals {
  const totals: Record<string, number> = {};
  for (const name of FIELD_NAMES) totals[name] = getValue(name);
  return totals as MonthTotals;
}

export const EMPTY_MONTH_TOTALS = createMonthTotals(() => 0);

export function sumMonthTotals(months: readonly MonthTotals[]): MonthTotals {
  return createMonthTotals((name) => months.reduce((total, month) => total + month[name], 0));
}

/** Adds `added` to the month of `date` and subtracts `removed` from it. */
export function updateMonthlyTotals(
  totals: MonthlyTotals,
  date: CalendarDate,
  added: Partial<MonthTotals>,
  removed: Partial<MonthTotals> = {},
): MonthlyTotals {
  const month = getCalendarMonth(date);
  const current = totals[month] ?? EMPTY_MONTH_TOTALS;
  return {
    ...totals,
    [month]: createMonthTotals((name) => current[name] + (added[name] ?? 0) - (removed[name] ?? 0)),
  };
}

/** Returns deductions other than income tax, such as alimony, of an accrual or a month. */
export function calculateOtherDeductions(
  amounts: Pick<MonthTotals, 'gross_kopecks' | 'tax_kopecks' | 'net_kopecks'>,
): Kopecks {
  return toKopecks(amounts.gross_kopecks - amounts.tax_kopecks - amounts.net_kopecks);
}

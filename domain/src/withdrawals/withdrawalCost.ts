import { getCalendarMonth, type CalendarDate } from '../calendar/calendarDate';
import type { AccountSummary } from '../ledger/accountSummary';
import { forecastPayDates } from '../ledger/forecast';
import { subtractKopecks, ZERO_KOPECKS, type Kopecks } from '../money/kopecks';

/** Returns the fee as a percentage of a positive amount, with two decimals. A fee is never 0%. */
export function calculateFeePercentage(feeKopecks: Kopecks, amountKopecks: Kopecks): number {
  if (feeKopecks === 0) return 0;
  return Math.max(1, Math.round((feeKopecks * 10_000) / amountKopecks)) / 100;
}

export function getCurrentMonthFees({ employment, today }: AccountSummary): Kopecks {
  return employment.monthly_totals[getCalendarMonth(today)]?.fee_kopecks ?? ZERO_KOPECKS;
}

interface PayDateChange {
  payDate: CalendarDate;
  periodEnd: CalendarDate;
  beforeKopecks: Kopecks;
  afterKopecks: Kopecks;
}

interface ForecastChange {
  /** The pay dates that the withdrawal lowers, oldest first. */
  payDates: PayDateChange[];
  /** The part of the withdrawal that the days reported so far do not repay. */
  carryOverKopecks: Kopecks;
}

/** Compares the forecast without and with `totalKopecks`, an amount plus its fee. */
export function calculateForecastChange(
  summary: AccountSummary,
  totalKopecks: Kopecks,
): ForecastChange {
  const before = forecastPayDates(summary);
  const after = forecastPayDates(summary, totalKopecks);
  return {
    // Debt does not affect which periods close, so both forecasts list the same pay dates.
    payDates: after.payDates
      .map(({ payDate, periodEnd, payoutKopecks }, index) => ({
        payDate,
        periodEnd,
        beforeKopecks: before.payDates[index]?.payoutKopecks ?? payoutKopecks,
        afterKopecks: payoutKopecks,
      }))
      .filter((change) => change.afterKopecks !== change.beforeKopecks),
    carryOverKopecks: subtractKopecks(after.carryOverKopecks, before.carryOverKopecks),
  };
}

import type { CalendarDate } from '../calendar/calendarDate';
import type { Employment } from '../documents/employment';
import {
  addKopecks,
  clampKopecks,
  subtractKopecks,
  ZERO_KOPECKS,
  type Kopecks,
} from '../money/kopecks';
import type { AccountSummary } from './accountSummary';
import { calculateBalance } from './balance';
import { closePeriod, isFinallyClosed } from './closing';
import type { PendingSettlement } from './ledgerState';

export interface PayDateForecast {
  /** In the past when the employer has not reported the settlement yet. */
  payDate: CalendarDate;
  periodStart: CalendarDate;
  periodEnd: CalendarDate;
  netKopecks: Kopecks;
  /** The amount that the withholding register requests. */
  withholdingKopecks: Kopecks;
  refundKopecks: Kopecks;
  /** max(0, net − withholding) + refund */
  payoutKopecks: Kopecks;
}

interface Forecast {
  /** Oldest first. */
  payDates: PayDateForecast[];
  /** Debt that the days reported so far do not repay. */
  carryOverKopecks: Kopecks;
}

function toPayDateForecast(pending: PendingSettlement): PayDateForecast {
  const salary = subtractKopecks(pending.net_kopecks, pending.requested_withholding_kopecks);
  return {
    payDate: pending.pay_date,
    periodStart: pending.period_start,
    periodEnd: pending.period_end,
    netKopecks: pending.net_kopecks,
    withholdingKopecks: pending.requested_withholding_kopecks,
    refundKopecks: pending.refund_due_kopecks,
    payoutKopecks: addKopecks(clampKopecks(salary), pending.refund_due_kopecks),
  };
}

function hasAmountsToClose(employment: Employment): boolean {
  if (isFinallyClosed(employment)) return false;
  return Object.keys(employment.open_days).length > 0 || employment.refund_due_kopecks > 0;
}

/**
 * Closes every reported day as the scheduled closes will. The withdrawal in flight and
 * `plannedTotalKopecks`, the amount plus the fee of a withdrawal being entered, count as paid.
 */
export function forecastPayDates(
  { employment, employer, balance }: AccountSummary,
  plannedTotalKopecks: Kopecks = ZERO_KOPECKS,
): Forecast {
  let projected: Employment = {
    ...employment,
    debt_kopecks: addKopecks(employment.debt_kopecks, balance.inFlightKopecks, plannedTotalKopecks),
    withdrawal_in_flight: null,
  };
  while (hasAmountsToClose(projected)) {
    projected = closePeriod(projected, employer, projected.period_end).employment;
  }
  return {
    payDates: projected.pending_settlements.map(toPayDateForecast),
    carryOverKopecks: calculateBalance(projected, employer.withdraw_limit_pct).outstandingKopecks,
  };
}

import { addCalendarDays, type CalendarDate } from '../calendar/calendarDate';
import { getHalfMonthEnd, getPayPeriod } from '../calendar/payCalendar';
import type { Employer } from '../documents/employer';
import type { Employment } from '../documents/employment';
import type { PeriodClosure } from '../documents/payrollRecords';
import {
  calculatePercentage,
  clampKopecks,
  subtractKopecks,
  sumKopecks,
  ZERO_KOPECKS,
} from '../money/kopecks';
import { listEntries } from '../records';
import { calculateBalance, calculateCoveredDebt } from './balance';
import { getAssignedDebts } from './ledgerState';

export type ClosingTerms = Pick<Employer, 'withdraw_limit_pct' | 'pay_days'>;
export type ClosureValues = Omit<PeriodClosure, 'employer_id' | 'employment_id' | 'closed_at'>;

/** The next state of an employment and the closures to store in the same transaction. */
export interface LedgerUpdate {
  employment: Employment;
  closures: ClosureValues[];
}

/** Closes the open days through `periodEnd`. Closing days that are already closed changes nothing. */
export function closePeriod(
  employment: Employment,
  terms: ClosingTerms,
  periodEnd: CalendarDate,
): LedgerUpdate {
  if (periodEnd < employment.period_start) return { employment, closures: [] };

  const days = listEntries(employment.open_days);
  const closedNet = sumKopecks(
    days.filter(([date]) => date <= periodEnd).map(([, day]) => day.net_kopecks),
  );
  const balance = calculateBalance(employment, terms.withdraw_limit_pct);
  const isFinal = employment.status === 'ended';
  const withholding = clampKopecks(
    balance.unassignedDebtKopecks,
    isFinal ? undefined : calculatePercentage(closedNet, terms.withdraw_limit_pct),
  );
  const request = {
    period_start: employment.period_start,
    period_end: periodEnd,
    pay_date: getPayPeriod(periodEnd, terms.pay_days).payDate,
    requested_withholding_kopecks: withholding,
    refund_due_kopecks: employment.refund_due_kopecks,
  };
  const pendingSettlements = [
    // Uncovered debt moves to this close, so a later correction must not assign it twice.
    ...employment.pending_settlements.map((pending) => ({
      ...pending,
      assigned_debt_kopecks: calculateCoveredDebt(pending),
    })),
    { ...request, net_kopecks: closedNet, assigned_debt_kopecks: withholding },
  ];
  const periodStart = addCalendarDays(periodEnd, 1);
  return {
    employment: {
      ...employment,
      period_start: periodStart,
      period_end: getHalfMonthEnd(periodStart),
      open_days: Object.fromEntries(days.filter(([date]) => date > periodEnd)),
      pending_settlements: pendingSettlements,
      refund_due_kopecks: ZERO_KOPECKS,
      has_final_closure: isFinal,
    },
    closures: [
      {
        ...request,
        is_final: isFinal,
        carry_over_kopecks: subtractKopecks(balance.unassignedDebtKopecks, withholding),
        in_flight_kopecks: balance.inFlightKopecks,
        assigned_debts: getAssignedDebts(pendingSettlements),
      },
    ],
  };
}

/** An ended employment closes once. A rehired employee resumes scheduled closing. */
export function isFinallyClosed(employment: Employment): boolean {
  return employment.status === 'ended' && employment.has_final_closure;
}

/** Closes, oldest first, each half-month whose pay date is on or before `today`. */
export function applyDueClosures(
  employment: Employment,
  terms: ClosingTerms,
  today: CalendarDate,
): LedgerUpdate {
  const update: LedgerUpdate = { employment, closures: [] };
  while (!isFinallyClosed(update.employment)) {
    const period = getPayPeriod(update.employment.period_start, terms.pay_days);
    if (period.payDate > today) break;
    const closed = closePeriod(update.employment, terms, period.end);
    update.employment = closed.employment;
    update.closures.push(...closed.closures);
  }
  return update;
}

import {
  applyDueClosures,
  getFirstUnpaidPeriod,
  getHalfMonthEnd,
  getLocalDate,
  type CalendarDate,
  type Employment,
  type LedgerUpdate,
} from '@poluchka/domain';
import { loadEmployer, type EmployerRecord } from '../employers/loadEmployer';
import type { ServerContext } from '../platform/serverContext';

/** One employer on one day. The dates are the same for every employee, so they are computed once. */
export interface PayrollContext extends ServerContext, EmployerRecord {
  today: CalendarDate;
  halfMonthEnd: CalendarDate;
  /** The first day that no past pay date has paid for. Earlier days are due to close. */
  firstUnpaidDate: CalendarDate;
}

export async function loadPayrollContext(
  { firestore, clock }: ServerContext,
  employerId: string,
): Promise<PayrollContext> {
  const record = await loadEmployer(firestore, employerId);
  const today = getLocalDate(clock(), record.employer.time_zone);
  return {
    firestore,
    clock,
    ...record,
    today,
    halfMonthEnd: getHalfMonthEnd(today),
    firstUnpaidDate: getFirstUnpaidPeriod(today, record.employer.pay_days).start,
  };
}

/** Precedes every change, so that no result depends on whether `closeDuePeriods` has run. */
export function getDueUpdate(context: PayrollContext, employment: Employment): LedgerUpdate {
  return employment.period_start < context.firstUnpaidDate
    ? applyDueClosures(employment, context.employer, context.today)
    : { employment, closures: [] };
}

/** Returns why `periodEnd` is refused, if it is: a typo would close months ahead. */
export function describeFuturePeriodEnd(
  { halfMonthEnd }: PayrollContext,
  periodEnd: CalendarDate,
): string | undefined {
  return periodEnd > halfMonthEnd
    ? `period_end=${periodEnd} is after ${halfMonthEnd}, the end of the current half-month`
    : undefined;
}

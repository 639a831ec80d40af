import type { Employment } from '../documents/employment';
import type { Accrual } from '../documents/payrollRecords';
import { addKopecks, subtractKopecks, ZERO_KOPECKS } from '../money/kopecks';
import { updateMonthlyTotals, type MonthTotals } from './monthlyTotals';

export type AccrualValues = Pick<
  Accrual,
  'work_date' | 'gross_kopecks' | 'tax_kopecks' | 'pension_kopecks' | 'net_kopecks'
>;

function isWorkedDay(accrual: AccrualValues): boolean {
  return accrual.gross_kopecks > 0;
}

function getMonthContribution(accrual: AccrualValues): Partial<MonthTotals> {
  return { worked_day_count: isWorkedDay(accrual) ? 1 : 0, ...accrual };
}

/** Adds an accrual, or replaces `previous`, the stored accrual of the same work date. */
export function applyAccrual(
  employment: Employment,
  accrual: AccrualValues,
  previous: AccrualValues | null,
): Employment {
  const workDate = accrual.work_date;
  const netChange = subtractKopecks(accrual.net_kopecks, previous?.net_kopecks ?? ZERO_KOPECKS);
  const openDay = { net_kopecks: accrual.net_kopecks, is_worked: isWorkedDay(accrual) };
  const isOpen = workDate >= employment.period_start;
  const reportedThrough = employment.reported_through;
  return {
    ...employment,
    open_days: isOpen ? { ...employment.open_days, [workDate]: openDay } : employment.open_days,
    pending_settlements: isOpen
      ? employment.pending_settlements
      : employment.pending_settlements.map((pending) =>
          pending.period_start <= workDate && workDate <= pending.period_end
            ? { ...pending, net_kopecks: addKopecks(pending.net_kopecks, netChange) }
            : pending,
        ),
    reported_through: reportedThrough && reportedThrough > workDate ? reportedThrough : workDate,
    monthly_totals: updateMonthlyTotals(
      employment.monthly_totals,
      workDate,
      getMonthContribution(accrual),
      previous ? getMonthContribution(previous) : {},
    ),
  };
}

import {
  calculateBalance,
  closePeriod,
  getHalfMonthEnd,
  isFinallyClosed,
  ZERO_KOPECKS,
  type CalendarDate,
  type ClosureValues,
  type Employment,
  type LedgerUpdate,
} from '@poluchka/domain';
import { FeedError } from '../FeedError';
import { getDueUpdate, type PayrollContext } from '../payrollContext';

type RegisterAmounts = Pick<
  ClosureValues,
  | 'requested_withholding_kopecks'
  | 'carry_over_kopecks'
  | 'in_flight_kopecks'
  | 'refund_due_kopecks'
>;
export type RegisterRow = Pick<Employment, 'personnel_no' | 'full_name'> & RegisterAmounts;

/** An employment after a close through `period_end`, with its closure that ends on that day. */
export interface RegisterEntry {
  employment: Employment;
  closure: RegisterAmounts | undefined;
}

export function toRegisterEntry(update: LedgerUpdate, periodEnd: CalendarDate): RegisterEntry {
  const closure = update.closures.find(({ period_end }) => period_end === periodEnd);
  return { employment: update.employment, closure };
}

/** Applies the due closes, then closes the remaining days through `periodEnd` as one period. */
export function closeForRegister(
  context: PayrollContext,
  stored: Employment,
  periodEnd: CalendarDate,
): LedgerUpdate {
  const due = getDueUpdate(context, stored);
  // After its final close, an employment closes again only to report a refund exactly once.
  if (isFinallyClosed(due.employment) && due.employment.refund_due_kopecks === 0) return due;
  const { employment, closures } = closePeriod(due.employment, context.employer, periodEnd);
  return { employment, closures: [...due.closures, ...closures] };
}

/**
 * A closure is listed only under its own `period_end`, so that nothing is withheld twice. A date
 * inside a closed period would therefore read as "withhold nothing", and is refused. The exception
 * is the regular register of a half-month, which skips employees who were closed past it separately.
 */
export function assertPeriodBoundary(
  entries: RegisterEntry[],
  periodEnd: CalendarDate,
  isSingleEmployee: boolean,
): void {
  const conflict = entries.find(
    ({ employment, closure }) =>
      !closure &&
      (isSingleEmployee || employment.status !== 'ended') &&
      employment.initial_period_start <= periodEnd &&
      periodEnd < employment.period_start,
  );
  if (!conflict) return;
  if (periodEnd === getHalfMonthEnd(periodEnd) && entries.some(({ closure }) => closure)) return;

  const { personnel_no, pending_settlements } = conflict.employment;
  const period = pending_settlements.find(
    (pending) => pending.period_start <= periodEnd && periodEnd < pending.period_end,
  );
  const advice = period ? `period_end=${period.period_end}` : 'the last day of that period';
  throw new FeedError(
    'period_end_mismatch',
    `period_end=${periodEnd} is inside a closed period of personnel_no=${personnel_no}; request ${advice}`,
  );
}

function getAmounts(
  { employment, closure }: RegisterEntry,
  limitPct: number,
): RegisterAmounts | undefined {
  if (closure || !isFinallyClosed(employment)) return closure;
  // No salary is left to withhold from, but the debt stays visible until a settlement repays it.
  const { unassignedDebtKopecks, inFlightKopecks } = calculateBalance(employment, limitPct);
  return {
    requested_withholding_kopecks: ZERO_KOPECKS,
    carry_over_kopecks: unassignedDebtKopecks,
    in_flight_kopecks: inFlightKopecks,
    refund_due_kopecks: ZERO_KOPECKS,
  };
}

/** Lists the employees with any non-zero amount, ordered by personnel number. */
export function listRegisterRows(
  { employer }: PayrollContext,
  entries: RegisterEntry[],
  periodEnd: CalendarDate,
): RegisterRow[] {
  const collator = new Intl.Collator('ru', { numeric: true });
  return entries
    .flatMap((entry): RegisterRow[] => {
      const { personnel_no, full_name, initial_period_start } = entry.employment;
      const source = getAmounts(entry, employer.withdraw_limit_pct);
      if (!source || periodEnd < initial_period_start) return [];
      const amounts: RegisterAmounts = {
        requested_withholding_kopecks: source.requested_withholding_kopecks,
        carry_over_kopecks: source.carry_over_kopecks,
        in_flight_kopecks: source.in_flight_kopecks,
        refund_due_kopecks: source.refund_due_kopecks,
      };
      const hasAmount = Object.values(amounts).some((amount) => amount !== 0);
      return hasAmount ? [{ personnel_no, full_name, ...amounts }] : [];
    })
    .sort((a, b) => collator.compare(a.personnel_no, b.personnel_no));
}

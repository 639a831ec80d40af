import { getPayPeriod, type PayPeriod } from '../calendar/payCalendar';
import type { Employment } from '../documents/employment';
import type { Settlement } from '../documents/payrollRecords';
import {
  addKopecks,
  clampKopecks,
  subtractKopecks,
  toKopecks,
  ZERO_KOPECKS,
  type Kopecks,
} from '../money/kopecks';
import { closePeriod, type ClosingTerms, type LedgerUpdate } from './closing';
import { getAssignedDebts, type LedgerState, type PendingSettlement } from './ledgerState';
import { updateMonthlyTotals } from './monthlyTotals';

export type SettlementValues = Omit<Settlement, 'employment_id' | 'exported_at' | 'imported_at'>;
export type SettlementRow = Pick<
  Settlement,
  'pay_date' | 'period_end' | 'gross_kopecks' | 'withheld_advances_kopecks' | 'paid_kopecks'
>;

type SettlementResult =
  | ({ outcome: 'applied'; settlement: SettlementValues } & LedgerUpdate)
  | { outcome: 'unchanged' }
  | { outcome: 'period_end_mismatch'; pendingSettlement: PendingSettlement };

/** Returns the part of the refund of `settlement` that no close has reported yet. */
export function calculateUnreportedRefund(
  settlement: SettlementValues,
  state: Pick<LedgerState, 'period_start'>,
): Kopecks {
  return settlement.open_period_start === state.period_start
    ? clampKopecks(
        subtractKopecks(settlement.refund_due_kopecks, settlement.reported_refund_kopecks),
      )
    : ZERO_KOPECKS;
}

function calculateReportedRefund(settlement: SettlementValues, state: LedgerState): Kopecks {
  const largestRefund = Math.max(settlement.refund_due_kopecks, settlement.reported_refund_kopecks);
  return toKopecks(largestRefund - calculateUnreportedRefund(settlement, state));
}

/** Caps the assigned debts, oldest first, so that their sum does not exceed `debt`. */
function capAssignedDebts(
  pendingSettlements: PendingSettlement[],
  debt: Kopecks,
): PendingSettlement[] {
  let remainingDebt = debt;
  return pendingSettlements.map((pending) => {
    const assignedDebt = clampKopecks(pending.assigned_debt_kopecks, remainingDebt);
    remainingDebt = subtractKopecks(remainingDebt, assignedDebt);
    return { ...pending, assigned_debt_kopecks: assignedDebt };
  });
}

function hasSameAmounts(row: SettlementRow, previous: SettlementRow): boolean {
  return (
    row.gross_kopecks === previous.gross_kopecks &&
    row.withheld_advances_kopecks === previous.withheld_advances_kopecks &&
    row.paid_kopecks === previous.paid_kopecks
  );
}

/** A salary paid before enrolment cannot have withheld an advance of this service. */
function isBeforeEnrolment(row: SettlementRow, period: PayPeriod, employment: Employment): boolean {
  const paidOn = row.pay_date === period.nominalPayDate ? period.payDate : row.pay_date;
  return row.period_end < employment.initial_period_start && paidOn < employment.enrolled_on;
}

/** Imports a settlement, or corrects `previous`, the stored settlement with the same key. */
export function applySettlement(
  employment: Employment,
  terms: ClosingTerms,
  row: SettlementRow,
  previous: SettlementValues | null,
): SettlementResult {
  if (previous && hasSameAmounts(row, previous)) return { outcome: 'unchanged' };
  const pendingSettlement = employment.pending_settlements.find(
    (pending) => pending.period_start <= row.period_end && row.period_end < pending.period_end,
  );
  if (pendingSettlement) return { outcome: 'period_end_mismatch', pendingSettlement };

  const { employment: closed, closures } = closePeriod(employment, terms, row.period_end);
  const debtBeforeCredit = addKopecks(
    closed.debt_kopecks,
    previous?.credited_kopecks ?? ZERO_KOPECKS,
  );
  const creditLimit = previous?.credit_limit_kopecks ?? debtBeforeCredit;
  const period = getPayPeriod(row.period_end, terms.pay_days);
  const withheld = isBeforeEnrolment(row, period, closed)
    ? ZERO_KOPECKS
    : row.withheld_advances_kopecks;
  const credited = clampKopecks(withheld, clampKopecks(creditLimit, debtBeforeCredit));
  const debt = subtractKopecks(debtBeforeCredit, credited);
  const pendingSettlements = capAssignedDebts(
    closed.pending_settlements.filter((pending) => pending.period_end > row.period_end),
    debt,
  );
  const settledPeriod =
    previous ?? closed.pending_settlements.find((pending) => pending.period_end === row.period_end);

  const settlement: SettlementValues = {
    // A correction can name the same pay date in its nominal or its moved form.
    pay_date: previous?.pay_date ?? row.pay_date,
    period_start: settledPeriod?.period_start ?? period.start,
    period_end: row.period_end,
    gross_kopecks: row.gross_kopecks,
    withheld_advances_kopecks: row.withheld_advances_kopecks,
    paid_kopecks: row.paid_kopecks,
    credited_kopecks: credited,
    credit_limit_kopecks: creditLimit,
    refund_due_kopecks: subtractKopecks(withheld, credited),
    reported_refund_kopecks: previous ? calculateReportedRefund(previous, closed) : ZERO_KOPECKS,
    open_period_start: closed.period_start,
    assigned_debts: getAssignedDebts(pendingSettlements),
  };
  return {
    outcome: 'applied',
    settlement,
    closures,
    employment: {
      ...closed,
      debt_kopecks: debt,
      pending_settlements: pendingSettlements,
      refund_due_kopecks: toKopecks(
        closed.refund_due_kopecks +
          calculateUnreportedRefund(settlement, closed) -
          (previous ? calculateUnreportedRefund(previous, closed) : 0),
      ),
      monthly_totals: updateMonthlyTotals(
        closed.monthly_totals,
        settlement.pay_date,
        { settlement_paid_kopecks: row.paid_kopecks },
        { settlement_paid_kopecks: previous?.paid_kopecks },
      ),
    },
  };
}

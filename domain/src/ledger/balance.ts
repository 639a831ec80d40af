import {
  addKopecks,
  calculatePercentage,
  clampKopecks,
  subtractKopecks,
  sumKopecks,
  ZERO_KOPECKS,
  type Kopecks,
} from '../money/kopecks';
import type { LedgerState, PendingSettlement, Reservation } from './ledgerState';

export interface Balance {
  periodNetKopecks: Kopecks;
  /** Earned on closed days and awaiting its settlement; not withdrawable. */
  pendingNetKopecks: Kopecks;
  /** floor(periodNetKopecks × limitPct / 100) */
  limitKopecks: Kopecks;
  /** Debt that pending settlements will withhold. */
  pendingDebtKopecks: Kopecks;
  /** Debt that counts against the open period. */
  unassignedDebtKopecks: Kopecks;
  inFlightKopecks: Kopecks;
  /** unassignedDebtKopecks + inFlightKopecks */
  outstandingKopecks: Kopecks;
  availableKopecks: Kopecks;
  /** Excess withholding that the employer returns on a coming pay date. */
  refundDueKopecks: Kopecks;
  workedDayCount: number;
}

/** Returns what a withdrawal deducts from the salary: its amount plus its fee. */
export function calculateWithdrawalTotal(
  withdrawal: Pick<Reservation, 'amount_kopecks' | 'fee_kopecks'>,
): Kopecks {
  return addKopecks(withdrawal.amount_kopecks, withdrawal.fee_kopecks);
}

/** A correction can lower the net of closed days below the debt that was assigned to them. */
export function calculateCoveredDebt(pending: PendingSettlement): Kopecks {
  return clampKopecks(pending.assigned_debt_kopecks, pending.net_kopecks);
}

export function calculateBalance(state: LedgerState, limitPct: number): Balance {
  const openDays = Object.values(state.open_days);
  const pendingSettlements = state.pending_settlements;
  const periodNetKopecks = sumKopecks(openDays.map((day) => day.net_kopecks));
  const limitKopecks = calculatePercentage(periodNetKopecks, limitPct);
  const pendingDebtKopecks = sumKopecks(pendingSettlements.map(calculateCoveredDebt));
  const unassignedDebtKopecks = subtractKopecks(state.debt_kopecks, pendingDebtKopecks);
  const inFlightKopecks = state.withdrawal_in_flight
    ? calculateWithdrawalTotal(state.withdrawal_in_flight)
    : ZERO_KOPECKS;
  const outstandingKopecks = addKopecks(unassignedDebtKopecks, inFlightKopecks);
  return {
    periodNetKopecks,
    pendingNetKopecks: sumKopecks(pendingSettlements.map((pending) => pending.net_kopecks)),
    limitKopecks,
    pendingDebtKopecks,
    unassignedDebtKopecks,
    inFlightKopecks,
    outstandingKopecks,
    availableKopecks: clampKopecks(subtractKopecks(limitKopecks, outstandingKopecks)),
    refundDueKopecks: addKopecks(
      state.refund_due_kopecks,
      ...pendingSettlements.map((pending) => pending.refund_due_kopecks),
    ),
    workedDayCount: openDays.filter((day) => day.is_worked).length,
  };
}

import { calculateOtherDeductions } from '../ledger/monthlyTotals';
import { sumKopecks, type Kopecks } from '../money/kopecks';
import type { Transaction } from '../transactions/transaction';

/** Accruals and payouts describe the same wages, so there is no total across kinds. */
export interface StatementTotals {
  grossKopecks: Kopecks;
  taxKopecks: Kopecks;
  otherDeductionsKopecks: Kopecks;
  netKopecks: Kopecks;
  /** Paid by the employer on top of gross. */
  pensionKopecks: Kopecks;
  withdrawnKopecks: Kopecks;
  feeKopecks: Kopecks;
  settlementPaidKopecks: Kopecks;
  settlementWithheldKopecks: Kopecks;
}

/** A failed or unfinished withdrawal and its fee are listed in a statement but not counted. */
export function isCountedInTotals({ kind, status }: Transaction): boolean {
  return (kind !== 'withdrawal' && kind !== 'fee') || status === 'paid';
}

export function calculateStatementTotals(transactions: readonly Transaction[]): StatementTotals {
  const counted = transactions.filter(isCountedInTotals);
  const accruals = counted.flatMap(({ kind, record }) => (kind === 'accrual' ? record : []));
  const withdrawals = counted.flatMap(({ kind, record }) => (kind === 'withdrawal' ? record : []));
  const settlements = counted.flatMap(({ kind, record }) => (kind === 'settlement' ? record : []));
  return {
    grossKopecks: sumKopecks(accruals.map((accrual) => accrual.gross_kopecks)),
    taxKopecks: sumKopecks(accruals.map((accrual) => accrual.tax_kopecks)),
    otherDeductionsKopecks: sumKopecks(accruals.map(calculateOtherDeductions)),
    netKopecks: sumKopecks(accruals.map((accrual) => accrual.net_kopecks)),
    pensionKopecks: sumKopecks(accruals.map((accrual) => accrual.pension_kopecks)),
    withdrawnKopecks: sumKopecks(withdrawals.map((withdrawal) => withdrawal.amount_kopecks)),
    feeKopecks: sumKopecks(withdrawals.map((withdrawal) => withdrawal.fee_kopecks)),
    settlementPaidKopecks: sumKopecks(settlements.map((settlement) => settlement.paid_kopecks)),
    settlementWithheldKopecks: sumKopecks(
      settlements.map((settlement) => settlement.withheld_advances_kopecks),
    ),
  };
}

import type { Settlement } from '../documents/payrollRecords';
import { toKopecks, type Kopecks } from '../money/kopecks';
import type { Transaction } from './transaction';

export function negateKopecks(amount: Kopecks): Kopecks {
  return toKopecks(-amount);
}

/**
 * Returns the signed change to the total that the employee receives, or null for a payout: a
 * withdrawal or a settlement delivers wages that an accrual has already counted.
 */
export function getEarningsChange({ kind, amount_kopecks }: Transaction): Kopecks | null {
  if (kind === 'withdrawal' || kind === 'settlement') return null;
  return kind === 'accrual' ? amount_kopecks : negateKopecks(amount_kopecks);
}

/**
 * Returns the part of gross that was neither withheld for advances nor paid: income tax and other
 * deductions, which the feed does not itemize for a settlement.
 */
export function calculatePayrollDeductions(settlement: Settlement): Kopecks {
  return toKopecks(
    settlement.gross_kopecks - settlement.withheld_advances_kopecks - settlement.paid_kopecks,
  );
}

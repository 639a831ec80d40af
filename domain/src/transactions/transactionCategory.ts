import { calculateOtherDeductions } from '../ledger/monthlyTotals';
import type { Transaction, TransactionKind } from './transaction';

/** Refines the kind, for the title of a transaction. */
export type TransactionCategory = TransactionKind | 'reversal' | 'tax' | 'deductionReversal';

export function getTransactionCategory(transaction: Transaction): TransactionCategory {
  const { kind, amount_kopecks, record } = transaction;
  if (kind === 'accrual' && amount_kopecks < 0) return 'reversal';
  if (kind === 'deduction' && amount_kopecks < 0) return 'deductionReversal';
  if (kind === 'deduction' && calculateOtherDeductions(record) === 0) return 'tax';
  return kind;
}

import {
  getTransactionCategory,
  type Transaction,
  type TransactionCategory,
} from '@poluchka/domain';
import type { Tone } from '../../global/theme';
import type { IconName } from '../Icon/Icon';

interface Appearance {
  icon: IconName;
  tone: Tone;
}

const APPEARANCES: Record<TransactionCategory, Appearance> = {
  accrual: { icon: 'cash-plus', tone: 'success' },
  reversal: { icon: 'cash-minus', tone: 'warning' },
  tax: { icon: 'percent-outline', tone: 'info' },
  deduction: { icon: 'percent-outline', tone: 'info' },
  deductionReversal: { icon: 'cash-refund', tone: 'success' },
  withdrawal: { icon: 'credit-card-fast-outline', tone: 'info' },
  fee: { icon: 'receipt-text-outline', tone: 'info' },
  settlement: { icon: 'wallet-outline', tone: 'info' },
};
const FAILED_APPEARANCE: Appearance = { icon: 'credit-card-remove-outline', tone: 'danger' };

export function getTransactionAppearance(transaction: Transaction): Appearance {
  return transaction.status === 'failed'
    ? FAILED_APPEARANCE
    : APPEARANCES[getTransactionCategory(transaction)];
}

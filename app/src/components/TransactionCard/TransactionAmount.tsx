import { getEarningsChange, type Transaction } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName, TextVariant } from '../../global/theme';
import { MoneyText } from '../MoneyText/MoneyText';

interface TransactionAmountProps {
  transaction: Transaction;
  variant: TextVariant;
}

function getAmountColor(transaction: Transaction): ColorName {
  if (transaction.status === 'failed') return 'textSecondary';
  const change = getEarningsChange(transaction);
  if (change === null) return 'primary';
  return change > 0 ? 'success' : 'text';
}

/** Only a change to earnings has a sign, so the signed amounts of any list can be added up. */
export function TransactionAmount({ transaction, variant }: TransactionAmountProps): ReactElement {
  const change = getEarningsChange(transaction);
  return (
    <MoneyText
      amount={change ?? transaction.amount_kopecks}
      isSigned={change !== null}
      variant={variant}
      color={getAmountColor(transaction)}
      style={transaction.status === 'failed' && styles.failed}
    />
  );
}

const styles = StyleSheet.create({ failed: { textDecorationLine: 'line-through' } });

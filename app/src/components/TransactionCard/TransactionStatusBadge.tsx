import { getWithdrawalDisplayStatus, type Transaction } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../services/clock/useNow';
import { StatusBadge } from '../StatusBadge/StatusBadge';
import { WithdrawalStatusBadge } from '../StatusBadge/WithdrawalStatusBadge';

export function TransactionStatusBadge({
  transaction,
}: {
  transaction: Transaction;
}): ReactElement {
  const { t } = useTranslation('transactions');
  const now = useNow();
  const { kind, record, status } = transaction;
  switch (kind) {
    case 'withdrawal':
    case 'fee':
      return kind === 'fee' && status === 'paid' ? (
        <StatusBadge label={t('statuses.posted')} tone="success" />
      ) : (
        <WithdrawalStatusBadge status={getWithdrawalDisplayStatus(record, now)} />
      );
    case 'settlement':
      return <WithdrawalStatusBadge status={status} />;
    case 'accrual':
    case 'deduction':
      return (
        <StatusBadge
          label={t(`statuses.${status}`)}
          tone={status === 'posted' ? 'success' : 'warning'}
        />
      );
  }
}

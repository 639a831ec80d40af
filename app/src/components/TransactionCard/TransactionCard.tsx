import { getTransactionCategory, type Transaction } from '@poluchka/domain';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Formatters } from '../../global/i18n/formatters';
import { useFormatters } from '../../global/i18n/useFormatters';
import type { RootStackParamList } from '../../global/routes';
import { cacheTransaction } from '../../services/transactions/useTransaction';
import { AppText } from '../AppText/AppText';
import { ListCard } from '../ListCard/ListCard';
import { TransactionAmount } from './TransactionAmount';
import { getTransactionAppearance } from './transactionAppearance';
import { TransactionStatusBadge } from './TransactionStatusBadge';

interface TransactionCardProps {
  transaction: Transaction;
  /** For a list without day headers. */
  isDateShown?: boolean;
}

function formatCaption(
  { kind, record, amount_kopecks }: Transaction,
  t: TFunction<'transactions'>,
  { formatMoney, formatDateRange }: Formatters,
): string | null {
  switch (kind) {
    case 'accrual': {
      const amount = formatMoney(record.net_kopecks);
      if (record.previous_net_kopecks === null) return t('captions.net', { amount });
      const previousAmount = formatMoney(record.previous_net_kopecks);
      return t('captions.correctedNet', { amount, previousAmount });
    }
    case 'deduction':
      return amount_kopecks < 0
        ? t('captions.reversal')
        : t('captions.deductedFrom', { amount: formatMoney(record.gross_kopecks) });
    case 'withdrawal':
      return record.last4 ? t('captions.card', { last4: record.last4 }) : null;
    case 'fee':
      return t('captions.feeFor', { amount: formatMoney(record.amount_kopecks) });
    case 'settlement': {
      // A word joiner prevents a line break after the dash.
      const range = formatDateRange(record.period_start, record.period_end).replace('–', '–\u2060');
      const isRemainder = record.withheld_advances_kopecks > 0;
      return t(isRemainder ? 'captions.remainderFor' : 'captions.salaryFor', { range });
    }
  }
}

/** Opens the Transaction detail screen when pressed. */
export const TransactionCard = memo(function TransactionCard({
  transaction,
  isDateShown = false,
}: TransactionCardProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { t: translateFailure } = useTranslation('failures');
  const formatters = useFormatters();
  const navigation = useNavigation<NavigationProp<RootStackParamList>>();
  const queryClient = useQueryClient();
  const { id, kind, status, record, date, employment_id } = transaction;
  const subtitleParts = [
    isDateShown && formatters.formatDate(date, 'short'),
    formatCaption(transaction, t, formatters),
  ];
  const hasBadge =
    kind === 'withdrawal' ||
    (kind === 'fee' && status !== 'paid') ||
    (kind === 'accrual' && status === 'corrected');

  function openDetail(): void {
    cacheTransaction(queryClient, transaction);
    navigation.navigate('TransactionDetail', { employmentId: employment_id, transactionId: id });
  }

  return (
    <ListCard
      {...getTransactionAppearance(transaction)}
      title={t(`titles.${getTransactionCategory(transaction)}`)}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      trailing={
        <>
          <TransactionAmount transaction={transaction} variant="labelStrong" />
          {hasBadge && <TransactionStatusBadge transaction={transaction} />}
        </>
      }
      onPress={openDetail}
      testID={`transaction:${id}`}
    >
      {kind === 'withdrawal' && status === 'failed' && record.failure_reason ? (
        <AppText variant="caption" color="danger">
          {translateFailure(record.failure_reason)}
        </AppText>
      ) : null}
    </ListCard>
  );
});

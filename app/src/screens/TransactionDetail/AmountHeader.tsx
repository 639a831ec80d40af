import { getTransactionCategory, type Transaction } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { IconBadge } from '../../components/IconBadge/IconBadge';
import { Notice } from '../../components/Notice/Notice';
import { TransactionAmount } from '../../components/TransactionCard/TransactionAmount';
import { getTransactionAppearance } from '../../components/TransactionCard/transactionAppearance';
import { TransactionStatusBadge } from '../../components/TransactionCard/TransactionStatusBadge';
import { spacing } from '../../global/theme';

export function AmountHeader({ transaction }: { transaction: Transaction }): ReactElement {
  const { t } = useTranslation('transactions');
  const { t: translateFailure } = useTranslation('failures');
  const failureReason = transaction.status === 'failed' ? transaction.record.failure_reason : null;
  return (
    <View style={styles.header} testID="transaction-header">
      <View style={styles.summary}>
        <IconBadge {...getTransactionAppearance(transaction)} size={56} />
        <AppText role="heading" variant="bodyStrong" align="center">
          {t(`titles.${getTransactionCategory(transaction)}`)}
        </AppText>
        <TransactionAmount transaction={transaction} variant="display" />
        <View aria-live="polite">
          <TransactionStatusBadge transaction={transaction} />
        </View>
      </View>
      {failureReason ? (
        <Notice
          tone="danger"
          title={t('detail.failureTitle')}
          message={translateFailure(failureReason)}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  summary: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});

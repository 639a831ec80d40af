import type { Transaction } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { QueryState } from '../../components/QueryState/QueryState';
import { SectionCard } from '../../components/SectionCard/SectionCard';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import { WithdrawalSteps } from '../../components/WithdrawalSteps/WithdrawalSteps';
import { spacing } from '../../global/theme';
import type { Account } from '../../services/account/useAccount';
import { useTransaction } from '../../services/transactions/useTransaction';
import { AmountBreakdown } from './AmountBreakdown';
import { AmountHeader } from './AmountHeader';
import { TransactionFields } from './TransactionFields';

export const DETAIL_SKELETON = <SkeletonList rowCount={3} rowHeight={180} />;

interface TransactionSectionsProps {
  account: Account;
  transactionId: string;
}

export function TransactionSections({
  account,
  transactionId,
}: TransactionSectionsProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { employer } = account;
  const transactionQuery = useTransaction(transactionId, employer.time_zone);

  function renderSections(transaction: Transaction | null): ReactElement {
    if (!transaction) {
      return (
        <EmptyState
          icon="text-box-search-outline"
          title={t('detail.notFoundTitle')}
          message={t('detail.notFoundMessage')}
        />
      );
    }
    return (
      <View style={styles.sections} testID="transaction-detail-screen">
        <AmountHeader transaction={transaction} />
        <SectionCard title={t('detail.breakdown')} testID="transaction-breakdown">
          <AmountBreakdown transaction={transaction} />
        </SectionCard>
        {transaction.kind === 'withdrawal' && (
          <SectionCard title={t('detail.progress')}>
            <WithdrawalSteps withdrawal={transaction.record} timeZone={employer.time_zone} />
          </SectionCard>
        )}
        <SectionCard title={t('detail.details')} testID="transaction-fields">
          <TransactionFields transaction={transaction} employer={employer} />
        </SectionCard>
      </View>
    );
  }

  return (
    <QueryState query={transactionQuery} skeleton={DETAIL_SKELETON}>
      {renderSections}
    </QueryState>
  );
}

const styles = StyleSheet.create({ sections: { gap: spacing.lg } });

import type { Transaction } from '@poluchka/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TransactionCard } from '../../components/TransactionCard/TransactionCard';
import { Button } from '../../components/Button/Button';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { QueryState } from '../../components/QueryState/QueryState';
import { Reveal } from '../../components/Reveal/Reveal';
import { SectionHeader } from '../../components/SectionHeader/SectionHeader';
import { SkeletonList } from '../../components/Skeleton/SkeletonList';
import { spacing } from '../../global/theme';

interface LatestOperationsProps {
  query: UseQueryResult<Transaction[]>;
  onShowAll: () => void;
}

export function LatestOperations({ query, onShowAll }: LatestOperationsProps): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'latest' });
  return (
    <Reveal index={3} style={styles.section}>
      <SectionHeader title={t('title')} />
      <QueryState query={query} skeleton={<SkeletonList rowCount={3} />}>
        {(transactions) =>
          transactions.length === 0 ? (
            <EmptyState icon="timer-sand" title={t('emptyTitle')} message={t('emptyMessage')} />
          ) : (
            <>
              {transactions.map((transaction) => (
                <TransactionCard key={transaction.id} transaction={transaction} isDateShown />
              ))}
              <Button variant="text" label={t('showAll')} onPress={onShowAll} />
            </>
          )
        }
      </QueryState>
    </Reveal>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md, paddingTop: spacing.xs } });

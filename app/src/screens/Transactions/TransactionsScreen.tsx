import { TRANSACTION_FILTERS, type TransactionFilter } from '@poluchka/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip/Chip';
import { ChipGroup } from '../../components/Chip/ChipGroup';
import { QueryState } from '../../components/QueryState/QueryState';
import { Screen } from '../../components/Screen/Screen';
import type { ScreenProps } from '../../global/routes';
import { spacing } from '../../global/theme';
import { useAccount } from '../../services/account/useAccount';
import { FilteredHistory } from './FilteredHistory';

export function TransactionsScreen({ route }: ScreenProps<'Transactions'>): ReactElement {
  const { t } = useTranslation('transactions');
  const accountQuery = useAccount(route.params?.employmentId);
  const [selectedFilter, setSelectedFilter] = useState<TransactionFilter>('all');

  return (
    <Screen isScrollable={false} contentStyle={styles.content} testID="transactions-screen">
      <ChipGroup label={t('filtersLabel')} isScrollable>
        {TRANSACTION_FILTERS.map((filter) => (
          <Chip
            key={filter}
            label={t(`filters.${filter}`)}
            isSelected={filter === selectedFilter}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </ChipGroup>
      <QueryState query={accountQuery} fallbackStyle={styles.fallback}>
        {(account) => (
          <FilteredHistory
            key={`${account.employmentId}/${selectedFilter}`}
            account={account}
            filter={selectedFilter}
            onClearFilter={() => setSelectedFilter('all')}
          />
        )}
      </QueryState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs, paddingTop: spacing.md },
  fallback: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});

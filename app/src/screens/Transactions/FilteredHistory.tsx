import type { TransactionFilter } from '@poluchka/domain';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState/EmptyState';
import { Notice } from '../../components/Notice/Notice';
import { OfflineNotice } from '../../components/OfflineNotice/OfflineNotice';
import { PreviousEmployerNotice } from '../../components/PreviousEmployerNotice/PreviousEmployerNotice';
import { QueryState } from '../../components/QueryState/QueryState';
import { spacing } from '../../global/theme';
import type { Account } from '../../services/account/useAccount';
import { useConnectivity } from '../../services/network/useConnectivity';
import { useTransactionPages } from '../../services/transactions/useTransactionPages';
import { PagingFooter } from './PagingFooter';
import { TransactionList } from './TransactionList';

interface FilteredHistoryProps {
  account: Account;
  filter: TransactionFilter;
  onClearFilter: () => void;
}

export function FilteredHistory({
  account,
  filter,
  onClearFilter,
}: FilteredHistoryProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { isOffline } = useConnectivity();
  // Below another screen, the list has no height and reports its end after every page.
  const isFocused = useIsFocused();
  const pages = useTransactionPages(account.employmentId, account.employer.time_zone, filter);
  const { firstPageQuery, transactions, reloadPages } = pages;
  const isEmpty = transactions.length === 0 && pages.oldestReadDate === null;
  const canLoadOnScroll =
    isFocused && !isOffline && !pages.isLastPageSparse && pages.nextPageStatus !== 'error';

  const emptyState = (
    <View style={styles.block}>
      <EmptyState
        icon="text-box-search-outline"
        title={t(`empty.${filter}.title`)}
        message={t(`empty.${filter}.message`)}
        action={
          filter === 'all'
            ? undefined
            : { label: t('showAll'), variant: 'outlined', onPress: onClearFilter }
        }
      />
    </View>
  );

  return (
    <QueryState query={firstPageQuery} fallbackStyle={styles.block}>
      {() => (
        <>
          <PreviousEmployerNotice account={account} style={styles.block} />
          <OfflineNotice
            syncedAt={firstPageQuery.dataUpdatedAt}
            onRetry={reloadPages}
            style={styles.block}
          />
          {firstPageQuery.isError && !firstPageQuery.isFetching && !isOffline && (
            <Notice
              tone="warning"
              message={t('refreshFailed')}
              actionIcon="refresh"
              onPress={() => void reloadPages()}
              style={styles.block}
            />
          )}
          <TransactionList
            transactions={transactions}
            today={account.today}
            footer={isEmpty ? emptyState : <PagingFooter pages={pages} isOffline={isOffline} />}
            onEndReached={canLoadOnScroll ? pages.loadNextPage : undefined}
            onRefresh={reloadPages}
          />
        </>
      )}
    </QueryState>
  );
}

const styles = StyleSheet.create({
  block: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});

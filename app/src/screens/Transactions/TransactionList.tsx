import type { CalendarDate, Transaction } from '@poluchka/domain';
import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../../components/Screen/useRefreshControl';
import { TransactionCard } from '../../components/TransactionCard/TransactionCard';
import { spacing } from '../../global/theme';
import { DayHeader } from './DayHeader';

interface TransactionListProps {
  /** Newest first. */
  transactions: Transaction[];
  today: CalendarDate;
  footer: ReactElement;
  onEndReached?: () => void;
  onRefresh: () => Promise<void>;
}

/** A date is the header of the transactions that follow it. */
type ListItem = CalendarDate | Transaction;

// By default, FlashList would keep a new transaction hidden above the first visible row.
const CONTENT_POSITION_OPTIONS = { disabled: true };

function insertDayHeaders(transactions: Transaction[]): ListItem[] {
  return transactions.flatMap((transaction, index) =>
    transaction.date === transactions[index - 1]?.date
      ? [transaction]
      : [transaction.date, transaction],
  );
}

function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? item : item.id;
}

function getItemType(item: ListItem): string {
  return typeof item === 'string' ? 'header' : 'transaction';
}

export function TransactionList({
  transactions,
  today,
  footer,
  onEndReached,
  onRefresh,
}: TransactionListProps): ReactElement {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const items = useMemo(() => insertDayHeaders(transactions), [transactions]);
  const headerIndices = useMemo(
    () => items.flatMap((item, index) => (typeof item === 'string' ? index : [])),
    [items],
  );

  const renderItem = useCallback(
    ({ item, target }: ListRenderItemInfo<ListItem>): ReactElement =>
      typeof item === 'string' ? (
        <DayHeader date={item} today={today} isStickyCopy={target === 'StickyHeader'} />
      ) : (
        <View style={styles.row}>
          <TransactionCard transaction={item} />
        </View>
      ),
    [today],
  );

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      stickyHeaderIndices={headerIndices}
      maintainVisibleContentPosition={CONTENT_POSITION_OPTIONS}
      onEndReached={onEndReached}
      refreshControl={refreshControl}
      ListFooterComponent={footer}
      contentContainerStyle={{ paddingBottom: spacing.xl + insets.bottom }}
      testID="transaction-list"
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button/Button';
import { FieldMessage } from '../../components/FormField/FieldMessage';
import { useFormatters } from '../../global/i18n/useFormatters';
import { spacing } from '../../global/theme';
import type { TransactionPages } from '../../services/transactions/useTransactionPages';

interface PagingFooterProps {
  pages: TransactionPages;
  isOffline: boolean;
}

export function PagingFooter({ pages, isOffline }: PagingFooterProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { formatDate } = useFormatters();
  const { transactions, oldestReadDate, nextPageStatus, loadNextPage } = pages;
  const hasFailed = nextPageStatus === 'error' && oldestReadDate !== null && !isOffline;

  function getHint(): string {
    if (oldestReadDate === null) return t('paging.end');
    if (isOffline) return t('paging.offline');
    const date = formatDate(oldestReadDate, 'long');
    return t(transactions.length > 0 ? 'paging.shownFrom' : 'paging.noneFrom', { date });
  }

  return (
    <View style={styles.footer} testID="paging-footer">
      <FieldMessage
        error={hasFailed ? t('paging.failed') : undefined}
        hint={getHint()}
        align="center"
      />
      {oldestReadDate !== null && (
        <Button
          variant="outlined"
          label={t('paging.loadEarlier')}
          isLoading={nextPageStatus === 'pending'}
          isDisabled={isOffline}
          onPress={loadNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
});

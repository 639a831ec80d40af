import type { MonthTotals } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Card } from '../../components/Card/Card';
import { FittedText } from '../../components/FittedText/FittedText';
import { Grid } from '../../components/Grid/Grid';
import { useFormatters } from '../../global/i18n/useFormatters';
import { spacing } from '../../global/theme';

export function MonthSummary({ totals }: { totals: MonthTotals }): ReactElement {
  const { t } = useTranslation('insights', { keyPrefix: 'calendar' });
  const { t: translateCommon } = useTranslation();
  const { formatMoney } = useFormatters();
  const columns = [
    { key: 'earned', value: formatMoney(totals.net_kopecks) },
    { key: 'workedDays', value: translateCommon('days', { count: totals.worked_day_count }) },
    { key: 'withdrawn', value: formatMoney(totals.withdrawn_kopecks) },
  ] as const;
  return (
    <Card variant="tinted" style={styles.card}>
      <Grid columnCount={3} gap={spacing.xs}>
        {columns.map(({ key, value }) => (
          <View key={key} accessible style={styles.column} testID={`month-summary:${key}`}>
            <FittedText variant="labelStrong" color="primary">
              {value}
            </FittedText>
            <AppText variant="caption" align="center">
              {t(key)}
            </AppText>
          </View>
        ))}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md, paddingHorizontal: spacing.sm },
  column: { alignItems: 'center', gap: 2 },
});

import type { MonthTotals } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DetailRow } from '../../components/DetailRow/DetailRow';
import { Divider } from '../../components/Divider/Divider';
import { LegendDot } from '../../components/LegendDot/LegendDot';
import { SectionCard } from '../../components/SectionCard/SectionCard';
import { colors, radii, spacing, tones } from '../../global/theme';

export function PayoutSplitCard({ totals }: { totals: MonthTotals }): ReactElement {
  const { t } = useTranslation('insights', { keyPrefix: 'analytics' });
  const segments = [
    { key: 'withdrawn', amount: totals.withdrawn_kopecks, color: tones.processing.border },
    { key: 'paidOnPayDates', amount: totals.settlement_paid_kopecks, color: colors.primary },
  ] as const;
  return (
    <SectionCard title={t('payoutsTitle')} subtitle={t('payoutsSubtitle')}>
      <View style={styles.bar}>
        {segments.map(
          ({ key, amount, color }) =>
            amount > 0 && <View key={key} style={{ flexGrow: amount, backgroundColor: color }} />,
        )}
      </View>
      {segments.map(({ key, amount, color }) => (
        <View key={key} style={styles.legendRow} testID={`payouts:${key}`}>
          <LegendDot color={color} />
          <View style={styles.legendText}>
            <DetailRow label={t(key)} value={amount} />
          </View>
        </View>
      ))}
      <Divider />
      <DetailRow label={t('fees')} value={totals.fee_kopecks} />
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: spacing.md,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radii.inset,
    backgroundColor: colors.divider,
  },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendText: { flex: 1 },
});

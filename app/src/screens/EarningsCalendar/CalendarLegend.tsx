import { DAY_MARKS, type CalendarDate } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Grid } from '../../components/Grid/Grid';
import { LegendDot } from '../../components/LegendDot/LegendDot';
import { useFormatters } from '../../global/i18n/useFormatters';
import { spacing } from '../../global/theme';
import { MARK_COLORS } from './markColors';

export function CalendarLegend({
  reportedThrough,
}: {
  reportedThrough: CalendarDate | null;
}): ReactElement {
  const { t } = useTranslation('insights', { keyPrefix: 'calendar' });
  const { formatDate } = useFormatters();
  return (
    <View style={styles.legend}>
      {reportedThrough && (
        <AppText variant="captionStrong" color="primary">
          {t('reportedThrough', { date: formatDate(reportedThrough, 'long') })}
        </AppText>
      )}
      <Grid gap={spacing.xs}>
        {DAY_MARKS.map((mark) => (
          <View key={mark} style={styles.item}>
            <LegendDot color={MARK_COLORS[mark]} />
            <AppText variant="caption">{t(`marks.${mark}`)}</AppText>
          </View>
        ))}
      </Grid>
      <AppText variant="caption" color="textSecondary">
        {t('amountLegend')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { gap: spacing.sm },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

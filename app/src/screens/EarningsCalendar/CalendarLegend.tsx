import { DAY_MARKS } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { Grid } from '../../components/Grid/Grid';
import { LegendDot } from '../../components/LegendDot/LegendDot';
import { spacing } from '../../global/theme';
import { MARK_COLORS } from './markColors';

export function CalendarLegend(): ReactElement {
  const { t } = useTranslation('insights', { keyPrefix: 'calendar' });
  return (
    <View style={styles.legend}>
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
  legend: { gap: spacing.sm, paddingHorizontal: spacing.md },
  item: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

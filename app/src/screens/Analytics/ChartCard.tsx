import { ZERO_KOPECKS, type Kopecks } from '@poluchka/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { FittedText } from '../../components/FittedText/FittedText';
import { IconButton } from '../../components/IconButton/IconButton';
import { Notice } from '../../components/Notice/Notice';
import { SectionCard } from '../../components/SectionCard/SectionCard';
import { useFormatters } from '../../global/i18n/useFormatters';
import { colors, radii, spacing } from '../../global/theme';
import { BarPlot } from './BarPlot';
import { HorizontalAxis } from './HorizontalAxis';

interface ChartPoint {
  /** Unique within the chart. */
  label: string;
  axisLabel: string;
  /** Null where nothing was accrued. */
  amount: Kopecks | null;
}

interface ChartCardProps {
  title: string;
  subtitle: string;
  emptyMessage: string;
  points: ChartPoint[];
  testID: string;
}

/**
 * A bar chart with the value of the selected bar above it. Each bar is a labelled button, which is
 * the text alternative; the arrows are the 44-point targets that narrow bars cannot be.
 */
export function ChartCard({ points, emptyMessage, ...cardProps }: ChartCardProps): ReactElement {
  const { t } = useTranslation('insights', { keyPrefix: 'analytics' });
  const { formatMoney } = useFormatters();
  const [selectedLabel, setSelectedLabel] = useState<string>();
  const latestPoint = points.filter(({ amount }) => amount !== null).at(-1);
  if (!latestPoint) {
    return (
      <SectionCard {...cardProps}>
        <Notice icon="chart-bar" message={emptyMessage} />
      </SectionCard>
    );
  }

  const selectedPoint = points.find(({ label }) => label === selectedLabel) ?? latestPoint;
  const selectedIndex = points.indexOf(selectedPoint);

  function formatValue({ amount }: ChartPoint): string {
    return amount === null ? t('noAccrual') : formatMoney(amount);
  }

  function renderArrow(direction: 'earlier' | 'later'): ReactElement {
    const point = points[selectedIndex + (direction === 'later' ? 1 : -1)];
    return (
      <IconButton
        icon={direction === 'later' ? 'chevron-right' : 'chevron-left'}
        label={t(direction, { chart: cardProps.title })}
        isDisabled={!point}
        onPress={() => setSelectedLabel(point?.label)}
      />
    );
  }

  return (
    <SectionCard {...cardProps}>
      <View style={styles.selection}>
        {renderArrow('earlier')}
        <View accessible aria-live="polite" style={styles.value} testID="chart-selection">
          <FittedText variant="section" color="primary">
            {formatValue(selectedPoint)}
          </FittedText>
          <AppText variant="caption" align="center">
            {selectedPoint.label}
          </AppText>
        </View>
        {renderArrow('later')}
      </View>
      <BarPlot
        amounts={points.map(({ amount }) => amount ?? ZERO_KOPECKS)}
        selectedIndex={selectedIndex}
        horizontalAxis={<HorizontalAxis labels={points.map(({ axisLabel }) => axisLabel)} />}
      >
        <View style={styles.columns}>
          {points.map((point) => (
            <Pressable
              key={point.label}
              role="button"
              aria-label={`${point.label}: ${formatValue(point)}`}
              onPress={() => setSelectedLabel(point.label)}
              style={({ pressed }) => [
                styles.column,
                (pressed || point === selectedPoint) && styles.selectedColumn,
              ]}
            />
          ))}
        </View>
      </BarPlot>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  selection: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.primaryTint,
  },
  value: { flex: 1, alignItems: 'center' },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1, borderRadius: spacing.xs, opacity: 0.08 },
  selectedColumn: { backgroundColor: colors.primary },
});

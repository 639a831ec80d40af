import { formatTruncatedAmount, toKopecks, type Kopecks } from '@poluchka/domain';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { BarChart, Grid, YAxis } from 'react-native-svg-charts';
import { useFormatters } from '../../global/i18n/useFormatters';
import { colors, spacing, typography } from '../../global/theme';

const PLOT_HEIGHT = 160;
const TICK_COUNT = 4;
/** With `TICK_COUNT` ticks from zero, the last tick equals each of these values. */
const AXIS_MAXIMUM_FACTORS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8];
const UNSELECTED_OPACITY = 0.5;
const CONTENT_INSET = { top: spacing.sm, bottom: spacing.sm };
/** An outer spacing of half the inner one centers each bar in an equal-width column. */
const BAR_SPACING = 0.3;
/** Keeps the ticks at whole rubles when every amount is tiny. */
const MIN_AXIS_KOPECKS = 10_000;
const THOUSANDS_AXIS_KOPECKS = 1_000_000;

// react-native-svg-charts forwards unknown props to SVG elements. A false `animate` and a numeric
// origin are invalid attributes in a browser, so both are cleared.
const NO_ANIMATION = null as unknown as boolean;
const AXIS_TEXT = {
  fill: colors.textSecondary,
  fontSize: typography.caption.fontSize,
  fontFamily: Platform.select({ ios: 'System', default: 'sans-serif' }),
  textAnchor: 'end',
  x: '100%',
  originY: undefined,
} as const;

interface BarPlotProps {
  amounts: Kopecks[];
  selectedIndex: number;
  /** Drawn over the bars. */
  children: ReactNode;
  /** Drawn below the bars, at their width. */
  horizontalAxis: ReactNode;
}

/** Rounds up to a tick, so that no bar is higher than the last label of the axis. */
function calculateAxisMaximum(amounts: Kopecks[]): number {
  const maximum = Math.max(MIN_AXIS_KOPECKS, ...amounts);
  const magnitude = 10 ** Math.floor(Math.log10(maximum));
  const factor = AXIS_MAXIMUM_FACTORS.find((candidate) => candidate * magnitude >= maximum) ?? 10;
  return factor * magnitude;
}

/** The only module that uses react-native-svg-charts. */
export function BarPlot({
  amounts,
  selectedIndex,
  children,
  horizontalAxis,
}: BarPlotProps): ReactElement {
  const { language, areAmountsHidden } = useFormatters();
  const minimum = Math.min(0, ...amounts);
  const maximum = calculateAxisMaximum(amounts);
  const unit = maximum - minimum >= THOUSANDS_AXIS_KOPECKS ? 'thousands' : 'rubles';
  const bars = amounts.map((amount, index) => ({
    amount,
    svg: {
      fill: amount < 0 ? colors.danger : colors.primary,
      fillOpacity: index === selectedIndex ? 1 : UNSELECTED_OPACITY,
    },
  }));

  return (
    <View style={styles.row}>
      {!areAmountsHidden && (
        <View aria-hidden>
          <YAxis
            data={[minimum, maximum]}
            numberOfTicks={TICK_COUNT}
            contentInset={CONTENT_INSET}
            formatLabel={(tick: number) =>
              `${formatTruncatedAmount(toKopecks(tick), language, unit)}\u00A0₽`
            }
            svg={AXIS_TEXT}
            style={styles.plot}
          />
        </View>
      )}
      <View style={styles.bars}>
        <View>
          <View aria-hidden>
            <BarChart
              data={bars}
              yAccessor={({ item }) => item.amount}
              yMin={minimum}
              yMax={maximum}
              numberOfTicks={TICK_COUNT}
              contentInset={CONTENT_INSET}
              spacingInner={BAR_SPACING}
              spacingOuter={BAR_SPACING / 2}
              animate={NO_ANIMATION}
              style={styles.plot}
            >
              {/* React 19 ignores the defaultProps of Grid. */}
              <Grid direction="HORIZONTAL" belowChart svg={{ stroke: colors.divider }} />
            </BarChart>
          </View>
          <View style={StyleSheet.absoluteFill}>{children}</View>
        </View>
        {horizontalAxis}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  bars: { flex: 1 },
  plot: { height: PLOT_HEIGHT },
});

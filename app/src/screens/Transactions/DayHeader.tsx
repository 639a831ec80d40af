import { countDaysBetween, getCalendarYear, type CalendarDate } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { useFormatters } from '../../global/i18n/useFormatters';
import { colors, spacing } from '../../global/theme';

interface DayHeaderProps {
  date: CalendarDate;
  today: CalendarDate;
  /** FlashList renders the current header a second time, above the list. */
  isStickyCopy: boolean;
}

const RELATIVE_DAY_NAMES = ['today', 'yesterday'] as const;

export function DayHeader({ date, today, isStickyCopy }: DayHeaderProps): ReactElement {
  const { t } = useTranslation('transactions');
  const { formatDate } = useFormatters();
  const relativeName = RELATIVE_DAY_NAMES[countDaysBetween(date, today)];
  const dateStyle = getCalendarYear(date) === getCalendarYear(today) ? 'weekday' : 'long';
  return (
    <View
      aria-hidden={isStickyCopy}
      style={[styles.header, isStickyCopy && styles.sticky]}
      testID={isStickyCopy ? 'sticky-day-header' : 'day-header'}
    >
      <AppText role="heading" variant="labelStrong" color="primary">
        {relativeName ? `${t(relativeName)}, ${formatDate(date)}` : formatDate(date, dateStyle)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.xl, paddingTop: spacing.md, paddingBottom: spacing.sm },
  sticky: { backgroundColor: colors.background },
});

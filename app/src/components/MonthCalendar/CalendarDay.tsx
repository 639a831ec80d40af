import { toCalendarDate } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';
import { useFormatters } from '../../global/i18n/useFormatters';
import { colors, radii, sizes, spacing } from '../../global/theme';
import { AppText } from '../AppText/AppText';
import { useMonthCalendar } from './monthCalendarContext';

/** A cell is a seventh of the screen wide at any text size. */
const MAX_DAY_FONT_SCALE = 1.5;
const DOT_SIZE = 8;

export function CalendarDay({ date: dateData }: { date?: DateData }): ReactElement | null {
  const { t } = useTranslation('transactions');
  const { formatDate } = useFormatters();
  const { today, minDate, maxDate, selection, onDayPress, dayDetails } = useMonthCalendar();
  if (!dateData) return null;

  const date = toCalendarDate(dateData.dateString);
  const details = dayDetails?.[date];
  const isDisabled = date < (minDate ?? date) || date > (maxDate ?? date);
  const isSelected = selection !== undefined && selection.start <= date && date <= selection.end;
  const isBoundary = date === selection?.start || date === selection?.end;
  const enabledColor = details?.isMuted ? 'textSecondary' : 'primary';
  const unselectedColor = isDisabled ? 'outline' : enabledColor;
  const labelParts = [
    formatDate(date, 'long'),
    date === today && t('today'),
    details?.description,
    isSelected && t('calendar.selected'),
  ];

  return (
    <Pressable
      role="button"
      aria-label={labelParts.filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onDayPress(date)}
      style={({ pressed }) => [
        styles.cell,
        isSelected && styles.selected,
        date === selection?.start && styles.rangeStart,
        date === selection?.end && styles.rangeEnd,
        pressed && styles.pressed,
      ]}
      testID={`calendar-day:${date}`}
    >
      <View
        style={[
          styles.content,
          details && styles.detailedContent,
          date === today && styles.today,
          isBoundary && styles.boundary,
        ]}
      >
        <AppText
          variant={isDisabled || details?.isMuted ? 'label' : 'labelStrong'}
          color={isBoundary ? 'onPrimary' : unselectedColor}
          maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        >
          {dateData.day}
        </AppText>
        {details?.caption ? (
          <AppText
            color={isBoundary ? 'onPrimary' : 'text'}
            allowFontScaling={false}
            style={styles.caption}
          >
            {details.caption}
          </AppText>
        ) : null}
        <View style={styles.dots}>
          {details?.dotColors.map((backgroundColor, index) => (
            <View key={index} style={[styles.dot, { backgroundColor }]} />
          ))}
        </View>
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch' },
  selected: { backgroundColor: colors.primaryTint },
  rangeStart: { borderTopLeftRadius: radii.control, borderBottomLeftRadius: radii.control },
  rangeEnd: { borderTopRightRadius: radii.control, borderBottomRightRadius: radii.control },
  pressed: { opacity: 0.6 },
  content: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.control,
  },
  detailedContent: { minHeight: 52, justifyContent: 'flex-start' },
  today: { borderColor: colors.primary },
  boundary: { backgroundColor: colors.primary },
  caption: { fontSize: 10, lineHeight: 14, fontVariant: ['tabular-nums'] },
  dots: { flexDirection: 'row', gap: 1 },
  // The border keeps a dot visible on a navy cell.
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.surface,
  },
});

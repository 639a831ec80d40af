import { getCalendarMonth, shiftMonth } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../global/i18n/useFormatters';
import { spacing } from '../../global/theme';
import { AppText } from '../AppText/AppText';
import { IconButton } from '../IconButton/IconButton';
import { useMonthCalendar } from './monthCalendarContext';

/** Replaces the default header, whose locale is global and whose arrows have no accessible name. */
export function CalendarHeader(): ReactElement {
  const { t } = useTranslation('transactions');
  const { formatMonth } = useFormatters();
  const { month, onMonthChange, minDate, maxDate } = useMonthCalendar();
  const weekdayNames = t('calendar.weekdays').split(' ');
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t('calendar.previousMonth')}
          isDisabled={minDate !== undefined && month <= getCalendarMonth(minDate)}
          onPress={() => onMonthChange(shiftMonth(month, -1))}
        />
        <AppText
          role="heading"
          aria-live="polite"
          variant="bodyStrong"
          color="primary"
          align="center"
          style={styles.cell}
        >
          {formatMonth(month)}
        </AppText>
        <IconButton
          icon="chevron-right"
          label={t('calendar.nextMonth')}
          isDisabled={maxDate !== undefined && month >= getCalendarMonth(maxDate)}
          onPress={() => onMonthChange(shiftMonth(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {weekdayNames.map((name) => (
          <AppText
            key={name}
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {name}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingBottom: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
});

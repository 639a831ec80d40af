import { getCalendarMonth, type CalendarDate, type DateRange } from '@poluchka/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText/AppText';
import { MonthCalendar } from '../../components/MonthCalendar/MonthCalendar';
import { spacing } from '../../global/theme';

interface RangeCalendarProps {
  today: CalendarDate;
  /** Undefined while the date fields hold no valid range. */
  range?: DateRange;
  onRangeChange: (range: DateRange) => void;
}

/** The first press selects one day, and the second extends the range in either direction. */
export function RangeCalendar({ today, range, onRangeChange }: RangeCalendarProps): ReactElement {
  const { t } = useTranslation('statement');
  const [month, setMonth] = useState(getCalendarMonth(range?.end ?? today));
  const [firstDate, setFirstDate] = useState<CalendarDate | null>(null);
  const isExtending = firstDate !== null && range?.start === firstDate && range.end === firstDate;

  // A preset or a typed date can move the range out of the visible month.
  const [previousRange, setPreviousRange] = useState(range);
  if (range && (range.start !== previousRange?.start || range.end !== previousRange.end)) {
    setPreviousRange(range);
    const endMonth = getCalendarMonth(range.end);
    if (month < getCalendarMonth(range.start) || month > endMonth) setMonth(endMonth);
  }

  function selectDate(date: CalendarDate): void {
    const otherDate = isExtending ? firstDate : date;
    setFirstDate(isExtending ? null : date);
    onRangeChange(
      date < otherDate ? { start: date, end: otherDate } : { start: otherDate, end: date },
    );
  }

  return (
    <View style={styles.container}>
      <AppText aria-live="polite" variant="label" color="textSecondary">
        {t(isExtending ? 'calendarHints.end' : 'calendarHints.start')}
      </AppText>
      <MonthCalendar
        month={month}
        onMonthChange={setMonth}
        today={today}
        maxDate={today}
        selection={range}
        onDayPress={selectDate}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });

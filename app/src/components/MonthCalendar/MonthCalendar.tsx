import { getMonthStart } from '@poluchka/domain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { colors, spacing } from '../../global/theme';
import { Card } from '../Card/Card';
import { CalendarDay } from './CalendarDay';
import { CalendarHeader } from './CalendarHeader';
import { MonthCalendarContext, type MonthCalendarProps } from './monthCalendarContext';

export type { DayDetails } from './monthCalendarContext';

const MONDAY = 1;
const THEME = { calendarBackground: colors.surface, weekVerticalMargin: 1 };

export function MonthCalendar(props: MonthCalendarProps): ReactElement {
  return (
    <MonthCalendarContext value={props}>
      <Card style={styles.card}>
        <Calendar
          initialDate={getMonthStart(props.month)}
          firstDay={MONDAY}
          hideExtraDays
          customHeader={CalendarHeader}
          dayComponent={CalendarDay}
          theme={THEME}
          style={styles.calendar}
        />
      </Card>
    </MonthCalendarContext>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingTop: spacing.xs, paddingBottom: spacing.sm },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});

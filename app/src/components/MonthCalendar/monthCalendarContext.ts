import type { CalendarDate, CalendarMonth, DateRange } from '@poluchka/domain';
import { createContext, use } from 'react';

export interface DayDetails {
  /** A few characters below the day number. */
  caption?: string;
  dotColors: string[];
  /** A muted day has secondary text and can still be pressed. */
  isMuted: boolean;
  /** The text equivalent of `caption` and `dotColors`, appended to the accessible name. */
  description: string;
}

export interface MonthCalendarProps {
  month: CalendarMonth;
  onMonthChange: (month: CalendarMonth) => void;
  /** In the time zone of the employer. */
  today: CalendarDate;
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
  selection?: DateRange;
  onDayPress: (date: CalendarDate) => void;
  dayDetails?: Partial<Record<CalendarDate, DayDetails>>;
}

/** react-native-calendars memoizes its cells and passes no custom props to them. */
export const MonthCalendarContext = createContext<MonthCalendarProps | null>(null);

export function useMonthCalendar(): MonthCalendarProps {
  const props = use(MonthCalendarContext);
  if (!props) throw new Error('useMonthCalendar requires a MonthCalendarContext value');
  return props;
}

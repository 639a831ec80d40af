import {
  addCalendarDays,
  addCalendarMonths,
  getCalendarMonth,
  getMonthEnd,
  getMonthStart,
  shiftMonth,
  type CalendarDate,
} from '../calendar/calendarDate';

/** Both ends are inclusive. */
export interface DateRange {
  start: CalendarDate;
  end: CalendarDate;
}

const MAX_STATEMENT_MONTHS = 12;

export const STATEMENT_PRESETS = [
  'this_month',
  'last_month',
  'last_3_months',
  'last_12_months',
] as const;
type StatementPreset = (typeof STATEMENT_PRESETS)[number];

export type StatementRangeError = 'invalid_date' | 'reversed' | 'too_long' | 'future_date';

function getTrailingMonths(end: CalendarDate, monthCount: number): DateRange {
  return { start: addCalendarDays(addCalendarMonths(end, -monthCount), 1), end };
}

export function getPresetRange(preset: StatementPreset, today: CalendarDate): DateRange {
  switch (preset) {
    case 'this_month':
      return { start: getMonthStart(getCalendarMonth(today)), end: today };
    case 'last_month': {
      const month = shiftMonth(getCalendarMonth(today), -1);
      return { start: getMonthStart(month), end: getMonthEnd(month) };
    }
    case 'last_3_months':
      return getTrailingMonths(today, 3);
    case 'last_12_months':
      return getTrailingMonths(today, MAX_STATEMENT_MONTHS);
  }
}

export function findStatementRangeError(
  { start, end }: DateRange,
  today: CalendarDate,
): StatementRangeError | null {
  if (start > end) return 'reversed';
  if (start < getTrailingMonths(end, MAX_STATEMENT_MONTHS).start) return 'too_long';
  return end > today ? 'future_date' : null;
}

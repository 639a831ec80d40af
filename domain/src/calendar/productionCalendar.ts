import { addCalendarDays, getCalendarYear, isWeekendDate, type CalendarDate } from './calendarDate';

/** Space-separated `MM-DD` days that differ from a Monday-to-Friday week. */
interface YearExceptions {
  daysOff: string;
  workingWeekendDays: string;
}

// The federal production calendar for a five-day week. Source: github.com/xmlcalendar/data at
// commit 83d03f2; government decrees No. 1466 of 2025-09-24 and No. 1187 of 2026-09-17.
const EXCEPTIONS_BY_YEAR: Record<number, YearExceptions> = {
  2025: {
    daysOff:
      '01-01 01-02 01-03 01-06 01-07 01-08 05-01 05-02 05-08 05-09 06-12 06-13 11-03 11-04 12-31',
    workingWeekendDays: '11-01',
  },
  2026: {
    daysOff: '01-01 01-02 01-05 01-06 01-07 01-08 01-09 02-23 03-09 05-01 05-11 06-12 11-04 12-31',
    workingWeekendDays: '',
  },
  2027: {
    daysOff:
      '01-01 01-04 01-05 01-06 01-07 01-08 02-22 02-23 03-08 05-03 05-10 06-14 11-04 11-05 12-31',
    workingWeekendDays: '02-20',
  },
};

// Labour Code, article 112. Applies to years outside the table.
const STATUTORY_EXCEPTIONS: YearExceptions = {
  daysOff: '01-01 01-02 01-03 01-04 01-05 01-06 01-07 01-08 02-23 03-08 05-01 05-09 06-12 11-04',
  workingWeekendDays: '',
};

export function isWorkingDay(date: CalendarDate): boolean {
  const exceptions = EXCEPTIONS_BY_YEAR[getCalendarYear(date)] ?? STATUTORY_EXCEPTIONS;
  const monthAndDay = date.slice(5);
  return isWeekendDate(date)
    ? exceptions.workingWeekendDays.includes(monthAndDay)
    : !exceptions.daysOff.includes(monthAndDay);
}

export function getWorkingDayOnOrBefore(date: CalendarDate): CalendarDate {
  return isWorkingDay(date) ? date : getWorkingDayOnOrBefore(addCalendarDays(date, -1));
}

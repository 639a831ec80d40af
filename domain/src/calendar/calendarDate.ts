import { utc } from '@date-fns/utc';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isWeekend } from 'date-fns/isWeekend';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import * as z from 'zod';

export const calendarDateSchema = z.iso.date().brand<'CalendarDate'>();

/** A `YYYY-MM-DD` day with no time zone. String comparison gives chronological order. */
export type CalendarDate = z.infer<typeof calendarDateSchema>;

export const calendarMonthSchema = z
  .string()
  .regex(/^\d{4}-(0[1-9]|1[0-2])$/)
  .brand<'CalendarMonth'>();

/** A `YYYY-MM` month. */
export type CalendarMonth = z.infer<typeof calendarMonthSchema>;

// Arithmetic runs in UTC, so that the time zone of the host never changes a result.
const IN_UTC = { in: utc };

export function toCalendarDate(text: string): CalendarDate {
  return calendarDateSchema.parse(text);
}

export function getUtcDate(instant: Date): CalendarDate {
  return instant.toISOString().slice(0, 10) as CalendarDate;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getUtcDate(addDays(date, dayCount, IN_UTC));
}

/** A day past the end of the target month becomes its last day. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return getUtcDate(addMonths(date, monthCount, IN_UTC));
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(end, start, IN_UTC);
}

/** Lists `start` through `end` inclusive; the list is empty when `end` precedes `start`. */
export function listDates(start: CalendarDate, end: CalendarDate): CalendarDate[] {
  const length = Math.max(0, countDaysBetween(start, end) + 1);
  return Array.from({ length }, (_, index) => addCalendarDays(start, index));
}

export function isWeekendDate(date: CalendarDate): boolean {
  return isWeekend(date, IN_UTC);
}

export function getDayOfMonth(date: CalendarDate): number {
  return Number(date.slice(8));
}

export function getCalendarYear(date: CalendarDate | CalendarMonth): number {
  return Number(date.slice(0, 4));
}

export function getCalendarMonth(date: CalendarDate): CalendarMonth {
  return date.slice(0, 7) as CalendarMonth;
}

export function getMonthStart(month: CalendarMonth): CalendarDate {
  return `${month}-01` as CalendarDate;
}

export function getMonthEnd(month: CalendarMonth): CalendarDate {
  return getUtcDate(lastDayOfMonth(getMonthStart(month), IN_UTC));
}

/** A `dayOfMonth` past the end of the month means its last day. */
export function getDateInMonth(month: CalendarMonth, dayOfMonth: number): CalendarDate {
  const date = `${month}-${String(dayOfMonth).padStart(2, '0')}` as CalendarDate;
  const monthEnd = getMonthEnd(month);
  return date < monthEnd ? date : monthEnd;
}

export function shiftMonth(month: CalendarMonth, monthCount: number): CalendarMonth {
  return getCalendarMonth(addCalendarMonths(getMonthStart(month), monthCount));
}

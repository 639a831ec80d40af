import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { isWeekend } from 'date-fns/isWeekend';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';
import { parseISO } from 'date-fns/parseISO';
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

export function toCalendarDate(text: string): CalendarDate {
  return calendarDateSchema.parse(text);
}

/** The inverse of `parseISO`. Both use the time zone of the host, which thus changes no result. */
export function getHostDate(instant: Date): CalendarDate {
  return formatISO(instant, { representation: 'date' }) as CalendarDate;
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return getHostDate(addDays(parseISO(date), dayCount));
}

/** A day past the end of the target month becomes its last day. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return getHostDate(addMonths(parseISO(date), monthCount));
}

export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}

/** Lists `start` through `end` inclusive; the list is empty when `end` precedes `start`. */
export function listDates(start: CalendarDate, end: CalendarDate): CalendarDate[] {
  const length = Math.max(0, countDaysBetween(start, end) + 1);
  return Array.from({ length }, (_, index) => addCalendarDays(start, index));
}

export function isWeekendDate(date: CalendarDate): boolean {
  return isWeekend(parseISO(date));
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
  return getHostDate(lastDayOfMonth(parseISO(month)));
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

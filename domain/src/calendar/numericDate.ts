import { calendarDateSchema, type CalendarDate } from './calendarDate';

/** Returns `DD.MM.YYYY`, the form used in Russian documents. */
export function formatNumericDate(date: CalendarDate): string {
  return date.split('-').reverse().join('.');
}

/** Parses `DD.MM.YYYY`. Returns null for other text, or a day that does not exist. */
export function parseNumericDate(text: string): CalendarDate | null {
  const isoText = /^\d{2}\.\d{2}\.\d{4}$/.test(text) ? text.split('.').reverse().join('-') : '';
  return calendarDateSchema.safeParse(isoText).data ?? null;
}

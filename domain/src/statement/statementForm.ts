import * as z from 'zod';
import { calendarDateSchema, type CalendarDate } from '../calendar/calendarDate';
import {
  findStatementRangeError,
  type DateRange,
  type StatementRangeError,
} from './statementRange';

export type StatementFormValues = Record<keyof DateRange, string>;

/** Returns `DD.MM.YYYY`, the form used in Russian documents. */
export function formatNumericDate(date: CalendarDate): string {
  return date.split('-').reverse().join('.');
}

/** Parses `DD.MM.YYYY`. Returns null for other text, or a day that does not exist. */
export function parseNumericDate(text: string): CalendarDate | null {
  const isoText = /^\d{2}\.\d{2}\.\d{4}$/.test(text) ? text.split('.').reverse().join('-') : '';
  return calendarDateSchema.safeParse(isoText).data ?? null;
}

const dateFieldSchema = z.string().transform((text, context) => {
  const date = parseNumericDate(text);
  if (date) return date;
  context.addIssue({ code: 'custom', message: 'invalid_date' satisfies StatementRangeError });
  return z.NEVER;
});

/** The `message` of each issue is a `StatementRangeError`. */
export function createStatementFormSchema(
  today: CalendarDate,
): z.ZodType<DateRange, StatementFormValues> {
  return z
    .object({ start: dateFieldSchema, end: dateFieldSchema })
    .superRefine((range, context) => {
      const message = findStatementRangeError(range, today);
      if (message) context.addIssue({ code: 'custom', message, path: ['end'] });
    });
}

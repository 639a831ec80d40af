import * as z from 'zod';
import type { CalendarDate } from '../calendar/calendarDate';
import { parseNumericDate } from '../calendar/numericDate';
import {
  findStatementRangeError,
  type DateRange,
  type StatementRangeError,
} from './statementRange';

export type StatementFormValues = Record<keyof DateRange, string>;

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

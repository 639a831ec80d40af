import { calendarDateSchema, parseNumericDate } from '@poluchka/domain';
import * as z from 'zod';

/** Parses `DD.MM.YYYY`, where the day and the month can lack the leading zero. */
export const birthDateTextSchema = z
  .string()
  .regex(/\.(19|20)\d{2}$/)
  .transform((text): string | null => parseNumericDate(text.replace(/\b\d\b/g, '0$&')))
  .pipe(calendarDateSchema);

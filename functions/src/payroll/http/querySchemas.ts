import {
  addDuration,
  calendarDateSchema,
  MINUTE_MS,
  personnelNumberSchema,
} from '@poluchka/domain';
import * as z from 'zod';
import { FeedError } from '../FeedError';
import { quoteValue } from '../rows/cellSchemas';

export const REGISTER_PATH = '/withholding-register';
const MAX_CLOCK_SKEW_MINUTES = 5;

// The objects are strict: a misspelled `dry_run` or `personnel_no` must not be ignored.
// A description completes the sentence "… must be".
export const importQuerySchema = z.strictObject({
  exported_at: z.iso
    .datetime({ offset: true })
    .or(z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }))
    .describe(
      'the time of the export in ISO 8601 with an offset, such as 2026-12-23T18:00:00+03:00',
    ),
  dry_run: z
    .stringbool({ truthy: ['true', '1', ''], falsy: ['false', '0'] })
    .optional()
    .describe('true to get the report without writing anything, or false'),
});

export const registerQuerySchema = z.strictObject({
  period_end: calendarDateSchema.describe('the last day that the salary pays for, as YYYY-MM-DD'),
  personnel_no: personnelNumberSchema
    .optional()
    .describe('the personnel number of the only employee to include'),
});

export function parseQuery<Schema extends z.ZodObject<Record<string, z.ZodType>>>(
  schema: Schema,
  query: Record<string, unknown>,
): z.infer<Schema> {
  const result = schema.safeParse(query);
  if (result.success) return result.data;
  const messages = result.error.issues.map((issue) => {
    if (issue.code === 'unrecognized_keys') {
      const expectedNames = Object.keys(schema.shape).join(' or ');
      return `Query parameter ${quoteValue(issue.keys.join(', '))} is not ${expectedNames}`;
    }
    const name = String(issue.path[0]);
    const value = query[name];
    const subject =
      value === undefined ? `${name} is required and` : `${name}=${quoteValue(String(value))}`;
    return `${subject} must be ${schema.shape[name]?.description}`;
  });
  throw new FeedError('invalid_parameter', messages.join('; '));
}

export function parseImportQuery(
  query: Record<string, unknown>,
  now: Date,
): { exportedAt: Date; isDryRun: boolean } {
  // The plus sign of an offset that is not percent-encoded arrives as a space.
  const timestamp =
    typeof query.exported_at === 'string'
      ? query.exported_at.replace(/ (?=\d\d:\d\d$)/, '+')
      : query.exported_at;
  const { exported_at, dry_run = false } = parseQuery(importQuerySchema, {
    ...query,
    exported_at: timestamp,
  });
  const exportedAt = new Date(exported_at);
  if (exportedAt > addDuration(now, MAX_CLOCK_SKEW_MINUTES * MINUTE_MS)) {
    throw new FeedError(
      'invalid_parameter',
      `exported_at=${exported_at} is more than ${MAX_CLOCK_SKEW_MINUTES} minutes after the server time, ${now.toISOString()}`,
    );
  }
  // This includes the empty date of 1C, which Firestore cannot store with a positive offset.
  if (exportedAt.getTime() < 0) {
    throw new FeedError('invalid_parameter', `exported_at=${exported_at} is before 1970`);
  }
  return { exportedAt, isDryRun: dry_run };
}

import {
  innSchema,
  kopecksSchema,
  payDaysSchema,
  percentSchema,
  splitEmployerName,
  timeZoneSchema,
} from '@poluchka/domain';
import * as z from 'zod';

/** The actor of a change that no operator made. */
export const SYSTEM_ACTOR = 'system';

export const DEFAULT_LIMIT_PCT = 50;
export const DEFAULT_TIME_ZONE = 'Europe/Moscow';

export const employerNameSchema = z
  .string()
  .trim()
  .max(300)
  .refine((name) => splitEmployerName(name).length > 0, 'Expected a word besides the legal form');

export const employerFieldsSchema = z.object({
  name: employerNameSchema,
  pay_days: payDaysSchema,
  fee_fixed_kopecks: kopecksSchema.check(z.nonnegative()),
  min_withdraw_kopecks: kopecksSchema.check(z.nonnegative()),
  withdraw_limit_pct: percentSchema,
  time_zone: timeZoneSchema,
  connected: z.boolean(),
  payouts_paused: z.boolean(),
  require_roster_phone: z.boolean(),
});

export const newEmployerSchema = employerFieldsSchema.extend({
  inn: innSchema,
  withdraw_limit_pct: percentSchema.default(DEFAULT_LIMIT_PCT),
  time_zone: timeZoneSchema.default(DEFAULT_TIME_ZONE),
  connected: z.boolean().default(true),
  payouts_paused: z.boolean().default(false),
  require_roster_phone: z.boolean().default(true),
});
export type NewEmployer = z.input<typeof newEmployerSchema>;

export type EmployerChanges = Partial<z.input<typeof employerFieldsSchema>>;

import * as z from 'zod';
import { calendarDateSchema } from '../calendar/calendarDate';
import { payDaysSchema } from '../calendar/payCalendar';
import { timeZoneSchema } from '../calendar/timeZones';
import { kopecksSchema } from '../money/kopecks';
import { idSchema, instantSchema, percentSchema } from './fields';

/** `employers/{id}` */
export const employerSchema = z.object({
  inn: z.string(),
  name: z.string(),
  name_tokens: z.array(z.string()),
  connected: z.boolean(),
  payouts_paused: z.boolean(),
  withdraw_limit_pct: percentSchema,
  fee_fixed_kopecks: kopecksSchema,
  min_withdraw_kopecks: kopecksSchema,
  pay_days: payDaysSchema,
  time_zone: timeZoneSchema,
});
export type Employer = z.infer<typeof employerSchema>;

/** `employerSettings/{employer_id}` */
export const employerSettingsSchema = z.object({
  require_roster_phone: z.boolean(),
  /** Oldest first. A settlement is keyed by the pay days that were in effect on its pay date. */
  previous_pay_days: z
    .array(z.object({ pay_days: payDaysSchema, replaced_on: calendarDateSchema }))
    .default([]),
});
export type EmployerSettings = z.infer<typeof employerSettingsSchema>;

/** `employerApiKeys/{SHA-256 of the key}` */
export const employerApiKeySchema = z.object({ employer_id: idSchema, created_at: instantSchema });

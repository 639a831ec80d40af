import * as z from 'zod';
import { calendarDateSchema } from '../calendar/calendarDate';
import { idSchema, instantSchema } from './fields';

/** `users/{uid}`. Deletion sets the personal fields to null. */
export const userSchema = z.object({
  status: z.enum(['active', 'deleted']),
  phone: z.string().nullable(),
  full_name: z.string().nullable(),
  birth_date: calendarDateSchema.nullable(),
  employment_id: idSchema.nullable(),
  /** Ended employments that a later match replaced. Their history stays readable. */
  previous_employment_ids: z.array(idSchema),
  consent_version: z.string(),
  consent_accepted_at: instantSchema,
  last_sign_in_at: instantSchema,
  created_at: instantSchema,
});
export type User = z.infer<typeof userSchema>;

/** `payoutCards/{id}` */
export const payoutCardSchema = z.object({
  user_id: idSchema,
  last4: z.string().length(4),
  processor_token: z.string(),
  is_default: z.boolean(),
  created_at: instantSchema,
});
export type PayoutCard = z.infer<typeof payoutCardSchema>;

/** `interestRequests/{uid}_{inn}` */
export const interestRequestSchema = z.object({
  user_id: idSchema,
  employer_inn: z.string(),
  created_at: instantSchema,
});

export function getInterestRequestId(userId: string, inn: string): string {
  return `${userId}_${inn}`;
}

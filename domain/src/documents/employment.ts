import * as z from 'zod';
import { personalLimitSchema, NO_PERSONAL_LIMIT } from '../accounts/personalLimit';
import { calendarDateSchema, type CalendarDate } from '../calendar/calendarDate';
import { createLedgerState, ledgerStateSchema } from '../ledger/ledgerState';
import { monthlyTotalsSchema } from '../ledger/monthlyTotals';
import { kopecksSchema } from '../money/kopecks';
import { idSchema, instantSchema } from './fields';

const rosterStatusSchema = z.enum(['active', 'suspended', 'ended']);
export type RosterStatus = z.infer<typeof rosterStatusSchema>;

/** `rosterEntries/{employment_id}`: the data that a match is checked against. */
export const rosterEntrySchema = z.object({
  employer_id: idSchema,
  personnel_no: z.string(),
  full_name: z.string(),
  birth_date: calendarDateSchema,
  phone: z.string().nullable(),
  status: rosterStatusSchema,
  exported_at: instantSchema,
});
export type RosterEntry = z.infer<typeof rosterEntrySchema>;

/** `employments/{id}` */
export const employmentSchema = ledgerStateSchema.extend({
  user_id: idSchema.nullable(),
  employer_id: idSchema,
  personnel_no: z.string(),
  full_name: z.string(),
  status: z.enum(['pending_match', ...rosterStatusSchema.options]),
  /** The day of the first roster import. */
  enrolled_on: calendarDateSchema,
  initial_period_start: calendarDateSchema,
  /** The latest `work_date` of any accrual. */
  reported_through: calendarDateSchema.nullable(),
  monthly_totals: monthlyTotalsSchema,
  next_withdrawal_sequence: z.int(),
  /** The amount of the latest paid withdrawal. */
  last_withdrawal_kopecks: kopecksSchema.nullable(),
  // The next two fields are not on the user, so that registering again does not reset them.
  personal_limit: personalLimitSchema,
  card_cutoffs: z.array(instantSchema),
});
export type Employment = z.infer<typeof employmentSchema>;
export type EmploymentStatus = Employment['status'];

export function getEmploymentStatus(
  rosterStatus: RosterStatus,
  userId: string | null,
): EmploymentStatus {
  return rosterStatus === 'active' && userId === null ? 'pending_match' : rosterStatus;
}

/** Links the employment to `userId`, or unlinks it when `userId` is null. Balances do not change. */
export function setEmploymentUser(employment: Employment, userId: string | null): Employment {
  const rosterStatus = employment.status === 'pending_match' ? 'active' : employment.status;
  return { ...employment, user_id: userId, status: getEmploymentStatus(rosterStatus, userId) };
}

/** `periodStart` is `getFirstUnpaidPeriod(today, pay_days).start`, the same for a whole roster. */
export function createEmployment(
  entry: Pick<RosterEntry, 'employer_id' | 'personnel_no' | 'full_name' | 'status'>,
  today: CalendarDate,
  periodStart: CalendarDate,
): Employment {
  return {
    ...createLedgerState(periodStart),
    user_id: null,
    employer_id: entry.employer_id,
    personnel_no: entry.personnel_no,
    full_name: entry.full_name,
    status: getEmploymentStatus(entry.status, null),
    enrolled_on: today,
    initial_period_start: periodStart,
    reported_through: null,
    monthly_totals: {},
    next_withdrawal_sequence: 1,
    last_withdrawal_kopecks: null,
    personal_limit: NO_PERSONAL_LIMIT,
    card_cutoffs: [],
  };
}

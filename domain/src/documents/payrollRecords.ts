import * as z from 'zod';
import { calendarDateSchema } from '../calendar/calendarDate';
import { assignedDebtsSchema } from '../ledger/ledgerState';
import { kopecksSchema } from '../money/kopecks';
import { idSchema, instantSchema } from './fields';

/** `accruals/{id}`, one per employment and work date. */
export const accrualSchema = z.object({
  employment_id: idSchema,
  work_date: calendarDateSchema,
  gross_kopecks: kopecksSchema,
  tax_kopecks: kopecksSchema,
  pension_kopecks: kopecksSchema,
  net_kopecks: kopecksSchema,
  /** The net before the latest correction that changed it. */
  previous_net_kopecks: kopecksSchema.nullable(),
  exported_at: instantSchema,
  imported_at: instantSchema,
});
export type Accrual = z.infer<typeof accrualSchema>;

/** `settlements/{id}` */
export const settlementSchema = z.object({
  employment_id: idSchema,
  pay_date: calendarDateSchema,
  period_start: calendarDateSchema,
  period_end: calendarDateSchema,
  gross_kopecks: kopecksSchema,
  withheld_advances_kopecks: kopecksSchema,
  paid_kopecks: kopecksSchema,
  credited_kopecks: kopecksSchema,
  /** The debt at the first import, which bounds the credit of a correction. */
  credit_limit_kopecks: kopecksSchema,
  refund_due_kopecks: kopecksSchema,
  /** The refund that a register had already reported when this version was imported. */
  reported_refund_kopecks: kopecksSchema,
  /** The `period_start` of the employment after this import. */
  open_period_start: calendarDateSchema,
  /** The state after this import, for the audit. */
  assigned_debts: assignedDebtsSchema,
  exported_at: instantSchema,
  imported_at: instantSchema,
});
export type Settlement = z.infer<typeof settlementSchema>;

/** `periodClosures/{id}`, one per employment and `period_end`. It never changes. */
export const periodClosureSchema = z.object({
  employer_id: idSchema,
  employment_id: idSchema,
  period_start: calendarDateSchema,
  period_end: calendarDateSchema,
  pay_date: calendarDateSchema,
  is_final: z.boolean(),
  requested_withholding_kopecks: kopecksSchema,
  carry_over_kopecks: kopecksSchema,
  in_flight_kopecks: kopecksSchema,
  refund_due_kopecks: kopecksSchema,
  /** The state after this close, for the audit. */
  assigned_debts: assignedDebtsSchema,
  closed_at: instantSchema,
});
export type PeriodClosure = z.infer<typeof periodClosureSchema>;

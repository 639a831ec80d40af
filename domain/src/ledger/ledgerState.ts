import * as z from 'zod';
import { calendarDateSchema, type CalendarDate } from '../calendar/calendarDate';
import { getHalfMonthEnd } from '../calendar/payCalendar';
import { idSchema } from '../documents/fields';
import { kopecksSchema, ZERO_KOPECKS } from '../money/kopecks';

/** Closed days whose settlement is not imported yet. */
const pendingSettlementSchema = z.object({
  period_start: calendarDateSchema,
  period_end: calendarDateSchema,
  pay_date: calendarDateSchema,
  net_kopecks: kopecksSchema,
  requested_withholding_kopecks: kopecksSchema,
  assigned_debt_kopecks: kopecksSchema,
  refund_due_kopecks: kopecksSchema,
});
export type PendingSettlement = z.infer<typeof pendingSettlementSchema>;

const reservationSchema = z.object({
  withdrawal_id: idSchema,
  amount_kopecks: kopecksSchema,
  fee_kopecks: kopecksSchema,
});
export type Reservation = z.infer<typeof reservationSchema>;

/** The assigned debt of each pending settlement, by `period_end`. */
export const assignedDebtsSchema = z.record(calendarDateSchema, kopecksSchema);
type AssignedDebts = z.infer<typeof assignedDebtsSchema>;

/** The ledger fields of an employment. */
export const ledgerStateSchema = z.object({
  period_start: calendarDateSchema,
  /** The end of the half-month that contains `period_start`. It never filters accruals. */
  period_end: calendarDateSchema,
  open_days: z.record(
    calendarDateSchema,
    z.object({ net_kopecks: kopecksSchema, is_worked: z.boolean() }),
  ),
  /** Oldest first. */
  pending_settlements: z.array(pendingSettlementSchema),
  /** Paid withdrawals with their fees, minus the credits of settlements. */
  debt_kopecks: kopecksSchema,
  withdrawal_in_flight: reservationSchema.nullable(),
  /** Excess withholding that the next close reports to the employer. */
  refund_due_kopecks: kopecksSchema,
  has_final_closure: z.boolean(),
});
export type LedgerState = z.infer<typeof ledgerStateSchema>;

export function createLedgerState(periodStart: CalendarDate): LedgerState {
  return {
    period_start: periodStart,
    period_end: getHalfMonthEnd(periodStart),
    open_days: {},
    pending_settlements: [],
    debt_kopecks: ZERO_KOPECKS,
    withdrawal_in_flight: null,
    refund_due_kopecks: ZERO_KOPECKS,
    has_final_closure: false,
  };
}

export function getAssignedDebts(pendingSettlements: PendingSettlement[]): AssignedDebts {
  return Object.fromEntries(
    pendingSettlements.map((pending) => [pending.period_end, pending.assigned_debt_kopecks]),
  );
}

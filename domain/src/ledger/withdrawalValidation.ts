import { getCardHoldEnd } from '../accounts/cardHold';
import { countDaysBetween, type CalendarDate } from '../calendar/calendarDate';
import type { Employer } from '../documents/employer';
import type { PayoutCard } from '../documents/user';
import type { Withdrawal } from '../documents/withdrawal';
import type { WithdrawalRefusal } from '../errorCodes';
import { clampKopecks, subtractKopecks, toKopecks, type Kopecks } from '../money/kopecks';
import type { AccountSummary } from './accountSummary';
import { calculateWithdrawalTotal } from './balance';
import type { LedgerState, PendingSettlement } from './ledgerState';

const SETTLEMENT_OVERDUE_DAYS = 15;

export function findOverdueSettlement(
  state: LedgerState,
  today: CalendarDate,
): PendingSettlement | undefined {
  return state.pending_settlements.find(
    (pending) =>
      pending.assigned_debt_kopecks > 0 &&
      countDaysBetween(pending.pay_date, today) >= SETTLEMENT_OVERDUE_DAYS,
  );
}

/** Returns the refusal that applies to any amount and card, or null. */
export function findAccountRefusal({
  employment,
  employer,
  today,
}: AccountSummary): WithdrawalRefusal | null {
  if (employment.status !== 'active' || !employer.connected) return 'employment_inactive';
  if (employer.payouts_paused) return 'payouts_paused';
  if (findOverdueSettlement(employment, today)) return 'settlement_overdue';
  if (employment.withdrawal_in_flight) return 'withdrawal_in_flight';
  return null;
}

function findCardRefusal(
  { employment, now }: AccountSummary,
  card: Pick<PayoutCard, 'created_at'> | null,
): WithdrawalRefusal | null {
  if (!card) return 'card_missing';
  return getCardHoldEnd(employment.card_cutoffs, card.created_at, now) ? 'card_on_hold' : null;
}

export function getMinimumAmount(employer: Employer): Kopecks {
  return toKopecks(Math.max(1, employer.min_withdraw_kopecks));
}

export function findAmountRefusal(
  { employer, balance }: AccountSummary,
  request: Pick<Withdrawal, 'amount_kopecks' | 'fee_kopecks'>,
): WithdrawalRefusal | null {
  // The employee is never charged a fee other than the one shown at confirmation.
  if (request.fee_kopecks !== employer.fee_fixed_kopecks) return 'fee_changed';
  if (request.amount_kopecks < getMinimumAmount(employer)) return 'below_minimum';
  if (calculateWithdrawalTotal(request) > balance.availableKopecks) return 'exceeds_available';
  return null;
}

export function findWithdrawalRefusal(
  summary: AccountSummary,
  request: Pick<Withdrawal, 'amount_kopecks' | 'fee_kopecks'>,
  card: Pick<PayoutCard, 'created_at'> | null,
): WithdrawalRefusal | null {
  return (
    findAccountRefusal(summary) ??
    findCardRefusal(summary, card) ??
    findAmountRefusal(summary, request)
  );
}

/** Returns the largest amount that leaves enough for the fee. It can be below the minimum. */
export function calculateMaximumAmount({ employer, balance }: AccountSummary): Kopecks {
  return clampKopecks(subtractKopecks(balance.availableKopecks, employer.fee_fixed_kopecks));
}

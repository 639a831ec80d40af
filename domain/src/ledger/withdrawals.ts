import type { CalendarDate } from '../calendar/calendarDate';
import type { Employment } from '../documents/employment';
import { addKopecks } from '../money/kopecks';
import { calculateWithdrawalTotal } from './balance';
import type { Reservation } from './ledgerState';
import { updateMonthlyTotals } from './monthlyTotals';

/** Every exit of a withdrawal from `requested` advances the sequence, which frees the next id. */
export function advanceWithdrawalSequence(employment: Employment): Employment {
  return { ...employment, next_withdrawal_sequence: employment.next_withdrawal_sequence + 1 };
}

export function reserveWithdrawal(employment: Employment, reservation: Reservation): Employment {
  if (employment.withdrawal_in_flight) {
    throw new Error(
      `Cannot reserve withdrawal_id=${reservation.withdrawal_id}: withdrawal_id=${employment.withdrawal_in_flight.withdrawal_id} is in flight`,
    );
  }
  return { ...employment, withdrawal_in_flight: reservation };
}

function getReservation(employment: Employment, withdrawalId: string): Reservation {
  const reservation = employment.withdrawal_in_flight;
  if (reservation?.withdrawal_id !== withdrawalId) {
    throw new Error(`withdrawal_id=${withdrawalId} has no reservation`);
  }
  return reservation;
}

/** Returns the reserved amount of a failed withdrawal to the available amount. */
export function releaseWithdrawal(employment: Employment, withdrawalId: string): Employment {
  getReservation(employment, withdrawalId);
  return { ...employment, withdrawal_in_flight: null };
}

/** Adds a paid withdrawal to the debt. `requestDate` is the local date of its `created_at`. */
export function addPaidWithdrawal(
  employment: Employment,
  withdrawal: Pick<Reservation, 'amount_kopecks' | 'fee_kopecks'>,
  requestDate: CalendarDate,
): Employment {
  return {
    ...employment,
    debt_kopecks: addKopecks(employment.debt_kopecks, calculateWithdrawalTotal(withdrawal)),
    last_withdrawal_kopecks: withdrawal.amount_kopecks,
    monthly_totals: updateMonthlyTotals(employment.monthly_totals, requestDate, {
      withdrawn_kopecks: withdrawal.amount_kopecks,
      fee_kopecks: withdrawal.fee_kopecks,
    }),
  };
}

/** Converts the reservation of a paid withdrawal to debt. */
export function completeWithdrawal(
  employment: Employment,
  withdrawalId: string,
  requestDate: CalendarDate,
): Employment {
  const reservation = getReservation(employment, withdrawalId);
  return addPaidWithdrawal({ ...employment, withdrawal_in_flight: null }, reservation, requestDate);
}

import * as z from 'zod';
import {
  addCalendarDays,
  getCalendarMonth,
  getDateInMonth,
  getDayOfMonth,
  getMonthEnd,
  shiftMonth,
  type CalendarDate,
} from './calendarDate';
import { getWorkingDayOnOrBefore } from './productionCalendar';

const FIRST_HALF_LAST_DAY = 15;
/** The longest interval from the end of a half-month to its pay date. */
const MAX_ARREARS_DAYS = 16;

/** One pay day in each half of the month, in ascending order. */
export const payDaysSchema = z.tuple([
  z.int().min(1).max(FIRST_HALF_LAST_DAY),
  z
    .int()
    .min(FIRST_HALF_LAST_DAY + 1)
    .max(31),
]);
export type PayDays = z.infer<typeof payDaysSchema>;

/** A half-month and the date that pays for it (Labour Code, article 136). */
export interface PayPeriod {
  start: CalendarDate;
  end: CalendarDate;
  /** The contractual date, which can be a day off. */
  nominalPayDate: CalendarDate;
  /** The working day on or before `nominalPayDate`. It can precede `end`. */
  payDate: CalendarDate;
}

function isInFirstHalf(date: CalendarDate): boolean {
  return getDayOfMonth(date) <= FIRST_HALF_LAST_DAY;
}

export function getHalfMonthEnd(date: CalendarDate): CalendarDate {
  const month = getCalendarMonth(date);
  return isInFirstHalf(date) ? getDateInMonth(month, FIRST_HALF_LAST_DAY) : getMonthEnd(month);
}

/** Returns the half-month that contains `workDate`. */
export function getPayPeriod(workDate: CalendarDate, payDays: PayDays): PayPeriod {
  const month = getCalendarMonth(workDate);
  const nominalPayDate = isInFirstHalf(workDate)
    ? getDateInMonth(month, payDays[1])
    : getDateInMonth(shiftMonth(month, 1), payDays[0]);
  return {
    start: getDateInMonth(month, isInFirstHalf(workDate) ? 1 : FIRST_HALF_LAST_DAY + 1),
    end: getHalfMonthEnd(workDate),
    nominalPayDate,
    payDate: getWorkingDayOnOrBefore(nominalPayDate),
  };
}

export function getFollowingPayPeriod(period: PayPeriod, payDays: PayDays): PayPeriod {
  return getPayPeriod(addCalendarDays(period.end, 1), payDays);
}

/** Returns the earliest half-month whose pay date is after `today`. Earlier days are due to close. */
export function getFirstUnpaidPeriod(today: CalendarDate, payDays: PayDays): PayPeriod {
  let period = getPayPeriod(addCalendarDays(today, -MAX_ARREARS_DAYS), payDays);
  while (period.payDate <= today) period = getFollowingPayPeriod(period, payDays);
  return period;
}

/** Returns the first scheduled pay date on or after `today`. */
export function getNextPayDate(today: CalendarDate, payDays: PayDays): CalendarDate {
  return getFirstUnpaidPeriod(addCalendarDays(today, -1), payDays).payDate;
}

/**
 * Lists the half-months whose nominal or moved pay date is `payDate`. Two are possible when days
 * off move both pay dates to the same working day.
 */
export function findPeriodsPaidOn(payDate: CalendarDate, payDays: PayDays): PayPeriod[] {
  const periods: PayPeriod[] = [];
  let period = getPayPeriod(addCalendarDays(payDate, -MAX_ARREARS_DAYS), payDays);
  for (; period.payDate <= payDate; period = getFollowingPayPeriod(period, payDays)) {
    if (period.payDate === payDate || period.nominalPayDate === payDate) periods.push(period);
  }
  return periods;
}

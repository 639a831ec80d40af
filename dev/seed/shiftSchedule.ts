import { createHash } from 'node:crypto';
import {
  countDaysBetween,
  formatDecimalRubles,
  isWeekendDate,
  isWorkingDay,
  KOPECKS_PER_RUBLE,
  toKopecks,
  type CalendarDate,
} from '@poluchka/domain';
import type { AccrualRow } from '../../test/support/payrollBuilders';

// A warehouse rotation continues through holidays, so every period has worked days. It is indexed
// by the age of a day, so the latest days look the same on any date.
const IS_SHIFT_BY_ROTATION_DAY = [false, true, true, true, false, true, true, false];
const SHIFT_HOURS = [8, 8, 8, 8.5, 9, 9.5, 10, 11, 12, 6];
const INITIAL_HOURLY_RATE_KOPECKS = 412_50;
const RAISED_HOURLY_RATE_KOPECKS = 455_40;
const RAISE_AGE_DAYS = 170;
const SICK_LEAVE_AGE_DAYS = { first: 104, last: 96 };
const DAILY_SICK_PAY_KOPECKS = 1_374_18;
const INCOME_TAX_RATE = 0.13;
const PENSION_RATE = 0.2184;

/** Selects an option that varies with `date` and is the same in every run. */
export function selectByDate(options: number[], date: CalendarDate): number {
  const hash = createHash('sha256').update(date).digest().readUInt32BE();
  return options[hash % options.length] ?? 0;
}

function createRow(workDate: CalendarDate, grossKopecks: number, pensionRate: number): AccrualRow {
  const formatRounded = (kopecks: number): string =>
    formatDecimalRubles(toKopecks(Math.round(kopecks)));
  return {
    work_date: workDate,
    gross_rub: formatRounded(grossKopecks),
    // Income tax is withheld in whole rubles.
    tax_rub: Math.round((grossKopecks * INCOME_TAX_RATE) / KOPECKS_PER_RUBLE),
    pension_rub: formatRounded(grossKopecks * pensionRate),
  };
}

/** Work on a public holiday is paid double. */
export function createShiftRow(
  workDate: CalendarDate,
  today: CalendarDate,
  overtimeHours = 0,
): AccrualRow {
  const isAfterRaise = countDaysBetween(workDate, today) <= RAISE_AGE_DAYS;
  const hourlyRate = isAfterRaise ? RAISED_HOURLY_RATE_KOPECKS : INITIAL_HOURLY_RATE_KOPECKS;
  const rateFactor = isWorkingDay(workDate) || isWeekendDate(workDate) ? 1 : 2;
  const hours = selectByDate(SHIFT_HOURS, workDate) + overtimeHours;
  return createRow(workDate, hours * hourlyRate * rateFactor, PENSION_RATE);
}

/** Returns the accrual of a shift or a day of sick leave, or null for a day off. */
export function createAccrualRow(workDate: CalendarDate, today: CalendarDate): AccrualRow | null {
  const ageDays = countDaysBetween(workDate, today);
  if (ageDays <= SICK_LEAVE_AGE_DAYS.first && ageDays >= SICK_LEAVE_AGE_DAYS.last) {
    // Sick pay is taxed, and bears no pension contribution.
    return createRow(workDate, DAILY_SICK_PAY_KOPECKS, 0);
  }
  const isShift = IS_SHIFT_BY_ROTATION_DAY[ageDays % IS_SHIFT_BY_ROTATION_DAY.length];
  return isShift ? createShiftRow(workDate, today) : null;
}

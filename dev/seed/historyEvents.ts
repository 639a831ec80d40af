import {
  addCalendarDays,
  addDuration,
  countDaysBetween,
  getDayStartInstant,
  getFirstUnpaidPeriod,
  getFollowingPayPeriod,
  getLocalDate,
  HOUR_MS,
  listDates,
  type CalendarDate,
  type PayPeriod,
} from '@poluchka/domain';
import type { TestEmployer } from '../../test/support/payrollBuilders';
import { selectByDate } from './shiftSchedule';

type HistoryAction =
  | { kind: 'daily_import' | 'withdrawal' | 'declined_withdrawal' | 'sign_in' }
  | { kind: 'correction'; workDate: CalendarDate }
  | { kind: 'settlement'; period: PayPeriod };

export type HistoryEvent = HistoryAction & { date: CalendarDate; instant: Date };

/** Earlier accruals are imported in batches, before each other event, to keep the replay short. */
const DAILY_IMPORT_DAY_COUNT = 7;
const FIRST_WITHDRAWAL_DELAY_DAYS = 5;
const WITHDRAWAL_INTERVALS_DAYS = [9, 12, 16, 20, 24];
const WITHDRAWAL_HOURS = [12.7, 13.25, 18.1, 19.55, 20.85];

/** Lists what happened to an employee between `enrolledOn` and `now`, in chronological order. */
export function listHistoryEvents(
  { payDays, timeZone }: TestEmployer,
  enrolledOn: CalendarDate,
  now: Date,
): HistoryEvent[] {
  const today = getLocalDate(now, timeZone);
  const getPastDate = (ageDays: number): CalendarDate => addCalendarDays(today, -ageDays);
  const events: HistoryEvent[] = [];
  function addEvent(date: CalendarDate, localHour: number, action: HistoryAction): void {
    const instant = addDuration(getDayStartInstant(date, timeZone), localHour * HOUR_MS);
    // The events of today are included at any time of day, and never lie in the future.
    events.push({ ...action, date, instant: instant < now ? instant : now });
  }

  for (const date of listDates(getPastDate(DAILY_IMPORT_DAY_COUNT), today)) {
    addEvent(date, 6.5, { kind: 'daily_import' });
  }
  let period = getFirstUnpaidPeriod(enrolledOn, payDays);
  for (; period.payDate <= today; period = getFollowingPayPeriod(period, payDays)) {
    addEvent(period.payDate, 10.4, { kind: 'settlement', period });
  }
  let date = getPastDate(2);
  while (countDaysBetween(enrolledOn, date) >= FIRST_WITHDRAWAL_DELAY_DAYS) {
    addEvent(date, selectByDate(WITHDRAWAL_HOURS, date), { kind: 'withdrawal' });
    date = addCalendarDays(date, -selectByDate(WITHDRAWAL_INTERVALS_DAYS, date));
  }
  addEvent(getPastDate(8), 17.3, { kind: 'declined_withdrawal' });
  addEvent(getPastDate(3), 11.2, { kind: 'correction', workDate: getPastDate(5) });
  // An account that has been unused for 90 days would need its birth date at the next sign-in.
  addEvent(getPastDate(2), 9, { kind: 'sign_in' });
  return events.sort((first, second) => first.instant.getTime() - second.instant.getTime());
}

import { afterEach, expect, test, vi } from 'vitest';
import {
  addCalendarMonths,
  countDaysBetween,
  getMonthEnd,
  isWeekendDate,
  listDates,
} from './calendarDate';

afterEach(() => vi.unstubAllEnvs());

// Santiago and Beirut start daylight saving time at midnight, which then does not exist.
test.each(['UTC', 'Pacific/Kiritimati', 'Pacific/Pago_Pago', 'America/Santiago', 'Asia/Beirut'])(
  'date arithmetic has the same results on a host in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    const instants = Array.from(
      { length: 731 },
      (_, index) => new Date(Date.UTC(2027, 0, index + 1)),
    );
    const dates = instants.map((instant) => instant.toISOString().slice(0, 10));

    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(timeZone);
    expect(listDates('2027-01-01', '2028-12-31')).toEqual(dates);
    expect(dates.map((date) => countDaysBetween('2027-01-01', date))).toEqual([...dates.keys()]);
    expect(dates.map(isWeekendDate)).toEqual(instants.map((day) => day.getUTCDay() % 6 === 0));
    expect(addCalendarMonths('2027-08-31', 6)).toBe('2028-02-29');
    expect(getMonthEnd('2027-09')).toBe('2027-09-30');
  },
);

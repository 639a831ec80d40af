import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addCalendarDays,
  findPeriodsPaidOn,
  getDayStartInstant,
  getFirstUnpaidPeriod,
  getLocalDate,
  getLocalTime,
  getNextPayDate,
  getPayPeriod,
  isWorkingDay,
  listDates,
  TIME_ZONES,
} from '..';

test.each(TIME_ZONES)('the offset of %s agrees with the IANA database', (timeZone) => {
  const instant = new Date('2026-12-31T15:30:00Z');
  const date = getLocalDate(instant, timeZone);
  expect(`${date} ${getLocalTime(instant, timeZone)}:00`).toBe(
    instant.toLocaleString('sv', { timeZone }),
  );
  expect(getDayStartInstant(date, timeZone).toLocaleString('sv', { timeZone })).toBe(
    `${date} 00:00:00`,
  );
});

test.each([
  [2025, [17, 20, 21, 22, 18, 19, 23, 21, 22, 23, 19, 22]],
  [2026, [15, 19, 21, 22, 19, 21, 23, 21, 22, 22, 20, 22]],
  [2027, [15, 19, 22, 22, 19, 21, 22, 22, 22, 21, 20, 22]],
])('%i has the official working day count in each month', (year, expectedCounts) => {
  const counts = Array(12).fill(0);
  for (const date of listDates(`${year}-01-01`, `${year}-12-31`).filter(isWorkingDay)) {
    counts[Number(date.slice(5, 7)) - 1] += 1;
  }
  expect(counts).toEqual(expectedCounts);
});

test.each([
  ['2026-12-03', [10, 25], '2026-12-15', '2026-12-25'],
  ['2026-12-16', [10, 25], '2026-12-31', '2026-12-30'],
  ['2027-02-15', [5, 20], '2027-02-15', '2027-02-20'],
  ['2027-02-01', [8, 23], '2027-02-15', '2027-02-20'],
  ['2028-02-01', [15, 31], '2028-02-15', '2028-02-29'],
  ['2030-05-20', [12, 27], '2030-05-31', '2030-06-11'],
])('work on %s with pay days %j is paid through %s on %s', (workDate, payDays, end, payDate) => {
  expect(getPayPeriod(workDate, payDays)).toMatchObject({ end, payDate });
});

test('on a pay date that date is the next one, and its period is no longer unpaid', () => {
  expect(getNextPayDate('2026-12-30', [10, 25])).toBe('2026-12-30');
  expect(getNextPayDate('2026-12-31', [10, 25])).toBe('2027-01-25');
  expect(getFirstUnpaidPeriod('2026-12-29', [10, 25]).start).toBe('2026-12-16');
  expect(getFirstUnpaidPeriod('2026-12-30', [10, 25]).start).toBe('2027-01-01');
});

test('one date pays for two periods when days off move both pay dates to it', () => {
  const listEnds = (date) => findPeriodsPaidOn(date, [5, 30]).map((period) => period.end);
  expect(listEnds('2026-12-30')).toEqual(['2026-12-15', '2026-12-31']);
  expect(listEnds('2027-01-05')).toEqual(['2026-12-31']);
  expect(listEnds('2027-01-06')).toEqual([]);
});

test('the first unpaid period directly follows the last paid one, for any date and pay days', () => {
  const payDayPairs = fc.tuple(fc.integer({ min: 1, max: 15 }), fc.integer({ min: 16, max: 31 }));
  fc.assert(
    fc.property(fc.nat(2500), payDayPairs, (dayOffset, payDays) => {
      const today = addCalendarDays('2024-06-01', dayOffset);
      const period = getFirstUnpaidPeriod(today, payDays);
      expect(period.payDate > today).toBe(true);
      expect(getPayPeriod(addCalendarDays(period.start, -1), payDays).payDate <= today).toBe(true);
      expect(isWorkingDay(period.payDate)).toBe(true);
      expect(findPeriodsPaidOn(period.payDate, payDays)).toContainEqual(period);
      expect(findPeriodsPaidOn(period.nominalPayDate, payDays)).toContainEqual(period);
    }),
    { seed: 3, numRuns: 1000 },
  );
});

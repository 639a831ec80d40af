import { describe, expect, it } from '@jest/globals';
import { calendarMonthSchema, toCalendarDate, toKopecks } from '@poluchka/domain';
import { createFormatters, formatCountdown } from './formatters';

// Hermes lacks these parts of Intl.
Reflect.deleteProperty(Intl, 'PluralRules');
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');
Reflect.deleteProperty(Intl.DateTimeFormat.prototype, 'formatToParts');

const russian = createFormatters('ru');
const english = createFormatters('en');
const normalizeSpaces = (text: string) => text.replace(/\u00A0/g, ' ');

describe('money', () => {
  it('groups digits with no-break spaces in Russian and with commas in English', () => {
    expect(russian.formatMoney(toKopecks(1_234_567_05))).toBe('1\u00A0234\u00A0567,05\u00A0₽');
    expect(english.formatMoney(toKopecks(1_234_567_05))).toBe('1,234,567.05\u00A0₽');
  });

  it.each([
    [1, '+0,01 ₽'],
    [0, '0,00 ₽'],
    [-5_000_00, '−5 000,00 ₽'],
  ])('signs %d kopecks as %s', (amount, expectedText) => {
    expect(normalizeSpaces(russian.formatSignedMoney(toKopecks(amount)))).toBe(expectedText);
  });

  it('masks the magnitude and the sign of hidden amounts, except in formatVisibleMoney', () => {
    const hidden = createFormatters('ru', true);
    expect(hidden.formatMoney(toKopecks(5_000_00))).toBe('••••\u00A0₽');
    expect(hidden.formatSignedMoney(toKopecks(-1))).toBe('••••\u00A0₽');
    expect(hidden.formatVisibleMoney(toKopecks(500_00))).toBe('500,00\u00A0₽');
  });
});

describe('dates', () => {
  it.each([
    ['dayMonth', '29 февраля', '29 February'],
    ['short', '29 фев.', '29 Feb'],
    ['long', '29 февраля 2028', '29 February 2028'],
    ['weekday', '29 февраля, вторник', '29 February, Tuesday'],
    ['numeric', '29.02.2028', '29.02.2028'],
  ] as const)('formats a date in style %s', (style, expectedRussian, expectedEnglish) => {
    const date = toCalendarDate('2028-02-29');
    expect(normalizeSpaces(russian.formatDate(date, style))).toBe(expectedRussian);
    expect(normalizeSpaces(english.formatDate(date, style))).toBe(expectedEnglish);
  });

  it.each([
    ['2027-05', 'long', 'Май 2027'],
    ['2027-02', 'name', 'Февраль'],
    ['2027-09', 'short', 'Сен'],
  ] as const)(
    'formats month %s in style %s in the nominative case',
    (month, style, expectedText) => {
      expect(russian.formatMonth(calendarMonthSchema.parse(month), style)).toBe(expectedText);
    },
  );

  it.each([
    ['2027-01-05', '2027-01-05', 'dayMonth', '5 января'],
    ['2027-01-01', '2027-01-15', 'dayMonth', '1–15 января'],
    ['2027-01-16', '2027-02-03', 'long', '16 января – 3 февраля 2027'],
    ['2026-01-16', '2027-01-03', 'dayMonth', '16 января 2026 – 3 января 2027'],
  ] as const)('formats the range %s to %s in style %s', (start, end, style, expectedText) => {
    const text = russian.formatDateRange(toCalendarDate(start), toCalendarDate(end), style);
    expect(normalizeSpaces(text)).toBe(expectedText);
  });

  it('formats an instant in the given time zone', () => {
    const instant = new Date('2026-12-31T14:05:00Z');
    expect(normalizeSpaces(russian.formatInstant(instant, 'Europe/Moscow'))).toBe(
      '31 декабря, 17:05',
    );
    expect(normalizeSpaces(english.formatInstant(instant, 'Asia/Vladivostok', 'long'))).toBe(
      '1 January 2027, 00:05',
    );
  });

  it('formats an instant in the time zone of the device by default', () => {
    expect(normalizeSpaces(russian.formatInstant(new Date(2027, 0, 1, 0, 5)))).toBe(
      '1 января, 00:05',
    );
  });
});

it('formats a countdown as minutes and seconds', () => {
  expect([600, 60, 9].map(formatCountdown)).toEqual(['10:00', '1:00', '0:09']);
});

import {
  formatMoney,
  getCalendarMonth,
  getCalendarYear,
  getDayOfMonth,
  getHostDate,
  getLocalDate,
  getLocalTime,
  getMonthStart,
  type CalendarDate,
  type CalendarMonth,
  type Kopecks,
  type Language,
  type TimeZone,
} from '@poluchka/domain';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ru } from 'date-fns/locale/ru';
import { parseISO } from 'date-fns/parseISO';

const LOCALES = { ru, en: enUS };
const HIDDEN_AMOUNT = '••••\u00A0₽';

const DATE_PATTERNS = {
  dayMonth: 'd\u00A0MMMM',
  short: 'd\u00A0MMM',
  long: 'd\u00A0MMMM yyyy',
  weekday: 'd\u00A0MMMM, EEEE',
  numeric: 'dd.MM.yyyy',
};
const MONTH_PATTERNS = { long: 'LLLL yyyy', name: 'LLLL', short: 'LLL' };

export type DateStyle = keyof typeof DATE_PATTERNS;
export type MonthStyle = keyof typeof MONTH_PATTERNS;
type RangeStyle = Extract<DateStyle, 'dayMonth' | 'short' | 'long'>;

/** Without `timeZone`, an instant is formatted in the time zone of the device. */
export interface Formatters {
  language: Language;
  areAmountsHidden: boolean;
  /** `5 000,00 ₽`, or a mask while amounts are hidden. */
  formatMoney: (amount: Kopecks) => string;
  /** As `formatMoney`, with `+` before a positive amount. */
  formatSignedMoney: (amount: Kopecks) => string;
  /** Never masked: for an amount that the user is entering or confirming. */
  formatVisibleMoney: (amount: Kopecks) => string;
  /** `2,04%`. */
  formatPercentage: (percent: number) => string;
  /** `25 января` by default; `25 янв.`, `25 января 2027`, `25 января, понедельник`, `25.01.2027`. */
  formatDate: (date: CalendarDate, style?: DateStyle) => string;
  /** `Январь 2027` by default; `Январь`, `Янв`. */
  formatMonth: (month: CalendarMonth, style?: MonthStyle) => string;
  /** `1–15 января` or `16 января – 3 февраля`. A range across years always includes them. */
  formatDateRange: (start: CalendarDate, end: CalendarDate, style?: RangeStyle) => string;
  /** `14:05`. */
  formatTime: (instant: Date, timeZone?: TimeZone) => string;
  /** `25 января, 14:05`. */
  formatInstant: (instant: Date, timeZone?: TimeZone, style?: DateStyle) => string;
}

/** Returns `m:ss`. */
export function formatCountdown(totalSeconds: number): string {
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

function formatTime(instant: Date, timeZone?: TimeZone): string {
  return timeZone ? getLocalTime(instant, timeZone) : format(instant, 'HH:mm');
}

export function createFormatters(language: Language, areAmountsHidden = false): Formatters {
  function formatPattern(date: CalendarDate, pattern: string): string {
    return format(parseISO(date), pattern, { locale: LOCALES[language] });
  }

  function formatDate(date: CalendarDate, style: DateStyle = 'dayMonth'): string {
    return formatPattern(date, DATE_PATTERNS[style]);
  }

  function formatMonth(month: CalendarMonth, style: MonthStyle = 'long'): string {
    const text = formatPattern(getMonthStart(month), MONTH_PATTERNS[style]);
    // Russian abbreviations vary in length ("февр.", "май"), and chart axes need equal labels.
    return text.charAt(0).toUpperCase() + text.slice(1, style === 'short' ? 3 : undefined);
  }

  function formatDateRange(
    start: CalendarDate,
    end: CalendarDate,
    style: RangeStyle = 'dayMonth',
  ): string {
    const endText = formatDate(end, style);
    if (start === end) return endText;
    if (getCalendarMonth(start) === getCalendarMonth(end)) {
      return `${getDayOfMonth(start)}–${endText}`;
    }
    const pattern = DATE_PATTERNS[style === 'short' ? 'short' : 'dayMonth'];
    return getCalendarYear(start) === getCalendarYear(end)
      ? `${formatPattern(start, pattern)} – ${endText}`
      : [start, end].map((date) => formatPattern(date, `${pattern} yyyy`)).join(' – ');
  }

  function formatInstant(instant: Date, timeZone?: TimeZone, style?: DateStyle): string {
    const date = timeZone ? getLocalDate(instant, timeZone) : getHostDate(instant);
    return `${formatDate(date, style)}, ${formatTime(instant, timeZone)}`;
  }

  function formatMaskedMoney(amount: Kopecks, positiveSign: string): string {
    if (areAmountsHidden) return HIDDEN_AMOUNT;
    return `${amount > 0 ? positiveSign : ''}${formatMoney(amount, language)}`;
  }

  return {
    language,
    areAmountsHidden,
    formatMoney: (amount) => formatMaskedMoney(amount, ''),
    formatSignedMoney: (amount) => formatMaskedMoney(amount, '+'),
    formatVisibleMoney: (amount) => formatMoney(amount, language),
    formatPercentage: (percent) => `${percent}%`.replace('.', language === 'ru' ? ',' : '.'),
    formatDate,
    formatMonth,
    formatDateRange,
    formatTime,
    formatInstant,
  };
}

import {
  calendarDateSchema,
  formatDecimalRubles,
  normalizePhone,
  parseRubles,
  toKopecks,
  type AmountErrorCode,
  type CalendarDate,
  type Kopecks,
  type RosterStatus,
} from '@poluchka/domain';
import type * as z from 'zod';
import type { RowErrorCode } from '../importReport';

/** `reason` completes a sentence that starts with the column and its value. */
export type CellResult<Value> = { value: Value } | { code: RowErrorCode; reason: string };
export type CellParser<Value> = (cell: string | number) => CellResult<Value>;

export function createTextParser(schema: z.ZodString): CellParser<string> {
  return (cell) => {
    const text = String(cell).normalize('NFC').replace(/\s+/g, ' ');
    if (typeof cell === 'number' && !Number.isSafeInteger(cell)) {
      return { code: 'invalid_text', reason: 'is a fractional or rounded number; send it as text' };
    }
    if (/[\p{Cc}\p{Cs}\uFFFD]/u.test(text)) {
      return { code: 'invalid_text', reason: 'contains an unprintable character' };
    }
    const result = schema.safeParse(text);
    return result.success
      ? { value: result.data }
      : { code: 'invalid_text', reason: `is longer than ${schema.maxLength} characters` };
  };
}

const REASON_BY_AMOUNT_ERROR: Record<AmountErrorCode, string> = {
  invalid_amount: 'is not an amount in rubles, such as 7000.00 or 7 000,00',
  ambiguous_amount: 'is ambiguous; remove the thousands separator or write two decimals',
  fractional_kopecks: 'has a fraction of a kopeck; round it to two decimals',
};
// Removes the binary rounding error of a formula, as in 0.30000000000000004, and keeps 0.305.
const NUMBER_CELL_DECIMALS = 6;

/** Excel saves a cell to CSV as it is displayed: with its currency, and a dash for zero. */
function removeCurrencyFormat(text: string): string {
  const amount = text.replace(/(₽|р\.|руб\.?)$/i, '').trimEnd();
  return amount === '-' ? '0' : amount;
}

export function createAmountParser(minimum: number, maximum: number): CellParser<Kopecks> {
  const range = [minimum, maximum].map(toKopecks).map(formatDecimalRubles).join(' to ');
  return (cell) => {
    const result = parseRubles(
      typeof cell === 'number' ? cell.toFixed(NUMBER_CELL_DECIMALS) : removeCurrencyFormat(cell),
    );
    if (!result.isValid) return { code: result.code, reason: REASON_BY_AMOUNT_ERROR[result.code] };
    return minimum <= result.kopecks && result.kopecks <= maximum
      ? { value: result.kopecks }
      : { code: 'amount_out_of_range', reason: `is outside the range ${range}` };
  };
}

const DATE_TIME_PATTERN =
  /^(?<date>[\d./-]{6,10})(?:(?:T|\s+)(?<time>\d{1,2}:\d{2}(?::\d{2}(?:\.\d+)?)?)(?<offset>Z|[+-]\d{2}:?\d{2})?)?$/;
const YEAR_FIRST_PATTERN = /^(?<year>\d{4})[./-](?<month>\d{1,2})[./-](?<day>\d{1,2})$/;
const DAY_FIRST_PATTERN = /^(?<day>\d{1,2})\.(?<month>\d{1,2})\.(?<year>\d{4})$/;
const AMBIGUOUS_DATE_PATTERN = /^\d{1,2}[./-]\d{1,2}[./-](\d{2}|\d{4})$/;
const MIN_YEAR = 1901;

export function parseDateCell(cell: string | number): CellResult<CalendarDate> {
  const { date = '', time = '', offset = '' } = DATE_TIME_PATTERN.exec(String(cell))?.groups ?? {};
  // Local midnight that was converted to UTC falls on the previous day.
  const isUtcInstant = /^(Z|.00:?00)$/.test(offset) && /[1-9]/.test(time);
  const fields = (YEAR_FIRST_PATTERN.exec(date) ?? DAY_FIRST_PATTERN.exec(date))?.groups;
  if (isUtcInstant || (!fields && AMBIGUOUS_DATE_PATTERN.test(date))) {
    return { code: 'ambiguous_date', reason: 'is ambiguous; write DD.MM.YYYY or YYYY-MM-DD' };
  }
  const { year = '', month = '', day = '' } = fields ?? {};
  const result = calendarDateSchema.safeParse(
    `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`,
  );
  return result.success && Number(year) >= MIN_YEAR
    ? { value: result.data }
    : { code: 'invalid_date', reason: 'is not a date in the form DD.MM.YYYY or YYYY-MM-DD' };
}

export function parsePhoneCell(cell: string | number): CellResult<string> {
  const phone = normalizePhone(String(cell));
  return phone
    ? { value: phone }
    : { code: 'invalid_phone', reason: 'is not one Russian mobile number' };
}

const STATUS_PATTERNS: [RosterStatus, RegExp][] = [
  ['active', /^(active|работает)$/i],
  ['suspended', /^(suspended|приостановлена?)$/i],
  ['ended', /^(ended|уволена?)$/i],
];

export function parseStatusCell(cell: string | number): CellResult<RosterStatus> {
  const status = STATUS_PATTERNS.find(([, pattern]) => pattern.test(String(cell)))?.[0];
  return status
    ? { value: status }
    : { code: 'invalid_status', reason: 'is not active, suspended or ended' };
}

import type { CalendarDate } from '../calendar/calendarDate';
import { getLocalDate, type TimeZone } from '../calendar/timeZones';
import type { Accrual, Settlement } from '../documents/payrollRecords';
import type { Withdrawal } from '../documents/withdrawal';

/**
 * The collections that transactions derive from, in their order within one day. Only withdrawals
 * have a time of day; they come first, so that a new one is at the top of the list.
 */
export const TRANSACTION_SOURCES = ['withdrawals', 'settlements', 'accruals'] as const;
export type TransactionSource = (typeof TRANSACTION_SOURCES)[number];

export type SourceRecord =
  | { source: 'withdrawals'; id: string; data: Withdrawal }
  | { source: 'settlements'; id: string; data: Settlement }
  | { source: 'accruals'; id: string; data: Accrual };

/** Returns the day that `record` is listed under. `timeZone` is that of the employer. */
export function getRecordDate(record: SourceRecord, timeZone: TimeZone): CalendarDate {
  switch (record.source) {
    case 'withdrawals':
      return getLocalDate(record.data.created_at, timeZone);
    case 'settlements':
      return record.data.pay_date;
    case 'accruals':
      return record.data.work_date;
  }
}

/**
 * Merges lists that each hold one source, newest first. Each source keeps the order of its query,
 * whose timestamps are more precise than a Date.
 */
export function mergeRecords(
  recordLists: readonly (readonly SourceRecord[])[],
  timeZone: TimeZone,
): SourceRecord[] {
  return recordLists
    .flat()
    .map((record, index) => ({
      record,
      index,
      dayStartMs: Date.parse(getRecordDate(record, timeZone)),
      sourceIndex: TRANSACTION_SOURCES.indexOf(record.source),
    }))
    .sort(
      (a, b) => b.dayStartMs - a.dayStartMs || a.sourceIndex - b.sourceIndex || a.index - b.index,
    )
    .map(({ record }) => record);
}

import type { CalendarDate } from '../calendar/calendarDate';
import { getPayPeriod, type PayDays } from '../calendar/payCalendar';
import { getDayStartInstant, type TimeZone } from '../calendar/timeZones';
import type { Accrual, Settlement } from '../documents/payrollRecords';
import type { Withdrawal, WithdrawalStatus } from '../documents/withdrawal';
import { subtractKopecks, type Kopecks } from '../money/kopecks';
import type { DateRange } from '../statement/statementRange';
import {
  getRecordDate,
  TRANSACTION_SOURCES,
  type SourceRecord,
  type TransactionSource,
} from './sourceRecords';

export const TRANSACTION_KINDS = [
  'accrual',
  'withdrawal',
  'fee',
  'deduction',
  'settlement',
] as const;
export type TransactionKind = (typeof TRANSACTION_KINDS)[number];

export const TRANSACTION_FILTERS = ['all', ...TRANSACTION_KINDS] as const;
export type TransactionFilter = (typeof TRANSACTION_FILTERS)[number];

const SOURCE_BY_KIND: Record<TransactionKind, TransactionSource> = {
  accrual: 'accruals',
  deduction: 'accruals',
  withdrawal: 'withdrawals',
  fee: 'withdrawals',
  settlement: 'settlements',
};

type TransactionValues = {
  /**
   * Gross of an accrual; gross minus net for its deduction; the amount sent to the card for a
   * withdrawal; the amount paid for a settlement. Only a reversal is negative.
   */
  amount_kopecks: Kopecks;
} & (
  | { kind: 'accrual' | 'deduction'; status: 'posted' | 'corrected'; record: Accrual }
  | { kind: 'withdrawal' | 'fee'; status: WithdrawalStatus; record: Withdrawal }
  | { kind: 'settlement'; status: 'paid'; record: Settlement }
);

/** One operation in the history. It is derived from `record` and never stored. */
export type Transaction = TransactionValues & {
  /** `<kind>:<source_id>` */
  id: string;
  employment_id: string;
  source_id: string;
  /** The day in the time zone of the employer. */
  date: CalendarDate;
  /** The start of `date` for a payroll record, which has no time of day. */
  occurred_at: Date;
};

function getTransactionId(kind: TransactionKind, sourceId: string): string {
  return `${kind}:${sourceId}`;
}

export function parseTransactionId(transactionId: string): {
  source: TransactionSource;
  sourceId: string;
} {
  const [prefix, sourceId] = transactionId.split(':');
  const kind = TRANSACTION_KINDS.find((candidate) => candidate === prefix);
  if (!kind || !sourceId) {
    throw new RangeError(`transactionId=${transactionId} does not match <kind>:<source_id>`);
  }
  return { source: SOURCE_BY_KIND[kind], sourceId };
}

export function listFilterSources(filter: TransactionFilter): readonly TransactionSource[] {
  return filter === 'all' ? TRANSACTION_SOURCES : [SOURCE_BY_KIND[filter]];
}

/** Pension contributions are paid by the employer on top of gross, so they are not a deduction. */
function listAccrualValues(record: Accrual): TransactionValues[] {
  const status = record.previous_net_kopecks === null ? 'posted' : 'corrected';
  const deducted = subtractKopecks(record.gross_kopecks, record.net_kopecks);
  const values: TransactionValues[] = [
    { kind: 'accrual', amount_kopecks: record.gross_kopecks, status, record },
  ];
  if (deducted !== 0) values.push({ kind: 'deduction', amount_kopecks: deducted, status, record });
  return values;
}

function listWithdrawalValues(record: Withdrawal): TransactionValues[] {
  const { status } = record;
  const values: TransactionValues[] = [
    { kind: 'withdrawal', amount_kopecks: record.amount_kopecks, status, record },
  ];
  if (record.fee_kopecks > 0 && status !== 'failed') {
    values.push({ kind: 'fee', amount_kopecks: record.fee_kopecks, status, record });
  }
  return values;
}

function listRecordValues({ source, data }: SourceRecord): TransactionValues[] {
  switch (source) {
    case 'accruals':
      return listAccrualValues(data);
    case 'withdrawals':
      return listWithdrawalValues(data);
    case 'settlements':
      return [
        { kind: 'settlement', amount_kopecks: data.paid_kopecks, status: 'paid', record: data },
      ];
  }
}

/** Expands `records` in order. A deduction follows its accrual, and a fee its withdrawal. */
export function listTransactions(
  records: readonly SourceRecord[],
  timeZone: TimeZone,
  filter: TransactionFilter = 'all',
): Transaction[] {
  return records.flatMap((record) => {
    const date = getRecordDate(record, timeZone);
    const occurredAt =
      record.source === 'withdrawals' ? record.data.created_at : getDayStartInstant(date, timeZone);
    return listRecordValues(record)
      .filter(({ kind }) => filter === 'all' || kind === filter)
      .map((values) => ({
        ...values,
        id: getTransactionId(values.kind, record.id),
        employment_id: record.data.employment_id,
        source_id: record.id,
        date,
        occurred_at: occurredAt,
      }));
  });
}

/** Returns the pay period stored on the record, or else the half-month of the transaction. */
export function getLinkedPeriod({ record, date }: Transaction, payDays: PayDays): DateRange {
  if ('period_start' in record && record.period_start && record.period_end) {
    return { start: record.period_start, end: record.period_end };
  }
  const { start, end } = getPayPeriod(date, payDays);
  return { start, end };
}

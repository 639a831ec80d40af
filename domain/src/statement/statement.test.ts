import { describe, expect, test } from 'vitest';
import {
  createAccrualRecord,
  createSettlementRecord,
  createWithdrawalRecord,
} from '../../../test/fixtures/sourceRecords';
import { listDates } from '../calendar/calendarDate';
import { formatNumericDate } from '../calendar/numericDate';
import { createStatement } from './statement';
import { createStatementFormSchema } from './statementForm';
import { findStatementRangeError, getPresetRange, STATEMENT_PRESETS } from './statementRange';

describe('the range form', () => {
  const schema = createStatementFormSchema('2029-03-10');

  test.each([
    ['10.03.2029', '10.03.2029'],
    ['11.03.2028', '10.03.2029'],
    ['01.01.2028', '31.12.2028'],
    ['29.02.2028', '28.02.2029'],
    ['01.03.2027', '29.02.2028'],
  ])('accepts %s to %s', (start, end) => {
    const range = schema.parse({ start, end });
    expect([range.start, range.end].map(formatNumericDate)).toEqual([start, end]);
  });

  test.each([
    ['10.03.2029', '09.03.2029', 'end', 'reversed'],
    ['10.03.2028', '10.03.2029', 'end', 'too_long'],
    ['01.01.0001', '10.03.2029', 'end', 'too_long'],
    ['01.03.2029', '11.03.2029', 'end', 'future_date'],
    ['29.02.2029', '10.03.2029', 'start', 'invalid_date'],
    ['01.03.2029', '10.03.29', 'end', 'invalid_date'],
    ['2029-03-01', '10.03.2029', 'start', 'invalid_date'],
    ['', '10.03.2029', 'start', 'invalid_date'],
  ])('refuses %j to %j with %s=%s', (start, end, fieldName, message) => {
    expect(schema.safeParse({ start, end }).error.issues).toMatchObject([
      { path: [fieldName], message },
    ]);
  });
});

describe('presets', () => {
  test.each([
    ['this_month', '2027-01-01', '2027-01-01', '2027-01-01'],
    ['last_month', '2027-01-01', '2026-12-01', '2026-12-31'],
    ['last_month', '2028-03-31', '2028-02-01', '2028-02-29'],
    ['last_3_months', '2027-01-07', '2026-10-08', '2027-01-07'],
    ['last_3_months', '2027-05-31', '2027-03-01', '2027-05-31'],
    ['last_12_months', '2028-02-29', '2027-03-01', '2028-02-29'],
  ])('%s on %s is %s to %s', (preset, today, start, end) => {
    expect(getPresetRange(preset, today)).toEqual({ start, end });
  });

  test.each(STATEMENT_PRESETS)('%s is valid on each day of four years', (preset) => {
    const invalidDates = listDates('2027-01-01', '2030-12-31').filter((today) =>
      findStatementRangeError(getPresetRange(preset, today), today),
    );
    expect(invalidDates).toEqual([]);
  });
});

describe('a statement', () => {
  const header = { employer: { time_zone: 'Europe/Moscow' } };
  const reversal = {
    gross_kopecks: -10_000,
    tax_kopecks: -1_300,
    net_kopecks: -8_700,
    pension_kopecks: -2_200,
  };
  const { transactions, totals } = createStatement(header, [
    createWithdrawalRecord(3, '2026-12-26T09:00:00Z', { status: 'processing' }),
    createSettlementRecord('2026-12-25', '2026-12-15'),
    createWithdrawalRecord(2, '2026-12-24T10:00:00Z'),
    createWithdrawalRecord(1, '2026-12-24T09:00:00Z', { status: 'failed' }),
    createAccrualRecord('2026-12-23', reversal),
    createAccrualRecord('2026-12-22', { net_kopecks: 150_075 }),
  ]);

  test('lists every operation oldest first, with a deduction or fee after its cause', () => {
    expect(transactions.map(({ kind, status }) => `${kind} ${status}`)).toEqual([
      'accrual posted',
      'deduction posted',
      'accrual posted',
      'deduction posted',
      'withdrawal failed',
      'withdrawal paid',
      'fee paid',
      'settlement paid',
      'withdrawal processing',
      'fee processing',
    ]);
  });

  test('totals each kind, without failed and unfinished withdrawals', () => {
    expect(totals).toEqual({
      grossKopecks: 220_000,
      taxKopecks: 28_600,
      otherDeductionsKopecks: 50_025,
      netKopecks: 141_375,
      pensionKopecks: 48_032,
      withdrawnKopecks: 490_000,
      feeKopecks: 10_000,
      settlementPaidKopecks: 2_110_000,
      settlementWithheldKopecks: 500_000,
    });
  });
});

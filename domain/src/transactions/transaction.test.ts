import { describe, expect, test } from 'vitest';
import {
  createAccrualRecord,
  createSettlementRecord,
  createWithdrawalRecord,
} from '../../../test/fixtures/sourceRecords';
import {
  getLinkedPeriod,
  listFilterSources,
  listTransactions,
  parseTransactionId,
  TRANSACTION_KINDS,
} from './transaction';

const TIME_ZONE = 'Europe/Moscow';
const CREATED_AT = '2026-12-23T09:00:00Z';
const RECORDS = [
  createWithdrawalRecord(1, CREATED_AT),
  createSettlementRecord('2026-12-25', '2026-12-15'),
  createAccrualRecord('2026-12-23'),
];

function listAmounts(record) {
  return listTransactions([record], TIME_ZONE).map((row) => [row.kind, row.amount_kopecks]);
}

describe('an accrual', () => {
  test('is its gross, followed by a deduction that leaves its net and excludes the pension', () => {
    expect(listAmounts(createAccrualRecord('2026-12-23', { net_kopecks: 150_000 }))).toEqual([
      ['accrual', 230_000],
      ['deduction', 80_000],
    ]);
  });

  test('has no deduction when net equals gross', () => {
    const record = createAccrualRecord('2026-12-23', { tax_kopecks: 0, net_kopecks: 230_000 });
    expect(listAmounts(record)).toEqual([['accrual', 230_000]]);
  });

  test('reverses its deduction when it is a reversal', () => {
    const amounts = { gross_kopecks: -230_000, tax_kopecks: -29_900, net_kopecks: -200_100 };
    expect(listAmounts(createAccrualRecord('2026-12-23', amounts))).toEqual([
      ['accrual', -230_000],
      ['deduction', -29_900],
    ]);
  });

  test('is corrected even when its previous net was zero', () => {
    const record = createAccrualRecord('2026-12-23', { previous_net_kopecks: 0 });
    expect(listTransactions([record], TIME_ZONE)[0].status).toBe('corrected');
  });
});

describe('a withdrawal', () => {
  test.each(['requested', 'processing', 'paid'])('with status=%s has a fee', (status) => {
    expect(listAmounts(createWithdrawalRecord(1, CREATED_AT, { status }))).toEqual([
      ['withdrawal', 490_000],
      ['fee', 10_000],
    ]);
  });

  test.each([{ status: 'failed' }, { fee_kopecks: 0 }])('with %j has no fee', (overrides) => {
    expect(listAmounts(createWithdrawalRecord(1, CREATED_AT, overrides))).toEqual([
      ['withdrawal', 490_000],
    ]);
  });

  test.each([
    ['Europe/Moscow', '2026-12-31'],
    ['Asia/Vladivostok', '2027-01-01'],
  ])('is dated in the time zone %s of the employer', (timeZone, expectedDate) => {
    const record = createWithdrawalRecord(1, '2026-12-31T14:00:00Z');
    expect(listTransactions([record], timeZone)[0].date).toBe(expectedDate);
  });
});

test('a settlement is the amount paid', () => {
  expect(listAmounts(RECORDS[1])).toEqual([['settlement', 2_110_000]]);
});

test.each(TRANSACTION_KINDS)('filter=%s reads one source and keeps one kind', (kind) => {
  const records = RECORDS.filter(({ source }) => listFilterSources(kind).includes(source));
  const transactions = listTransactions(records, TIME_ZONE, kind);
  expect(records).toHaveLength(1);
  expect(transactions.map((transaction) => transaction.kind)).toEqual([kind]);
  expect(parseTransactionId(transactions[0].id)).toEqual({
    source: records[0].source,
    sourceId: records[0].id,
  });
});

test.each(['', 'accrual', 'accrual:', 'bonus:1'])('transactionId=%j is refused', (id) => {
  expect(() => parseTransactionId(id)).toThrow(`transactionId=${id}`);
});

test('the linked period is the stored one, or else the half-month of the transaction', () => {
  const storedPeriod = { period_start: '2026-12-01', period_end: '2026-12-15' };
  const records = [createWithdrawalRecord(2, CREATED_AT, storedPeriod), ...RECORDS];
  const periods = records.map((record) =>
    getLinkedPeriod(listTransactions([record], TIME_ZONE)[0], [10, 25]),
  );
  const firstHalf = { start: '2026-12-01', end: '2026-12-15' };
  const secondHalf = { start: '2026-12-16', end: '2026-12-31' };
  expect(periods).toEqual([firstHalf, secondHalf, firstHalf, secondHalf]);
});

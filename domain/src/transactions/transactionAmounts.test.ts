import { expect, test } from 'vitest';
import {
  createAccrualRecord,
  createSettlementRecord,
  createWithdrawalRecord,
} from '../../../test/fixtures/sourceRecords';
import { sumKopecks } from '../money/kopecks';
import { listTransactions } from './transaction';
import { calculatePayrollDeductions, getEarningsChange } from './transactionAmounts';
import { getTransactionCategory } from './transactionCategory';

const TIME_ZONE = 'Europe/Moscow';

test('the signed amounts of a settled period add up to its unsigned payouts', () => {
  const amounts = { gross_kopecks: 3_000_000, tax_kopecks: 390_000, net_kopecks: 2_610_000 };
  const records = [
    createSettlementRecord('2026-12-25', '2026-12-15'),
    createWithdrawalRecord(2, '2026-12-11T10:00:00Z'),
    createWithdrawalRecord(1, '2026-12-11T09:00:00Z', { status: 'failed' }),
    createAccrualRecord('2026-12-10', amounts),
  ];
  const transactions = listTransactions(records, TIME_ZONE);

  const changes = transactions.flatMap((transaction) => getEarningsChange(transaction) ?? []);

  expect(changes).toEqual([-10_000, 3_000_000, -390_000]);
  expect(sumKopecks(changes)).toBe(490_000 + 2_110_000);
  expect(calculatePayrollDeductions(records[0].data)).toBe(amounts.tax_kopecks);
});

test.each([
  [{}, ['accrual', 'tax']],
  [{ net_kopecks: 150_000 }, ['accrual', 'deduction']],
  [{ gross_kopecks: -100, tax_kopecks: -13, net_kopecks: -87 }, ['reversal', 'deductionReversal']],
])('an accrual with %j has the categories %j', (amounts, expectedCategories) => {
  const transactions = listTransactions([createAccrualRecord('2026-12-10', amounts)], TIME_ZONE);
  expect(transactions.map(getTransactionCategory)).toEqual(expectedCategories);
});

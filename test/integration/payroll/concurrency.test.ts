import type { Firestore } from 'firebase-admin/firestore';
import { expect } from 'vitest';
import { MAX_BATCH_EMPLOYEE_COUNT } from '../../../functions/src/payroll/batchedTransactions';
import { importRows } from '../../../functions/src/payroll/importRows';
import { processWithdrawal } from '../../../functions/src/withdrawals/processWithdrawal';
import { replaceRunTransaction } from '../../fakes/firestoreFaults';
import { test } from './feedFixture';
import {
  createAccrualRow,
  createAccrualRows,
  createIndebtedEmployee,
  createRosterRow,
  createSettlementRow,
  listRegisterLines,
  readCollection,
} from './payrollRows';

test('two concurrent identical imports count each row once', async ({
  backend,
  employee,
  feed,
}) => {
  const rows = createAccrualRows('2026-12-14', '2026-12-18');

  const responses = await Promise.all([
    feed.postRows('accruals', rows),
    feed.postRows('accruals', rows),
  ]);

  expect(responses.map(({ body }) => [body.created_count, body.unchanged_count]).sort()).toEqual([
    [0, 5],
    [5, 0],
  ]);
  expect((await backend.getAccountSummary(employee)).balance.availableKopecks).toBe(5000_00);
});

test('two concurrent identical settlements credit once', async ({ backend, employer, feed }) => {
  const employee = await createIndebtedEmployee(backend, employer, 5000);
  const rows = [createSettlementRow('2026-12-25', 2000)];

  await Promise.all([feed.postRows('settlements', rows), feed.postRows('settlements', rows)]);

  expect((await backend.getAccountSummary(employee)).balance.outstandingKopecks).toBe(3000_00);
});

test('two concurrent closes return the same register', async ({ backend, employer, feed }) => {
  await createIndebtedEmployee(backend, employer, 7000);
  const query = { period_end: '2026-12-15' };

  const responses = await Promise.all([feed.closeRegister(query), feed.closeRegister(query)]);

  expect(responses.map(listRegisterLines)).toEqual(
    Array(2).fill(['0042 5000.00 2000.00 0.00 0.00']),
  );
});

test('an interrupted import is completed by sending it again', async ({
  backend,
  employer,
  employee,
  feed,
}) => {
  const numbers = Array.from({ length: MAX_BATCH_EMPLOYEE_COUNT + 20 }, (_, index) => ({
    personnel_no: index,
  }));
  await feed.postRows(
    'roster',
    numbers.map((number) => createRosterRow(employee, number)),
  );
  const rows = numbers.map((number) => createAccrualRow('2026-12-18', number));
  // The first transaction commits, but its acknowledgement is lost; no later one starts.
  let firstCommit: Promise<unknown> | undefined;
  const runTransaction: Firestore['runTransaction'] = async (runAttempt) => {
    await (firstCommit ??= backend.firestore.runTransaction(runAttempt));
    throw new Error('Connection lost');
  };
  const context = {
    ...backend,
    firestore: replaceRunTransaction(backend.firestore, runTransaction),
  };
  await expect(
    importRows(context, {
      employerId: employer.employerId,
      kind: 'accruals',
      rows,
      exportedAt: backend.clock(),
    }),
  ).rejects.toThrow('Connection lost');
  const committedCount = (await readCollection(backend, 'accruals')).length;
  expect(committedCount).toBeGreaterThan(0);
  expect(committedCount).toBeLessThan(rows.length);

  const { body } = await feed.postRows('accruals', rows);

  expect(body).toMatchObject({
    created_count: rows.length - committedCount,
    unchanged_count: committedCount,
  });
  const employments = await readCollection(backend, 'employments');
  expect(employments.map(({ monthly_totals }) => monthly_totals['2026-12'].net_kopecks)).toEqual(
    Array(rows.length).fill(2000_00),
  );
});

test('an import concurrent with a withdrawal loses neither', async ({
  backend,
  employer,
  feed,
}) => {
  const employee = await backend.createFundedEmployee({ employer, personnelNo: '0042' });
  const withdrawalId = await backend.requestWithdrawal(employee, 4900_00);

  await Promise.all([
    processWithdrawal(backend, withdrawalId),
    feed.postRows('accruals', createAccrualRows('2026-12-07', '2026-12-09')),
  ]);

  expect((await backend.getWithdrawal(withdrawalId)).status).toBe('paid');
  expect((await backend.getAccountSummary(employee)).balance).toMatchObject({
    periodNetKopecks: 16_000_00,
    outstandingKopecks: 5000_00,
    availableKopecks: 3000_00,
  });
});

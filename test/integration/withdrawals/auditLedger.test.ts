import { expect, it, vi } from 'vitest';
import { auditLedger } from '../../../functions/src/audit/auditLedger';
import { importRows } from '../../../functions/src/payroll/importRows';
import { getAccruals, getEmployments } from '../../../functions/src/platform/collections';
import { replaceRunTransaction } from '../../fakes/firestoreFaults';
import { createRandomPhone } from '../../support/randomData';
import { createPayoutScenario, PAID } from './payoutScenario';

it('reports a debt that is wrong by one kopeck', async () => {
  const { context, employee, submitWithdrawal } = await createPayoutScenario();
  await submitWithdrawal();
  const { employmentId } = employee;
  await context.firestore.doc(`employments/${employmentId}`).update({ debt_kopecks: 4_999_99 });

  expect(await auditLedger(context)).toEqual({
    employment_count: 1,
    mismatches: [
      { employment_id: employmentId, field: 'debt_kopecks', stored: 4_999_99, expected: 5_000_00 },
    ],
  });
});

it.each([
  [2_000_01, ['open_days', 'monthly_totals']],
  ['2000', ['records']],
])('reports an accrual whose net was changed to %j', async (netKopecks, expectedFields) => {
  const { context, listLedgerMismatches } = await createPayoutScenario();
  const accruals = await getAccruals(context.firestore).withConverter(null).limit(1).get();
  await accruals.docs[0]?.ref.update({ net_kopecks: netKopecks });

  expect((await listLedgerMismatches()).map(({ field }) => field)).toEqual(expectedFields);
});

it('checks every employment of every batch, for one employer or all', async () => {
  const { backend, employee } = await createPayoutScenario();
  const { employerId } = await backend.createEmployer();
  const rows = Array.from({ length: 1001 }, (_, index) => ({
    personnel_no: String(index + 1),
    full_name: 'Ветров Олег Ильич',
    birth_date: '1990-03-15',
    phone: createRandomPhone(),
  }));
  await importRows(backend, { employerId, kind: 'roster', rows, exportedAt: backend.clock() });
  const accrual = { work_date: '2026-10-07', gross_rub: 2299, tax_rub: 299, pension_rub: 502 };
  await importRows(backend, {
    employerId,
    kind: 'accruals',
    rows: rows.map(({ personnel_no }) => ({ personnel_no, ...accrual })),
    exportedAt: backend.clock(),
  });

  // An employment whose accruals are missed would be a mismatch.
  for (const [filter, expectedCount] of [
    [{}, 1002],
    [{ employerId }, 1001],
    [{ employerId: employee.employer.employerId }, 1],
  ] as const) {
    expect(await auditLedger(backend, filter)).toEqual({
      employment_count: expectedCount,
      mismatches: [],
    });
  }
});

it('reports no mismatch when a withdrawal is paid between its reads', async () => {
  const { context, submitWithdrawal, readOutcome } = await createPayoutScenario();
  let withdrawalId = '';
  // The employments are read first, and each query for records waits until the withdrawal is paid.
  const firestore = replaceRunTransaction(context.firestore, (readBatch, options) =>
    context.firestore.runTransaction(async (transaction) => {
      const { docs } = await transaction.get(getEmployments(context.firestore));
      vi.spyOn(transaction, 'getAll').mockResolvedValue(docs);
      withdrawalId = await submitWithdrawal();
      return readBatch(transaction);
    }, options),
  );

  const audit = await auditLedger({ ...context, firestore });

  expect(await readOutcome(withdrawalId)).toMatchObject(PAID);
  expect(audit).toEqual({ employment_count: 1, mismatches: [] });
});

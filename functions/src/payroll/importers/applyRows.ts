import type { Transaction } from 'firebase-admin/firestore';
import { writeLedgerUpdate } from '../../employments/writeLedgerUpdate';
import {
  mapBatches,
  MAX_BATCH_ROW_COUNT,
  readDocuments,
  runBatchTransaction,
} from '../batchedTransactions';
import type { RowResult } from '../importReport';
import { getPartialEmployments, listEmploymentFields } from '../partialEmployments';
import { getDueUpdate } from '../payrollContext';
import type { EmployeeRows, ImportContext, RowImporter } from './RowImporter';

type ApplierLoader<Values> = Pick<RowImporter<never, Values>, 'listChangedMonths' | 'loadApplier'>;

async function applyBatch<Values>(
  context: ImportContext,
  importer: ApplierLoader<Values>,
  transaction: Transaction,
  batch: EmployeeRows<Values>[],
): Promise<RowResult[]> {
  const months = batch.flatMap(({ rows }) =>
    rows.flatMap(({ values }) => importer.listChangedMonths(values)),
  );
  const storedEmployments = await readDocuments(
    transaction,
    getPartialEmployments(context.firestore),
    batch.map(({ employmentId }) => employmentId),
    listEmploymentFields(months),
  );
  const employees = batch.map((employee) => {
    const stored = storedEmployments.get(employee.employmentId);
    const dueUpdate = stored && getDueUpdate(context, stored);
    return { ...employee, employment: dueUpdate?.employment, closures: dueUpdate?.closures ?? [] };
  });
  const applier = await importer.loadApplier(context, transaction, employees);

  const results: RowResult[] = [];
  for (const employee of employees) {
    let isChanged = false;
    for (const row of employee.rows) {
      const { outcome, ledgerUpdate, write } = applier.applyRow(row.values, employee);
      if (ledgerUpdate) {
        isChanged = true;
        employee.employment = ledgerUpdate.employment;
        employee.closures.push(...ledgerUpdate.closures);
      }
      if (!context.isDryRun) write?.();
      results.push({ rowNumber: row.rowNumber, outcome });
      const isWritten = outcome === 'created' || outcome === 'updated';
      for (const rowNumber of row.duplicateRowNumbers) {
        results.push({ rowNumber, outcome: isWritten ? 'unchanged' : outcome });
      }
    }
    const { employmentId, employment, closures } = employee;
    if (isChanged && employment && !context.isDryRun) {
      const stored = storedEmployments.get(employmentId);
      writeLedgerUpdate(context, transaction, employmentId, { employment, closures }, stored);
    }
  }
  if (!context.isDryRun) applier.flushWrites?.();
  return results;
}

/** Commits each record together with its employment, so an interruption leaves every balance exact. */
export function applyRows<Values>(
  context: ImportContext,
  importer: ApplierLoader<Values>,
  employees: EmployeeRows<Values>[],
): Promise<RowResult[]> {
  const countRows = ({ rows }: EmployeeRows<Values>): number => rows.length;
  return mapBatches(
    employees,
    async (batch) => {
      const results: RowResult[][] = [];
      const maxRowCount = Math.max(...batch.map(countRows));
      // Only years of history of a single employee take more than one iteration.
      for (let offset = 0; offset < maxRowCount; offset += MAX_BATCH_ROW_COUNT) {
        const slice = batch.map((employee) => ({
          ...employee,
          rows: employee.rows.slice(offset, offset + MAX_BATCH_ROW_COUNT),
        }));
        results.push(
          await runBatchTransaction(context, (transaction) =>
            applyBatch(context, importer, transaction, slice),
          ),
        );
      }
      return results.flat();
    },
    countRows,
  );
}

import { getEmploymentId } from '../../platform/documentIds';
import type { RowProblem, RowResult } from '../importReport';
import { toRowProblem } from '../rows/cellSchemas';
import { hasSameValues } from './rowChecks';
import type { EmployeeRows, ImportContext, RowImporter, SourceRow, ValidRow } from './RowImporter';

function compareKeys(a: { key: string }, b: { key: string }): number {
  return a.key === b.key ? 0 : a.key < b.key ? -1 : 1;
}

/** Sorts rows by key and merges identical ones. Rows that share only the key go to `rejections`. */
function mergeDuplicates<Values extends object>(
  rows: ValidRow<Values>[],
  rejections: RowResult[],
): ValidRow<Values>[] {
  const mergedRows: ValidRow<Values>[] = [];
  const conflictByKey = new Map<string, RowProblem>();
  for (const row of rows.sort(compareKeys)) {
    const firstRow = mergedRows.at(-1);
    if (firstRow?.key !== row.key) {
      mergedRows.push(row);
      continue;
    }
    firstRow.duplicateRowNumbers.push(row.rowNumber);
    if (!conflictByKey.has(row.key) && !hasSameValues(row.values, firstRow.values)) {
      conflictByKey.set(row.key, {
        column: 'personnel_no',
        code: 'conflicting_rows',
        message: `Rows ${firstRow.rowNumber} and ${row.rowNumber} have the same key and different values; send one row`,
      });
    }
  }
  for (const { key, rowNumber } of rows) {
    const conflict = conflictByKey.get(key);
    if (conflict) rejections.push({ rowNumber, outcome: [conflict] });
  }
  return mergedRows.filter(({ key }) => !conflictByKey.has(key));
}

/** Validates `sourceRows` without reading the database, and groups the valid ones by employee. */
export function groupRows<Row extends { personnel_no: string }, Values extends object>(
  context: ImportContext,
  importer: RowImporter<Row, Values>,
  sourceRows: SourceRow[],
): { employees: EmployeeRows<Values>[]; rejections: RowResult[] } {
  const rejections: RowResult[] = [];
  const employeesById = new Map<string, EmployeeRows<Values>>();
  const idsByPersonnelNumber = new Map<string, string>();

  function getEmployeeRows(personnelNumber: string): ValidRow<Values>[] {
    const employmentId =
      idsByPersonnelNumber.get(personnelNumber) ??
      getEmploymentId(context.employerId, personnelNumber);
    const employee = employeesById.get(employmentId) ?? { employmentId, personnelNumber, rows: [] };
    idsByPersonnelNumber.set(personnelNumber, employmentId);
    employeesById.set(employmentId, employee);
    return employee.rows;
  }

  function addRow(sourceRow: SourceRow): RowProblem[] {
    if ('problem' in sourceRow) return [sourceRow.problem];
    const parsed = importer.rowSchema.safeParse(sourceRow.cells);
    if (!parsed.success) return parsed.error.issues.map(toRowProblem);
    const result = importer.validateRow(parsed.data, context);
    if ('code' in result) return [result];
    getEmployeeRows(parsed.data.personnel_no).push({
      rowNumber: sourceRow.rowNumber,
      duplicateRowNumbers: [],
      ...result,
    });
    return [];
  }

  for (const sourceRow of sourceRows) {
    const problems = addRow(sourceRow);
    if (problems.length > 0) rejections.push({ rowNumber: sourceRow.rowNumber, outcome: problems });
  }
  const employees = [...employeesById.values()]
    .map((employee) => ({ ...employee, rows: mergeDuplicates(employee.rows, rejections) }))
    .filter(({ rows }) => rows.length > 0);
  return { employees, rejections };
}

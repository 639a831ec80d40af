import type { RowProblem } from '../importReport';
import { quoteValue } from '../rows/cellSchemas';
import type { RowEffect } from './RowImporter';

/** Compares the properties of `values`; `other` can have more. */
export function hasSameValues<Values extends object>(values: Values, other: Values): boolean {
  return (Object.keys(values) as (keyof Values)[]).every((key) => values[key] === other[key]);
}

export function rejectRow(problem: RowProblem): RowEffect {
  return { outcome: [problem] };
}

export function describeUnknownEmployee(personnelNumber: string): string {
  return `personnel_no=${quoteValue(personnelNumber)} is not in the roster; import the roster first`;
}

export function rejectUnknownEmployee(personnelNumber: string): RowEffect {
  return rejectRow({
    column: 'personnel_no',
    code: 'unknown_personnel_no',
    message: describeUnknownEmployee(personnelNumber),
  });
}

/**
 * Returns the effect of a row that must not replace its stored record, or undefined for a
 * correction. `confirmRecord` stores the time of a newer export with the same values; without it,
 * a delayed export from between the two would overwrite them.
 */
export function compareExports(comparison: {
  exportedAt: Date;
  storedExportedAt: Date;
  isUnchanged: boolean;
  confirmRecord: NonNullable<RowEffect['write']>;
}): RowEffect | undefined {
  const { exportedAt, storedExportedAt, isUnchanged, confirmRecord } = comparison;
  if (exportedAt < storedExportedAt) return { outcome: 'stale' };
  if (exportedAt > storedExportedAt) {
    return isUnchanged ? { outcome: 'unchanged', write: confirmRecord } : undefined;
  }
  if (isUnchanged) return { outcome: 'unchanged' };
  return rejectRow({
    column: null,
    code: 'export_conflict',
    message: `exported_at=${exportedAt.toISOString()} was already imported with other values; send a correction with a later exported_at`,
  });
}

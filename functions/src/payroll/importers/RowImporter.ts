import type { CalendarMonth, Employment, LedgerUpdate } from '@poluchka/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type * as z from 'zod';
import type { RowProblem, RowResult } from '../importReport';
import type { PayrollContext } from '../payrollContext';

export interface ImportContext extends PayrollContext {
  exportedAt: Date;
  importedAt: Date;
  isDryRun: boolean;
}

/** A row of any file format, before validation. */
export type SourceRow = { rowNumber: number } & ({ cells: unknown } | { problem: RowProblem });

interface KeyedValues<Values> {
  /** Identifies the record within its employment. Rows are applied in key order. */
  key: string;
  /** Only primitive properties. */
  values: Values;
}

export interface ValidRow<Values> extends KeyedValues<Values> {
  rowNumber: number;
  /** Later rows of the same request with the same key and values. */
  duplicateRowNumbers: number[];
}

export interface EmployeeRows<Values> {
  employmentId: string;
  personnelNumber: string;
  rows: ValidRow<Values>[];
}

/** The rows of an employee within one attempt of a transaction. */
export interface EmployeeImport<Values> extends EmployeeRows<Values> {
  /** The state after the due closures and the rows applied so far. Undefined before enrolment. */
  employment: Employment | undefined;
}

export interface RowEffect {
  outcome: RowResult['outcome'];
  ledgerUpdate?: LedgerUpdate;
  /** Writes every document other than the employment and its closures. A dry run omits it. */
  write?(): void;
}

interface RowApplier<Values> {
  applyRow(values: Values, employee: EmployeeImport<Values>): RowEffect;
  /** Writes the documents that several rows share, once. */
  flushWrites?(): void;
}

/** What distinguishes one kind of import from another. */
export interface RowImporter<Row extends { personnel_no: string }, Values> {
  rowSchema: z.ZodType<Row>;
  /** Applies the rules and defaults that need no stored record. */
  validateRow(row: Row, context: ImportContext): KeyedValues<Values> | RowProblem;
  /** The entries of `monthly_totals` that the row can change. No others are read. */
  listChangedMonths(values: Values): CalendarMonth[];
  /** Reads the stored records that the rows of `employees` can replace. */
  loadApplier(
    context: ImportContext,
    transaction: Transaction,
    employees: EmployeeImport<Values>[],
  ): Promise<RowApplier<Values>>;
}

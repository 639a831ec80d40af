import { idSchema, instantSchema } from '@poluchka/domain';
import * as z from 'zod';
import { defineCollection } from '../platform/collections';
import type { ServerContext } from '../platform/serverContext';
import { accrualImporter } from './importers/accrualImporter';
import { applyRows } from './importers/applyRows';
import { groupRows } from './importers/groupRows';
import { rosterImporter } from './importers/rosterImporter';
import type { ImportContext, RowImporter, SourceRow } from './importers/RowImporter';
import { settlementImporter } from './importers/settlementImporter';
import {
  createImportReport,
  importCountsSchema,
  type ImportReport,
  type RowResult,
} from './importReport';
import { loadPayrollContext } from './payrollContext';
import { IMPORT_KINDS, type ImportKind } from './rows/rowSchemas';

/** `payrollImports/{import_id}`. Row errors are not stored, because they quote personal data. */
const getPayrollImports = defineCollection(
  'payrollImports',
  importCountsSchema.extend({
    employer_id: idSchema,
    kind: z.enum(IMPORT_KINDS),
    exported_at: instantSchema,
    imported_at: instantSchema,
  }),
);

interface ImportRequest<Row = unknown> {
  employerId: string;
  kind: ImportKind;
  rows: Row[];
  exportedAt: Date;
  isDryRun?: boolean;
}

type RowPipeline = (context: ImportContext, rows: SourceRow[]) => Promise<RowResult[]>;

function createPipeline<Row extends { personnel_no: string }, Values extends object>(
  importer: RowImporter<Row, Values>,
): RowPipeline {
  return async (context, rows) => {
    const { employees, rejections } = groupRows(context, importer, rows);
    return rejections.concat(await applyRows(context, importer, employees));
  };
}

const PIPELINE_BY_KIND: Record<ImportKind, RowPipeline> = {
  roster: createPipeline(rosterImporter),
  accruals: createPipeline(accrualImporter),
  settlements: createPipeline(settlementImporter),
};

/** Applies the valid rows and reports the others. Repeating a request is safe. */
export async function importSourceRows(
  context: ServerContext,
  { employerId, kind, rows, exportedAt, isDryRun = false }: ImportRequest<SourceRow>,
): Promise<ImportReport> {
  const importedAt = context.clock();
  const payrollContext = await loadPayrollContext(context, employerId);
  const results = await PIPELINE_BY_KIND[kind](
    { ...payrollContext, exportedAt, importedAt, isDryRun },
    rows,
  );
  const reference = getPayrollImports(context.firestore).doc();
  const report = createImportReport(reference.id, results);
  if (!isDryRun) {
    await reference.set({
      ...importCountsSchema.parse(report),
      employer_id: employerId,
      kind,
      exported_at: exportedAt,
      imported_at: importedAt,
    });
  }
  return report;
}

/** Imports row objects whose keys are the column names. */
export function importRows(context: ServerContext, request: ImportRequest): Promise<ImportReport> {
  const rows = request.rows.map((cells, index) => ({ rowNumber: index + 1, cells }));
  return importSourceRows(context, { ...request, rows });
}

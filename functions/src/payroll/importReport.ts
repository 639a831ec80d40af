import * as z from 'zod';

const MAX_REPORTED_ERROR_COUNT = 1000;

export const ROW_ERROR_CODES = [
  'invalid_row',
  'missing_value',
  'invalid_text',
  'invalid_date',
  'ambiguous_date',
  'future_date',
  'invalid_amount',
  'ambiguous_amount',
  'fractional_kopecks',
  'amount_out_of_range',
  'net_too_high',
  'invalid_phone',
  'invalid_status',
  'unknown_personnel_no',
  'personnel_no_reused',
  'conflicting_rows',
  'export_conflict',
  'period_end_required',
  'future_period_end',
  'period_end_mismatch',
] as const;
export type RowErrorCode = (typeof ROW_ERROR_CODES)[number];

const rowErrorSchema = z.object({
  row_number: z
    .int()
    .positive()
    .describe('The row as a spreadsheet numbers it, or the position in the JSON array, from 1'),
  column: z.string().nullable().describe('Null when the error concerns the whole row'),
  code: z.enum(ROW_ERROR_CODES),
  message: z.string(),
});
type RowError = z.infer<typeof rowErrorSchema>;
export type RowProblem = Omit<RowError, 'row_number'>;

const countSchema = z.int().nonnegative();

export const importCountsSchema = z.object({
  row_count: countSchema.describe('Data rows: the sum of the other five counts'),
  created_count: countSchema,
  updated_count: countSchema,
  unchanged_count: countSchema,
  stale_count: countSchema.describe('Rows skipped because a newer export is stored'),
  rejected_count: countSchema,
});

export const importReportSchema = z.object({
  import_id: z.string(),
  ...importCountsSchema.shape,
  errors: z.array(rowErrorSchema).max(MAX_REPORTED_ERROR_COUNT),
});
export type ImportReport = z.infer<typeof importReportSchema>;

type RowStatus = 'created' | 'updated' | 'unchanged' | 'stale';

export interface RowResult {
  rowNumber: number;
  /** The status of an accepted row, or the problems of a rejected one. */
  outcome: RowStatus | RowProblem[];
}

export function createImportReport(importId: string, results: RowResult[]): ImportReport {
  const countRows = (status: RowStatus): number =>
    results.filter(({ outcome }) => outcome === status).length;
  const rejections = results
    .flatMap(({ rowNumber, outcome }) => (Array.isArray(outcome) ? { rowNumber, outcome } : []))
    .sort((a, b) => a.rowNumber - b.rowNumber);
  return {
    import_id: importId,
    row_count: results.length,
    created_count: countRows('created'),
    updated_count: countRows('updated'),
    unchanged_count: countRows('unchanged'),
    stale_count: countRows('stale'),
    rejected_count: rejections.length,
    errors: rejections
      .slice(0, MAX_REPORTED_ERROR_COUNT)
      .flatMap(({ rowNumber, outcome }) =>
        outcome.map((problem) => ({ row_number: rowNumber, ...problem })),
      )
      .slice(0, MAX_REPORTED_ERROR_COUNT),
  };
}

import {
  formatDecimalRubles,
  KOPECKS_PER_RUBLE,
  type Kopecks,
  type Language,
} from '@poluchka/domain';
import { stringify as stringifyCsv } from 'csv-stringify/sync';
import * as z from 'zod';
import type { FileFormat } from '../files/fileFormats';
import type { RegisterRow } from './registerRules';

const rublesSchema = z.string().regex(/^\d+\.\d{2}$/);

// `title` is the Russian header of the column.
const registerRowSchema = z.object({
  personnel_no: z.string().meta({ title: 'Табельный номер' }),
  full_name: z.string().meta({ title: 'ФИО' }),
  withholding_rub: rublesSchema.meta({
    title: 'К удержанию',
    description: 'Withhold from the salary for this period',
  }),
  carry_over_rub: rublesSchema.meta({
    title: 'Остаток долга',
    description: 'Debt that this register does not request',
  }),
  in_flight_rub: rublesSchema.meta({
    title: 'Выплата в обработке',
    description: 'An unfinished withdrawal with its fee; a later register requests it once paid',
  }),
  refund_due_rub: rublesSchema.meta({
    title: 'К возврату сотруднику',
    description: 'Withheld in excess earlier; add it to this salary',
  }),
});
type ColumnName = keyof typeof registerRowSchema.shape;
const COLUMN_NAMES = registerRowSchema.keyof().options;

export const registerSchema = z.object({ rows: z.array(registerRowSchema) });

function toRecords<Amount>(
  rows: RegisterRow[],
  formatAmount: (amount: Kopecks) => Amount,
): Record<ColumnName, string | Amount>[] {
  return rows.map((row) => ({
    personnel_no: row.personnel_no,
    full_name: row.full_name,
    withholding_rub: formatAmount(row.requested_withholding_kopecks),
    carry_over_rub: formatAmount(row.carry_over_kopecks),
    in_flight_rub: formatAmount(row.in_flight_kopecks),
    refund_due_rub: formatAmount(row.refund_due_kopecks),
  }));
}

function listColumns(language: Language): { key: ColumnName; header: string | undefined }[] {
  return COLUMN_NAMES.map((key) => ({
    key,
    header: language === 'ru' ? registerRowSchema.shape[key].meta()?.title : key,
  }));
}

/** A Russian Excel expects a byte order mark, semicolons and decimal commas. */
function formatCsv(rows: RegisterRow[], language: Language): string {
  return stringifyCsv(
    toRecords(rows, (amount) => formatDecimalRubles(amount).replace('.', ',')),
    {
      bom: true,
      columns: listColumns(language),
      delimiter: ';',
      escape_formulas: true,
      header: true,
      record_delimiter: 'windows',
    },
  );
}

async function formatXlsx(rows: RegisterRow[], language: Language): Promise<Uint8Array> {
  const { writeXlsx } = await import('hucre/xlsx');
  const headerCell = { style: { font: { bold: true } } };
  return writeXlsx({
    sheets: [
      {
        name: language === 'ru' ? 'Реестр удержаний' : 'Withholding register',
        columns: listColumns(language).map((column) => ({
          ...column,
          width: column.key === 'full_name' ? 40 : 24,
          numFmt: column.key.endsWith('_rub') ? '#,##0.00' : '@',
        })),
        data: toRecords(rows, (amount) => amount / KOPECKS_PER_RUBLE),
        cells: new Map(COLUMN_NAMES.map((_, index) => [`0,${index}`, headerCell])),
        freezePane: { rows: 1 },
      },
    ],
  });
}

/** `language` selects the headers of a CSV or XLSX file. */
export async function formatRegister(
  rows: RegisterRow[],
  format: FileFormat,
  language: Language,
): Promise<Buffer> {
  switch (format) {
    case 'json':
      return Buffer.from(JSON.stringify({ rows: toRecords(rows, formatDecimalRubles) }));
    case 'csv':
      return Buffer.from(formatCsv(rows, language));
    case 'xlsx':
      return Buffer.from(await formatXlsx(rows, language));
  }
}

import { stringify as stringifyCsv } from 'csv-stringify/sync';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { writeXlsx, type CellValue, type WriteSheet } from 'hucre/xlsx';
import { MEDIA_TYPES, type FileFormat } from '../../../functions/src/payroll/files/fileFormats';

export interface PayrollFile {
  body: Buffer;
  contentType: string;
}

export function createJsonFile(rows: unknown): PayrollFile {
  return { body: Buffer.from(JSON.stringify(rows)), contentType: MEDIA_TYPES.json };
}

export function createCsvFile(text: string): PayrollFile {
  return { body: Buffer.from(text), contentType: MEDIA_TYPES.csv };
}

export async function createXlsxFile(
  sheets: WriteSheet[],
  dateSystem?: '1904',
): Promise<PayrollFile> {
  return {
    body: Buffer.from(await writeXlsx({ sheets, dateSystem })),
    contentType: MEDIA_TYPES.xlsx,
  };
}

/** Changes the names and the XML of the parts of a workbook, to imitate another producer. */
export function rewriteXlsxParts(
  file: PayrollFile,
  rewritePart: (name: string, xml: string) => [name: string, xml: string],
): PayrollFile {
  const parts = Object.entries(unzipSync(file.body))
    .map(([name, bytes]) => rewritePart(name, strFromU8(bytes)))
    .map(([name, xml]) => [name, strToU8(xml)]);
  return { ...file, body: Buffer.from(zipSync(Object.fromEntries(parts))) };
}

/** Every row must have the keys of the first, in the same order. */
export async function encodeRows(rows: object[], format: FileFormat): Promise<PayrollFile> {
  if (format === 'json') return createJsonFile(rows);
  const table: CellValue[][] = [Object.keys(rows[0] ?? {}), ...rows.map(Object.values)];
  return format === 'csv'
    ? createCsvFile(stringifyCsv(table))
    : createXlsxFile([{ name: 'Лист1', rows: table }]);
}

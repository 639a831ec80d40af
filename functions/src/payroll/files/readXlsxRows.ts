import { readXlsx, streamXlsxRows } from 'hucre/xlsx';
import { FeedError } from '../FeedError';
import type { SourceRow } from '../importers/RowImporter';
import { quoteValue, UNCALCULATED_FORMULA } from '../rows/cellSchemas';
import type { ImportKind } from '../rows/rowSchemas';
import { prepareWorkbook } from './prepareWorkbook';
import { createMissingHeaderError, MAX_HEADER_ROW_NUMBER, TableReader } from './TableReader';

async function listVisibleSheetNames(body: Buffer): Promise<string[]> {
  const names: string[] = [];
  await readXlsx(body, {
    sheets({ name, hidden, veryHidden }) {
      if (!hidden && !veryHidden) names.push(name);
      return false;
    },
  });
  return names;
}

async function readSheet(kind: ImportKind, body: Buffer, sheet: string): Promise<TableReader> {
  // A sheet does not store its empty cells.
  const reader = new TableReader(kind, null);
  for await (const { index, values } of streamXlsxRows(body, { sheet })) {
    if (!reader.hasHeader && index >= MAX_HEADER_ROW_NUMBER) break;
    reader.addRow(index + 1, values);
  }
  return reader;
}

/** The row stream reports a formula without a result as an empty cell, which would mean zero tax. */
async function readRowsWithFormulas(
  kind: ImportKind,
  body: Buffer,
  sheetName: string,
  maxRows: number | undefined,
): Promise<SourceRow[]> {
  const reader = new TableReader(kind, null);
  const [sheet] = (await readXlsx(body, { sheets: [sheetName], maxRows })).sheets;
  sheet?.rows.forEach((values, rowIndex) => {
    const cells = values.map((value, columnIndex) =>
      value === null && sheet.cells?.get(`${rowIndex},${columnIndex}`)?.formula !== undefined
        ? UNCALCULATED_FORMULA
        : value,
    );
    reader.addRow(rowIndex + 1, cells);
  });
  return reader.rows;
}

async function readWorkbook(kind: ImportKind, body: Buffer): Promise<SourceRow[]> {
  const { bytes, hasUncalculatedFormula } = await prepareWorkbook(body);
  const readersBySheet = new Map<string, TableReader>();
  for (const name of await listVisibleSheetNames(bytes)) {
    readersBySheet.set(name, await readSheet(kind, bytes, name));
  }
  const readers = [...readersBySheet.values()];
  if (!readers.some(({ hasHeader }) => hasHeader)) throw createMissingHeaderError(readers);

  const tables = [...readersBySheet].filter(([, { rows }]) => rows.length > 0);
  if (tables.length > 1) {
    const names = tables.map(([name]) => quoteValue(name)).join(', ');
    throw new FeedError(
      'invalid_file',
      `Sheets ${names} each have rows; send one sheet per request`,
    );
  }
  if (!tables[0]) return [];
  const [sheetName, { rows }] = tables[0];
  return hasUncalculatedFormula
    ? readRowsWithFormulas(kind, bytes, sheetName, rows.at(-1)?.rowNumber)
    : rows;
}

/** Reads the only visible sheet that has the required columns. */
export async function readXlsxRows(kind: ImportKind, body: Buffer): Promise<SourceRow[]> {
  try {
    return await readWorkbook(kind, body);
  } catch (error) {
    if (error instanceof FeedError) throw error;
    throw new FeedError(
      'invalid_file',
      `The body is not a readable workbook; save it as .xlsx without a password. ${String(error)}`,
    );
  }
}

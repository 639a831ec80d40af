import { readXlsx, streamXlsxRows } from 'hucre/xlsx';
import { fromBufferPromise as openZipBuffer } from 'yauzl';
import { FeedError } from '../FeedError';
import type { SourceRow } from '../importers/RowImporter';
import { quoteValue } from '../rows/cellSchemas';
import type { ImportKind } from '../rows/rowSchemas';
import { assertWithinLimit } from './fileLimits';
import { createMissingHeaderError, MAX_HEADER_ROW_NUMBER, TableReader } from './TableReader';

/** Inflates the archive without keeping it, because the sizes in its headers can be false. */
async function assertUnpackedSize(body: Buffer): Promise<void> {
  const archive = await openZipBuffer(body, { validateEntrySizes: false });
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    assertWithinLimit('unpackedBytes', byteCount + entry.uncompressedSize);
    for await (const chunk of await archive.openReadStreamPromise(entry)) {
      byteCount += (chunk as Buffer).length;
      assertWithinLimit('unpackedBytes', byteCount);
    }
  }
}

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

async function readSheets(kind: ImportKind, body: Buffer): Promise<Map<string, TableReader>> {
  try {
    await assertUnpackedSize(body);
    const readersBySheet = new Map<string, TableReader>();
    for (const name of await listVisibleSheetNames(body)) {
      readersBySheet.set(name, await readSheet(kind, body, name));
    }
    return readersBySheet;
  } catch (error) {
    if (error instanceof FeedError) throw error;
    throw new FeedError(
      'invalid_file',
      `The body is not a readable workbook; save it as .xlsx without a password. ${String(error)}`,
    );
  }
}

/** Reads the only visible sheet that has the required columns. */
export async function readXlsxRows(kind: ImportKind, body: Buffer): Promise<SourceRow[]> {
  const readersBySheet = await readSheets(kind, body);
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
  return readers.flatMap(({ rows }) => rows);
}

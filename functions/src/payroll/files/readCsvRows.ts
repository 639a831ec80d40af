import { CsvError, parse as parseCsv } from 'csv-parse/sync';
import { FeedError } from '../FeedError';
import type { SourceRow } from '../importers/RowImporter';
import { isEmptyCell } from '../rows/cellSchemas';
import type { ImportKind } from '../rows/rowSchemas';
import { createMissingHeaderError, MAX_HEADER_ROW_NUMBER, TableReader } from './TableReader';

const DELIMITERS = [';', '\t', ','];

/** An unquoted delimiter shifts the later cells, so `7000,50` would be read as gross and tax. */
function describeExtraCells(
  values: string[],
  headerLength: number,
  delimiter: string,
): string | undefined {
  if (values.length <= headerLength) return undefined;
  if (delimiter !== ',' && values.slice(headerLength).every(isEmptyCell)) return undefined;
  return `The row has ${values.length} cells and the header has ${headerLength}; quote each value that contains ${JSON.stringify(delimiter)}`;
}

function readTable(kind: ImportKind, bytes: Buffer, delimiter: string): TableReader {
  const reader = new TableReader(kind);
  try {
    parseCsv(bytes, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      ltrim: true,
      on_record(values: string[], { records, empty_lines }) {
        // A spreadsheet counts empty lines, but not the line breaks inside a quoted cell.
        const rowNumber = records + empty_lines;
        const { headerLength = values.length } = reader;
        if (!reader.hasHeader && rowNumber > MAX_HEADER_ROW_NUMBER) {
          throw new CsvError('CSV_INVALID_COLUMN_MAPPING', 'The header was not found');
        }
        reader.addRow(rowNumber, values, describeExtraCells(values, headerLength, delimiter));
        return null;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    // Above the header, an error can mean that the file has another delimiter.
    if (reader.hasHeader) throw new FeedError('invalid_file', `Invalid CSV. ${error.message}`);
  }
  return reader;
}

/** The delimiter is the one that splits some row into the required columns. */
export function readCsvRows(kind: ImportKind, text: string): SourceRow[] {
  const bytes = Buffer.from(text);
  const readers: TableReader[] = [];
  for (const delimiter of DELIMITERS) {
    const reader = readTable(kind, bytes, delimiter);
    if (reader.hasHeader) return reader.rows;
    readers.push(reader);
  }
  throw createMissingHeaderError(readers);
}

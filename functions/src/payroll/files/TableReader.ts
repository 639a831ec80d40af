import { FeedError } from '../FeedError';
import type { SourceRow } from '../importers/RowImporter';
import { isEmptyCell } from '../rows/cellSchemas';
import type { ImportKind } from '../rows/rowSchemas';
import { createColumnResolver, listColumns, type Column } from './columns';
import { assertWithinLimit } from './fileLimits';

export const MAX_HEADER_ROW_NUMBER = 100;
const TOTAL_LABEL_PATTERN = /^\s*(итого|всего|total)(\s|:|$)/i;

function isTotalLabel(cell: unknown): boolean {
  return typeof cell === 'string' && TOTAL_LABEL_PATTERN.test(cell);
}

/** Finds the header among the rows of a CSV file or a sheet, and collects the data rows below it. */
export class TableReader {
  readonly rows: SourceRow[] = [];
  /** The number of cells in the header, or undefined until it is found. */
  headerLength: number | undefined;
  /** The required columns that the best candidate for the header lacks. */
  missingColumns: Column[];

  private readonly requiredColumns: Column[];
  private readonly resolveColumn: (header: unknown) => string | undefined;
  private readonly indexByColumn = new Map<string, number>();

  /** `absentCell` is the value of a cell past the end of its row. */
  constructor(
    kind: ImportKind,
    private readonly absentCell?: null,
  ) {
    this.resolveColumn = createColumnResolver(kind);
    this.requiredColumns = listColumns(kind).filter(({ isRequired }) => isRequired);
    this.missingColumns = this.requiredColumns;
  }

  get hasHeader(): boolean {
    return this.headerLength !== undefined;
  }

  /** A data row with a `syntaxError` is rejected with that message. */
  addRow(rowNumber: number, values: unknown[], syntaxError?: string): void {
    if (values.every(isEmptyCell)) return;
    if (!this.hasHeader) {
      this.readHeader(rowNumber, values);
      return;
    }
    const cells: Record<string, unknown> = {};
    for (const [name, index] of this.indexByColumn) cells[name] = values[index] ?? this.absentCell;

    const personnelNumber = cells.personnel_no ?? null;
    const isTotalRow = isEmptyCell(personnelNumber)
      ? values.some(isTotalLabel)
      : isTotalLabel(personnelNumber);
    const isRepeatedHeader = this.resolveColumn(personnelNumber) === 'personnel_no';
    if (isRepeatedHeader) this.assertSameHeader(rowNumber, cells);
    if (isTotalRow || isRepeatedHeader) return;

    this.rows.push(
      syntaxError
        ? { rowNumber, problem: { column: null, code: 'invalid_row', message: syntaxError } }
        : { rowNumber, cells },
    );
    assertWithinLimit('rowCount', this.rows.length);
  }

  private readHeader(rowNumber: number, values: unknown[]): void {
    const names = values.map(this.resolveColumn);
    const missingColumns = this.requiredColumns.filter(({ name }) => !names.includes(name));
    if (missingColumns.length < this.missingColumns.length) this.missingColumns = missingColumns;
    if (missingColumns.length > 0) return;

    this.headerLength = values.length;
    for (const [index, name] of names.entries()) {
      if (!name) continue;
      if (this.indexByColumn.has(name)) {
        throw new FeedError('invalid_header', `The header in row ${rowNumber} has ${name} twice`);
      }
      this.indexByColumn.set(name, index);
    }
  }

  private assertSameHeader(rowNumber: number, cells: Record<string, unknown>): void {
    if (Object.entries(cells).some(([name, cell]) => this.resolveColumn(cell) !== name)) {
      throw new FeedError(
        'invalid_header',
        `Row ${rowNumber} starts a table with other columns; send one table per request`,
      );
    }
  }
}

/** Names the columns that the closest of `readers` did not find. */
export function createMissingHeaderError(readers: TableReader[]): FeedError {
  const [missingColumns = []] = readers
    .map((reader) => reader.missingColumns)
    .sort((a, b) => a.length - b.length);
  const names = missingColumns.map(({ name, russianHeader }) => `${name} (${russianHeader})`);
  return new FeedError(
    'invalid_header',
    `No header in the first ${MAX_HEADER_ROW_NUMBER} rows has every required column; missing: ${names.join(', ')}`,
  );
}

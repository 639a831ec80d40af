import { FeedError } from '../FeedError';
import type { SourceRow } from '../importers/RowImporter';
import type { ImportKind } from '../rows/rowSchemas';
import { createColumnResolver } from './columns';
import { assertWithinLimit } from './fileLimits';

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new FeedError('invalid_file', `Invalid JSON. ${String(error)}`);
  }
}

export function readJsonRows(kind: ImportKind, text: string): SourceRow[] {
  const rows = parseJson(text);
  if (!Array.isArray(rows)) {
    throw new FeedError('invalid_file', 'The JSON body must be an array of row objects');
  }
  assertWithinLimit('rowCount', rows.length);

  const resolveColumn = createColumnResolver(kind);
  return rows.map((row: unknown, index): SourceRow => {
    const rowNumber = index + 1;
    if (typeof row !== 'object' || row === null || Array.isArray(row)) {
      return { rowNumber, cells: row };
    }
    const cells: Record<string, unknown> = {};
    for (const [key, value] of Object.entries(row)) {
      const column = resolveColumn(key);
      if (!column) continue;
      if (column in cells) {
        const message = `The row has ${column} twice`;
        return { rowNumber, problem: { column, code: 'invalid_row', message } };
      }
      cells[column] = value;
    }
    return { rowNumber, cells };
  });
}

function formatValue(value: unknown): string {
  if (value === null || value === undefined) return '-';
  if (value instanceof Date) return value.toISOString();
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function alignColumns(rows: string[][]): string {
  const widths: number[] = [];
  for (const row of rows) {
    row.forEach((cell, index) => (widths[index] = Math.max(widths[index] ?? 0, cell.length)));
  }
  const formatRow = (row: string[]): string =>
    row.map((cell, index) => cell.padEnd(widths[index] ?? 0)).join('  ');
  return rows.map((row) => formatRow(row).trimEnd()).join('\n');
}

function formatTable(rows: Record<string, unknown>[]): string {
  if (rows.length === 0) return 'No rows.';
  const names = [...new Set(rows.flatMap(Object.keys))];
  return alignColumns([names, ...rows.map((row) => names.map((name) => formatValue(row[name])))]);
}

function isTable(value: unknown): value is Record<string, unknown>[] {
  return Array.isArray(value) && typeof value[0] === 'object';
}

/** Formats an array as a table, and an object as a line per field followed by its tables. */
export function formatResult(result: object): string {
  if (Array.isArray(result)) return formatTable(result);
  const fieldLines = Object.entries(result)
    .filter(([, value]) => !isTable(value))
    .map(([name, value]) => [name, formatValue(value)]);
  const tables = Object.values(result).filter(isTable).map(formatTable);
  return [alignColumns(fieldLines), ...tables].join('\n\n');
}

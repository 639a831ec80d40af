import type * as z from 'zod';
import { ROW_SCHEMAS, type ImportKind } from '../rows/rowSchemas';

export interface Column {
  name: string;
  russianHeader: string;
  isRequired: boolean;
}

export function listColumns(kind: ImportKind): Column[] {
  return Object.entries<z.ZodType>(ROW_SCHEMAS[kind].shape).map(([name, schema]) => ({
    name,
    russianHeader: schema.meta()?.title ?? name,
    isRequired: !schema.safeParse(undefined).success,
  }));
}

/** Drops a unit, as in `К выплате, руб.`: an optional column would otherwise be ignored as extra. */
function normalizeHeader(header: string): string {
  return header
    .normalize('NFC')
    .toLowerCase()
    .replace(/[\s_.,()-]/g, '')
    .replace(/(руб|₽)$/, '');
}

/** Returns a function that maps a header or a JSON key to its column name, if it has one. */
export function createColumnResolver(kind: ImportKind): (header: unknown) => string | undefined {
  const namesByHeader = new Map<string, string>();
  for (const { name, russianHeader } of listColumns(kind)) {
    for (const header of [name, normalizeHeader(name), normalizeHeader(russianHeader)]) {
      namesByHeader.set(header, name);
    }
  }
  return (header) =>
    typeof header === 'string'
      ? (namesByHeader.get(header) ?? namesByHeader.get(normalizeHeader(header)))
      : undefined;
}

import { MIMEType, TextDecoder } from 'node:util';
import { FeedError } from '../FeedError';
import type { SourceRow } from '../importers/RowImporter';
import { quoteValue } from '../rows/cellSchemas';
import type { ImportKind } from '../rows/rowSchemas';
import { MEDIA_TYPES } from './fileFormats';
import { assertWithinLimit } from './fileLimits';
import { readCsvRows } from './readCsvRows';
import { readJsonRows } from './readJsonRows';

function parseContentType(contentType: string): MIMEType | undefined {
  try {
    return new MIMEType(contentType);
  } catch {
    return undefined;
  }
}

function decodeText(body: Buffer, mediaType: MIMEType): string {
  const charset = mediaType.params.get('charset') ?? 'utf-8';
  try {
    return new TextDecoder(charset, { fatal: true }).decode(body);
  } catch {
    throw new FeedError(
      'invalid_encoding',
      `The body is not text in charset=${charset}. Send a Windows ANSI file as Content-Type: text/csv; charset=windows-1251, Unicode text from Excel with charset=utf-16, and a workbook as ${MEDIA_TYPES.xlsx}`,
    );
  }
}

/** Converts a request body of any supported format to the rows that the import validates. */
export async function readSourceRows(
  kind: ImportKind,
  body: Buffer,
  contentType: string,
): Promise<SourceRow[]> {
  assertWithinLimit('bodyBytes', body.length);
  const mediaType = parseContentType(contentType);
  switch (mediaType?.essence) {
    case MEDIA_TYPES.json:
      return readJsonRows(kind, decodeText(body, mediaType));
    case MEDIA_TYPES.csv:
    case 'text/tab-separated-values':
      return readCsvRows(kind, decodeText(body, mediaType));
    case MEDIA_TYPES.xlsx: {
      // Every function loads this module at its cold start, and few requests need the XLSX library.
      const { readXlsxRows } = await import('./readXlsxRows');
      return readXlsxRows(kind, body);
    }
    default:
      throw new FeedError(
        'unsupported_media_type',
        `Content-Type=${quoteValue(contentType)} is not one of ${Object.values(MEDIA_TYPES).join(', ')}`,
      );
  }
}

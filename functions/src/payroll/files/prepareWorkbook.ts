import { fromBufferPromise as openZipBuffer } from 'yauzl';
import { assertWithinLimit } from './fileLimits';

/** Exceeds the length of any text that is searched for. */
const CHUNK_OVERLAP_LENGTH = 100;
const EMPTY_FORMULA_RESULT_PATTERN = /<\/(\w+:)?f>\s*(<\/|<(\w+:)?v\s*(\/>|><\/))/;

interface PreparedWorkbook {
  bytes: Buffer;
  /** Some formula has no saved result, or an empty one. */
  hasEmptyFormulaResult: boolean;
}

/** Inflates the archive without keeping it, and counts the bytes, since its headers can be false. */
async function* readArchiveChunks(body: Buffer): AsyncGenerator<[fileName: string, text: string]> {
  const archive = await openZipBuffer(body, { validateEntrySizes: false });
  let byteCount = 0;
  for await (const entry of archive.eachEntry()) {
    assertWithinLimit('unpackedBytes', byteCount + entry.uncompressedSize);
    const chunks: AsyncIterable<Buffer> = await archive.openReadStreamPromise(entry);
    let text = '';
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      assertWithinLimit('unpackedBytes', byteCount);
      text = text.slice(-CHUNK_OVERLAP_LENGTH) + chunk.toString('latin1');
      yield [entry.fileName, text];
    }
  }
}

/**
 * 1C stores `xl/SharedStrings.xml` and refers to it as `sharedStrings.xml`. Excel ignores the case,
 * but the XLSX library would read every text cell as empty. The new name keeps all ZIP offsets.
 */
function renameSharedStrings(body: Buffer): Buffer {
  const text = body.toString('latin1').replaceAll('xl/SharedStrings.xml', 'xl/sharedStrings.xml');
  return Buffer.from(text, 'latin1');
}

/** Refuses an archive that unpacks past the limit, and returns the bytes to parse. */
export async function prepareWorkbook(body: Buffer): Promise<PreparedWorkbook> {
  let hasCapitalizedReference = false;
  let hasEmptyFormulaResult = false;
  for await (const [fileName, text] of readArchiveChunks(body)) {
    hasCapitalizedReference ||= fileName.endsWith('.rels') && text.includes('SharedStrings.xml');
    hasEmptyFormulaResult ||= EMPTY_FORMULA_RESULT_PATTERN.test(text);
  }
  return {
    bytes: hasCapitalizedReference ? body : renameSharedStrings(body),
    hasEmptyFormulaResult,
  };
}

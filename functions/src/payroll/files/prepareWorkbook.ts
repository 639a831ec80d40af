import { fromBufferPromise as openZipBuffer } from 'yauzl';
import { assertWithinLimit } from './fileLimits';

/** A chunk repeats the text after the last complete cell, so that a match can span two chunks. */
const MAX_OVERLAP_LENGTH = 2000;
// The end of a formula with an absent or empty value. With `t="str"`, the empty string is its result.
const UNCALCULATED_FORMULA_PATTERN =
  /<\/(\w+:)?f>\s*(<\/|<(\w+:)?v\s*(\/>|><\/))(?<!t="str"[^>]*><f[^>]*>[^<]*<\/f><v(\/>|><\/))/;

interface PreparedWorkbook {
  bytes: Buffer;
  hasUncalculatedFormula: boolean;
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
      const overlapStart = Math.max(0, text.length - MAX_OVERLAP_LENGTH, text.lastIndexOf('</c>'));
      text = text.slice(overlapStart) + chunk.toString('latin1');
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
  let hasUncalculatedFormula = false;
  for await (const [fileName, text] of readArchiveChunks(body)) {
    hasCapitalizedReference ||= fileName.endsWith('.rels') && text.includes('SharedStrings.xml');
    hasUncalculatedFormula ||= UNCALCULATED_FORMULA_PATTERN.test(text);
  }
  return {
    bytes: hasCapitalizedReference ? body : renameSharedStrings(body),
    hasUncalculatedFormula,
  };
}

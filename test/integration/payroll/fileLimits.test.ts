import { unzipSync, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { FILE_FORMATS } from '../../../functions/src/payroll/files/fileFormats';
import { readSourceRows } from '../../../functions/src/payroll/files/readSourceRows';
import { encodeRows } from './payrollFiles';

const ROW = { personnel_no: 1, full_name: null, birth_date: null };

test.for(FILE_FORMATS)('refuses 100,001 rows of %s', async (format) => {
  const { body, contentType } = await encodeRows(Array(100_001).fill(ROW), format);

  await expect(readSourceRows('roster', body, contentType)).rejects.toThrow(
    'limit of 100,000 rows',
  );
});

test('does not count the header against the limit', async () => {
  const { body, contentType } = await encodeRows(Array(100_000).fill(ROW), 'csv');

  expect((await readSourceRows('roster', body, contentType)).length).toBe(100_000);
});

test('refuses a workbook that unpacks past 200 MB, whatever size its headers declare', async () => {
  const { body, contentType } = await encodeRows([ROW], 'xlsx');
  const padding = new Uint8Array(200 * 2 ** 20);
  const archive = Buffer.from(
    zipSync({ 'padding.xml': padding, ...unzipSync(body) }, { level: 1 }),
  );
  const expectedError = { code: 'limit_exceeded', message: expect.stringContaining('200 MB') };
  await expect(readSourceRows('roster', archive, contentType)).rejects.toMatchObject(expectedError);

  // The uncompressed size of the first entry, in its local header and in the central directory.
  const centralDirectoryOffset = archive.readUInt32LE(archive.length - 6);
  for (const offset of [22, centralDirectoryOffset + 24]) {
    expect(archive.readUInt32LE(offset)).toBe(padding.length);
    archive.writeUInt32LE(1000, offset);
  }
  await expect(readSourceRows('roster', archive, contentType)).rejects.toMatchObject(expectedError);
});

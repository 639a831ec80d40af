import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { beforeAll, describe, expect, it } from 'vitest';
import { exportApp } from '../../dev/scripts/expo';
import { containsText, listDevMarkers } from './devMarkers';

const MAX_BUNDLE_BYTES = 8_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

describe.each(['android', 'ios'] as const)('the %s release bundle', (platform) => {
  let bundle: Buffer;

  beforeAll(async () => {
    const outputDirectory = await exportApp('app', platform, `dist/${platform}`);
    const metadata = JSON.parse(
      await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'),
    );
    bundle = await readFile(path.join(outputDirectory, metadata.fileMetadata[platform].bundle));
  });

  it('is Hermes bytecode with the code and the texts of the app', () => {
    expect(bundle.subarray(0, 8).toString('hex')).toBe(HERMES_MAGIC_NUMBER);
    expect(containsText(bundle, 'next_withdrawal_sequence')).toBe(true);
    expect(containsText(bundle, 'Получка')).toBe(true);
  });

  it('contains no fake or test login', () => {
    expect(listDevMarkers(bundle)).toEqual([]);
  });

  it('is at most 8 MB', () => {
    expect(bundle.length).toBeLessThanOrEqual(MAX_BUNDLE_BYTES);
  });
});

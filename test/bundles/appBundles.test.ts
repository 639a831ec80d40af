import { beforeAll, describe, expect, it } from 'vitest';
import { containsText, listDevMarkers } from './devMarkers';
import { exportHermesBundle, MAX_BUNDLE_BYTES, PHONE_PLATFORMS } from './exportHermesBundle';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

describe.each(PHONE_PLATFORMS)('the %s release bundle', (platform) => {
  let bundle: Buffer;

  beforeAll(async () => {
    bundle = await exportHermesBundle(platform);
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

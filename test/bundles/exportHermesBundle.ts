import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { exportApp, type ExpoOptions } from '../../dev/scripts/expo';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;
export const MAX_BUNDLE_BYTES = 8_000_000;

export async function exportHermesBundle(
  platform: (typeof PHONE_PLATFORMS)[number],
  options?: ExpoOptions,
): Promise<Buffer> {
  const outputDirectory = await exportApp('app', platform, `dist/${platform}`, options);
  const metadata = JSON.parse(await readFile(path.join(outputDirectory, 'metadata.json'), 'utf8'));
  return readFile(path.join(outputDirectory, metadata.fileMetadata[platform].bundle));
}

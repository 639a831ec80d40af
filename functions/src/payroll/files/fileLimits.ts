import { FeedError } from '../FeedError';

const MEGABYTE = 1024 * 1024;

export const FILE_LIMITS = {
  bodyBytes: { maximum: 20 * MEGABYTE, description: '20 MB for the request body' },
  unpackedBytes: { maximum: 200 * MEGABYTE, description: '200 MB for an unpacked workbook' },
  rowCount: { maximum: 100_000, description: '100,000 rows' },
};

export function assertWithinLimit(name: keyof typeof FILE_LIMITS, value: number): void {
  const { maximum, description } = FILE_LIMITS[name];
  if (value > maximum) {
    throw new FeedError(
      'limit_exceeded',
      `The file exceeds the limit of ${description}; split it into several requests`,
    );
  }
}

import { DAY_MS, HOUR_MS } from '@poluchka/domain';

interface RateLimit {
  /** The number of events allowed in one window. */
  capacity: number;
  windowMs: number;
  /** The capacity is divided equally between this many documents. */
  shardCount: number;
}

export const RATE_LIMITS = {
  codesPerPhoneHourly: { capacity: 10, windowMs: HOUR_MS, shardCount: 1 },
  codesPerPhoneDaily: { capacity: 20, windowMs: DAY_MS, shardCount: 1 },
  // A workplace or a mobile operator puts many users behind one address. One address can still
  // consume only a tenth of `codesToUnknownPhones`.
  codesPerAddress: { capacity: 2_000, windowMs: DAY_MS, shardCount: 10 },
  codesToUnknownPhones: { capacity: 20_000, windowMs: DAY_MS, shardCount: 20 },
  // The user capacity is the lower one, so one account cannot block the match of a colleague.
  failedMatchesPerUser: { capacity: 10, windowMs: DAY_MS, shardCount: 1 },
  failedMatchesPerPersonnelNumber: { capacity: 15, windowMs: DAY_MS, shardCount: 1 },
} as const satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof RATE_LIMITS;

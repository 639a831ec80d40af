import { SECOND_MS, type CallableErrorCode } from '@poluchka/domain';
import type { HttpsError } from 'firebase-functions/https';
import { createRefusal } from '../platform/callable';

/** Creates a refusal of a request that the client may repeat from `retryAt`. */
export function createTemporaryRefusal(
  code: CallableErrorCode,
  retryAt: Date,
  now: Date,
): HttpsError {
  const retryAfterSeconds = Math.ceil((retryAt.getTime() - now.getTime()) / SECOND_MS);
  return createRefusal(
    { code, retryAfterSeconds },
    `Refused with code=${code}; repeat after retryAfterSeconds=${retryAfterSeconds}`,
  );
}

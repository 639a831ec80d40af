import { SECOND_MS } from '@poluchka/domain';
import pTimeout from 'p-timeout';

export const REQUEST_TIMEOUT_MS = 20 * SECOND_MS;

/** Rejects with an error whose details code is `network`. It does not cancel `request`. */
export function applyTimeout<Result>(
  request: Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return pTimeout(request, { milliseconds: timeoutMs });
}

import type { Withdrawal, WithId } from '@poluchka/domain';
import { doc, runTransaction, serverTimestamp, type Firestore } from 'firebase/firestore';
import { getServerTime } from '../clock/serverClock';
import { getOptionalData, getWithdrawals } from '../firebase/collections';
import { isPermissionDenied } from '../firebase/errorDetails';
import { applyTimeout } from '../firebase/requestTimeout';

/** The fields that the app writes, with the document id. */
export type WithdrawalRequest = WithId<
  Pick<
    Withdrawal,
    'user_id' | 'employment_id' | 'card_id' | 'amount_kopecks' | 'fee_kopecks' | 'request_id'
  >
>;

export type RequestResult =
  | { outcome: 'submitted'; withdrawal: WithId<Withdrawal> }
  /** The server has not stored the request. */
  | { outcome: 'not_sent' }
  /** The security rules refused it: the fee, the card or the employment changed. */
  | { outcome: 'rejected' }
  /** A request with another `request_id` has the same id. */
  | { outcome: 'conflict' }
  /** The commit was sent and its response was lost. */
  | { outcome: 'unknown' };

// By default the SDK retries with backoff, which could commit after the user has given up.
const SINGLE_ATTEMPT = { maxAttempts: 1 };

function getStoredResult(
  request: WithdrawalRequest,
  withdrawal: WithId<Withdrawal> | null,
): RequestResult {
  if (!withdrawal) return { outcome: 'not_sent' };
  return withdrawal.request_id === request.request_id
    ? { outcome: 'submitted', withdrawal }
    : { outcome: 'conflict' };
}

/** Finds out, without writing, whether the server has stored `request`. Never rejects. */
export async function findRequestResult(
  firestore: Firestore,
  request: WithdrawalRequest,
): Promise<RequestResult> {
  const reference = doc(getWithdrawals(firestore), request.id);
  try {
    // `getDocFromServer` can answer from an open listener, whose snapshot may precede the commit.
    const snapshot = await applyTimeout(
      runTransaction(firestore, (transaction) => transaction.get(reference), SINGLE_ATTEMPT),
    );
    return getStoredResult(request, getOptionalData(snapshot));
  } catch {
    return { outcome: 'unknown' };
  }
}

/**
 * Creates the withdrawal unless its id exists or `Date.now()` has passed `deadlineMs`. Unlike
 * `setDoc`, it never queues. Never rejects.
 */
export async function sendWithdrawalRequest(
  firestore: Firestore,
  request: WithdrawalRequest,
  deadlineMs: number,
): Promise<RequestResult> {
  const { id, ...fields } = request;
  const reference = doc(getWithdrawals(firestore), id);
  let isCommitSent = false;
  try {
    // The commit has only the timeout of the SDK, which aborts it; `applyTimeout` would not.
    return await runTransaction<RequestResult>(
      firestore,
      async (transaction) => {
        const stored = getOptionalData(await applyTimeout(transaction.get(reference)));
        // Timers stop while the app is suspended, so the read can also resolve after the deadline.
        if (stored || Date.now() > deadlineMs) return getStoredResult(request, stored);
        transaction.set(reference, {
          ...fields,
          status: 'requested',
          created_at: serverTimestamp(),
        });
        isCommitSent = true;
        return {
          outcome: 'submitted',
          withdrawal: { ...request, status: 'requested', created_at: getServerTime() },
        };
      },
      SINGLE_ATTEMPT,
    );
  } catch (error) {
    if (!isPermissionDenied(error)) return { outcome: isCommitSent ? 'unknown' : 'not_sent' };
    if (!isCommitSent) return { outcome: 'rejected' };
    // The HTTP stack can repeat a commit that succeeded, and the rules deny the repetition.
    const result = await findRequestResult(firestore, request);
    return result.outcome === 'not_sent' ? { outcome: 'rejected' } : result;
  }
}

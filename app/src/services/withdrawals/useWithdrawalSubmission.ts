import { getWithdrawalId, SECOND_MS, type Kopecks } from '@poluchka/domain';
import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useStore } from 'zustand';
import { useAppDependencies } from '../../global/AppDependencies';
import type { Account } from '../account/useAccount';
import { REQUEST_TIMEOUT_MS } from '../firebase/requestTimeout';
import { useFirestore } from '../firebase/useFirestore';
import { useConnectivity } from '../network/useConnectivity';
import { HISTORY_KEY } from '../query/queryKeys';
import { useSession, useUserId } from '../session/useSession';
import {
  findRequestResult,
  sendWithdrawalRequest,
  type RequestResult,
  type WithdrawalRequest,
} from './sendWithdrawalRequest';
import { saveSubmission, submissionStore, type Submission } from './submissionStore';
import { getWithdrawalKey } from './useWithdrawal';

const LOOKUP_INTERVAL_MS = 3 * SECOND_MS;
const SEND_FILTER = { mutationKey: ['sendWithdrawalRequest'] };

interface WithdrawalDraft {
  account: Account;
  cardId: string;
  amountKopecks: Kopecks;
}

interface WithdrawalSubmission {
  /** The latest request, until the user has seen its outcome. */
  submission: Submission | null;
  isSending: boolean;
  /** Does nothing while an earlier request is submitted, or may be. */
  submitDraft: (draft: WithdrawalDraft) => void;
  /** Repeats a request whose outcome is unknown. */
  resendRequest: () => void;
  /** Does nothing until the outcome is known. */
  dismissSubmission: () => void;
}

function isUnresolved(submission: Submission | null): boolean {
  return submission?.outcome === 'sending' || submission?.outcome === 'unknown';
}

/** A commit can reach the server after its timeout, so `not_sent` is checked on account changes. */
function needsLookup(submission: Submission | null): boolean {
  return isUnresolved(submission) || submission?.outcome === 'not_sent';
}

function createRequest(
  userId: string,
  { account, cardId, amountKopecks }: WithdrawalDraft,
  previous: Submission | null,
): WithdrawalRequest {
  // A retry keeps both ids even if the live sequence has advanced: the earlier commit may be why.
  const retried = previous?.outcome === 'conflict' ? undefined : previous?.request;
  return {
    id:
      retried?.id ??
      getWithdrawalId(account.employmentId, account.employment.next_withdrawal_sequence),
    request_id: retried?.request_id ?? randomUUID(),
    user_id: userId,
    employment_id: account.employmentId,
    card_id: cardId,
    amount_kopecks: amountKopecks,
    fee_kopecks: account.employer.fee_fixed_kopecks,
  };
}

function dismissSubmission(): void {
  if (!isUnresolved(submissionStore.getState().submission)) void saveSubmission(null);
}

/**
 * The client side of the withdrawal protocol. A request is stored on the device before it is sent,
 * so it outlasts the screen and the process. An unknown outcome is resolved by reads only.
 */
export function useWithdrawalSubmission(): WithdrawalSubmission {
  const client = useQueryClient();
  const firestore = useFirestore();
  const { crashReporter } = useAppDependencies();
  const userId = useUserId();
  const { employmentId } = useSession();
  const { isOffline } = useConnectivity();
  const isSending = useIsMutating(SEND_FILTER) > 0;
  const stored = useStore(submissionStore, getSubmission);

  function getSubmission({ submission } = submissionStore.getState()): Submission | null {
    return submission?.request.employment_id === employmentId ? submission : null;
  }

  async function recordResult(attempt: Submission, result: RequestResult): Promise<void> {
    let { request } = attempt;
    // Each attempt has its own `request` object. A retry, a dismissal or a sign-out supersedes it.
    if (getSubmission()?.request !== request) return;
    if (result.outcome === 'submitted') {
      client.setQueryData(getWithdrawalKey(request.id), (live) => live ?? result.withdrawal);
      // The server can have stored an earlier attempt, with another amount.
      request = { ...request, amount_kopecks: result.withdrawal.amount_kopecks };
    }
    await saveSubmission({ request, outcome: result.outcome });
  }

  useQuery({
    queryKey: [HISTORY_KEY, 'submissionLookup'],
    async queryFn() {
      const attempt = getSubmission();
      // A read that overlaps a commit could miss it and report `not_sent`.
      if (!attempt || !needsLookup(attempt) || client.isMutating(SEND_FILTER)) return null;
      const result = await findRequestResult(firestore, attempt.request);
      if (result.outcome !== 'unknown') await recordResult(attempt, result);
      return null;
    },
    enabled: !isSending && !isOffline && needsLookup(stored),
    staleTime: 0,
    refetchInterval: isUnresolved(stored) && LOOKUP_INTERVAL_MS,
    meta: { persist: false },
  });

  const { mutate } = useMutation({
    ...SEND_FILTER,
    async mutationFn(attempt: Submission) {
      const deadlineMs = Date.now() + REQUEST_TIMEOUT_MS;
      // A full disk must not block the request: its id alone prevents a second payout.
      await saveSubmission(attempt).catch(crashReporter.reportError);
      const result = await sendWithdrawalRequest(firestore, attempt.request, deadlineMs);
      // A retry that was not sent says nothing about the earlier commit.
      if (attempt.outcome === 'unknown' && result.outcome === 'not_sent') return;
      await recordResult(attempt, result);
    },
  });

  // The guards read the stores and not the rendered state, which a double tap can precede.
  function submitDraft(draft: WithdrawalDraft): void {
    const previous = getSubmission();
    if (client.isMutating(SEND_FILTER)) return;
    if (isUnresolved(previous) || previous?.outcome === 'submitted') return;
    mutate({ request: createRequest(userId, draft, previous), outcome: 'sending' });
  }

  function resendRequest(): void {
    const previous = getSubmission();
    if (client.isMutating(SEND_FILTER)) return;
    if (!previous || !isUnresolved(previous)) return;
    mutate({ request: { ...previous.request }, outcome: 'unknown' });
  }

  // `sending` without a mutation was restored after the process ended during the request. The
  // store can render before `isSending` does, so this reads the client.
  const isInterrupted = stored?.outcome === 'sending' && !client.isMutating(SEND_FILTER);
  const submission: Submission | null = isInterrupted ? { ...stored, outcome: 'unknown' } : stored;
  return { submission, isSending, submitDraft, resendRequest, dismissSubmission };
}

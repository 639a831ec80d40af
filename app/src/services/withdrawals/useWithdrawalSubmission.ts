import { getWithdrawalId, SECOND_MS, type Kopecks } from '@poluchka/domain';
import { useIsMutating, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useCallback, useMemo } from 'react';
import type { Account } from '../account/useAccount';
import { useFirestore } from '../firebase/useFirestore';
import { HISTORY_KEY } from '../query/queryKeys';
import { useSession, useUserId } from '../session/useSession';
import {
  findRequestResult,
  sendWithdrawalRequest,
  type RequestResult,
  type WithdrawalRequest,
} from './sendWithdrawalRequest';
import { getWithdrawalKey } from './useWithdrawal';

const LOOKUP_INTERVAL_MS = 3 * SECOND_MS;

export type Submission = {
  request: WithdrawalRequest;
  outcome: RequestResult['outcome'] | 'sending';
};

export interface WithdrawalDraft {
  account: Account;
  cardId: string;
  amountKopecks: Kopecks;
}

export interface WithdrawalSubmission {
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

function isUnresolved(submission: Submission | null | undefined): boolean {
  return submission?.outcome === 'sending' || submission?.outcome === 'unknown';
}

/** A commit can reach the server after its timeout, so `not_sent` is checked on account changes. */
function needsLookup(submission: Submission | null | undefined): boolean {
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

/**
 * The client side of the withdrawal protocol. The submission is stored in the persisted query
 * cache, so it outlasts the screen and the process. An unknown outcome is resolved by reads only.
 */
export function useWithdrawalSubmission(): WithdrawalSubmission {
  const client = useQueryClient();
  const firestore = useFirestore();
  const userId = useUserId();
  const { employmentId } = useSession();
  const queryKey = useMemo(() => [HISTORY_KEY, 'submission', employmentId], [employmentId]);
  const mutationFilter = { mutationKey: queryKey };
  const isSending = useIsMutating(mutationFilter) > 0;

  function getSubmission(): Submission | null {
    return client.getQueryData<Submission | null>(queryKey) ?? null;
  }

  function recordResult(request: WithdrawalRequest, result: RequestResult): Submission {
    if (result.outcome === 'submitted') {
      client.setQueryData(getWithdrawalKey(request.id), (live) => live ?? result.withdrawal);
    }
    return { request, outcome: result.outcome };
  }

  const { data = null } = useQuery<Submission | null>({
    queryKey,
    async queryFn() {
      const current = getSubmission();
      // A read that overlaps a commit could miss it and report `not_sent`.
      if (!current || !needsLookup(current) || client.isMutating(mutationFilter)) return current;
      const result = await findRequestResult(firestore, current.request);
      return result.outcome === 'unknown' ? current : recordResult(current.request, result);
    },
    enabled: ({ state }) => !isSending && needsLookup(state.data),
    staleTime: ({ state }) => (isUnresolved(state.data) ? 0 : Infinity),
    refetchInterval: ({ state }) => isUnresolved(state.data) && LOOKUP_INTERVAL_MS,
  });

  const { mutate } = useMutation({
    ...mutationFilter,
    async mutationFn(attempt: Submission) {
      await client.cancelQueries({ queryKey });
      client.setQueryData(queryKey, attempt);
      const result = await sendWithdrawalRequest(firestore, attempt.request);
      // A retry that was not sent says nothing about the earlier commit.
      if (attempt.outcome === 'unknown' && result.outcome === 'not_sent') return;
      client.setQueryData(queryKey, recordResult(attempt.request, result));
    },
  });

  // The guards read the client and not the rendered state, which a double tap can precede.
  function submitDraft(draft: WithdrawalDraft): void {
    const previous = getSubmission();
    if (client.isMutating(mutationFilter)) return;
    if (isUnresolved(previous) || previous?.outcome === 'submitted') return;
    mutate({ request: createRequest(userId, draft, previous), outcome: 'sending' });
  }

  function resendRequest(): void {
    const previous = getSubmission();
    if (client.isMutating(mutationFilter)) return;
    if (previous && isUnresolved(previous)) mutate({ ...previous, outcome: 'unknown' });
  }

  const dismissSubmission = useCallback(() => {
    if (isUnresolved(client.getQueryData<Submission | null>(queryKey))) return;
    // A lookup in progress would restore the submission.
    void client.cancelQueries({ queryKey });
    client.setQueryData(queryKey, null);
  }, [client, queryKey]);

  // `sending` without a mutation was restored after the process ended during the request.
  const isInterrupted = data?.outcome === 'sending' && !isSending;
  const submission: Submission | null = isInterrupted ? { ...data, outcome: 'unknown' } : data;
  return { submission, isSending, submitDraft, resendRequest, dismissSubmission };
}

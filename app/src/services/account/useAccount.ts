import {
  listEmploymentIds,
  reserveWithdrawal,
  summarizeAccount,
  type AccountSummary,
  type Employment,
} from '@poluchka/domain';
import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useNow } from '../clock/useNow';
import { useFirestore } from '../firebase/useFirestore';
import { ACCOUNT_KEY } from '../query/queryKeys';
import { createLiveQueryOptions } from '../query/useLiveQuery';
import { useSession } from '../session/useSession';
import { subscribeToAccount, type AccountDocuments } from './subscribeToAccount';

export interface Account extends AccountSummary {
  employmentId: string;
  /** When the server last confirmed these figures. */
  syncedAt: Date;
}

function reserveNextWithdrawal({ employment, nextWithdrawal }: AccountDocuments): Employment {
  // The listener of the withdrawal can report `processing` or `paid` before the listener of the
  // employment reports the same transaction, so those statuses are reserved too.
  if (!nextWithdrawal || nextWithdrawal.status === 'failed' || employment.withdrawal_in_flight) {
    return employment;
  }
  const { id, amount_kopecks, fee_kopecks } = nextWithdrawal;
  return reserveWithdrawal(employment, { withdrawal_id: id, amount_kopecks, fee_kopecks });
}

type AccountQueryOptions = UseQueryOptions<AccountDocuments, Error, Account>;

function useAccountQueryFactory(): (employmentId: string | null) => AccountQueryOptions {
  const firestore = useFirestore();
  const now = useNow();

  const selectAccount = useCallback(
    (documents: AccountDocuments): Account => ({
      ...summarizeAccount(reserveNextWithdrawal(documents), documents.employer, now),
      employmentId: documents.employment.id,
      syncedAt: documents.syncedAt,
    }),
    [now],
  );

  return (id) =>
    createLiveQueryOptions(
      [ACCOUNT_KEY, id],
      id === null ? null : (observer) => subscribeToAccount(firestore, id, observer),
      selectAccount,
    );
}

/** Returns the live account of `employmentId`, by default the current employment of the user. */
export function useAccount(employmentId?: string): UseQueryResult<Account> {
  const createQueryOptions = useAccountQueryFactory();
  const session = useSession();
  return useQuery(createQueryOptions(employmentId ?? session.employmentId));
}

/** Returns the live accounts of the current and all previous employments. */
export function useAllAccounts(): UseQueryResult<Account>[] {
  const createQueryOptions = useAccountQueryFactory();
  const { user } = useSession();
  return useQueries({ queries: (user ? listEmploymentIds(user) : []).map(createQueryOptions) });
}

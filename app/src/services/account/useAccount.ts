import {
  reserveWithdrawal,
  summarizeAccount,
  type AccountSummary,
  type Employment,
} from '@poluchka/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useNow } from '../clock/useNow';
import { useFirestore } from '../firebase/useFirestore';
import { ACCOUNT_KEY } from '../query/queryKeys';
import { useLiveQuery } from '../query/useLiveQuery';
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

/** Returns the live account of `employmentId`, by default the current employment of the user. */
export function useAccount(employmentId?: string): UseQueryResult<Account> {
  const firestore = useFirestore();
  const session = useSession();
  const now = useNow();
  const id = employmentId ?? session.employmentId;

  const selectAccount = useCallback(
    (documents: AccountDocuments): Account => ({
      ...summarizeAccount(reserveNextWithdrawal(documents), documents.employer, now),
      employmentId: documents.employment.id,
      syncedAt: documents.syncedAt,
    }),
    [now],
  );

  return useLiveQuery(
    [ACCOUNT_KEY, id],
    id === null ? null : (observer) => subscribeToAccount(firestore, id, observer),
    selectAccount,
  );
}

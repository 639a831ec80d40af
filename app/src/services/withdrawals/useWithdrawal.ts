import type { Withdrawal, WithId } from '@poluchka/domain';
import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';
import { getWithdrawals } from '../firebase/collections';
import { subscribeToDocument } from '../firebase/subscriptions';
import { useFirestore } from '../firebase/useFirestore';
import { useLiveQuery } from '../query/useLiveQuery';

export function getWithdrawalKey(withdrawalId: string): QueryKey {
  return ['withdrawal', withdrawalId];
}

/** Returns the live state of a withdrawal that is known to exist. */
export function useWithdrawal(withdrawalId: string): UseQueryResult<WithId<Withdrawal>> {
  const firestore = useFirestore();
  return useLiveQuery<WithId<Withdrawal>>(getWithdrawalKey(withdrawalId), (observer) =>
    subscribeToDocument(doc(getWithdrawals(firestore), withdrawalId), {
      ...observer,
      // The first snapshot can precede the commit that created the document.
      onValue: (withdrawal) => withdrawal && observer.onValue(withdrawal),
    }),
  );
}

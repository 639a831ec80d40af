import type { User } from '@poluchka/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';
import { getUsers } from '../firebase/collections';
import { subscribeToDocument } from '../firebase/subscriptions';
import { useFirestore } from '../firebase/useFirestore';
import { SESSION_KEY } from '../query/queryKeys';
import { useLiveQuery } from '../query/useLiveQuery';

export function useUserDocument(userId: string): UseQueryResult<User | null> {
  const reference = doc(getUsers(useFirestore()), userId);
  return useLiveQuery<User | null>([SESSION_KEY], (observer) =>
    subscribeToDocument(reference, observer),
  );
}

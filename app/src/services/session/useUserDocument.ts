import type { User } from '@poluchka/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { doc } from 'firebase/firestore';
import { getUsers } from '../firebase/collections';
import { useFirestore } from '../firebase/useFirestore';
import { SESSION_KEY } from '../query/queryKeys';
import { useLiveDocument } from '../query/useLiveDocument';

export function useUserDocument(userId: string): UseQueryResult<User | null> {
  return useLiveDocument([SESSION_KEY], doc(getUsers(useFirestore()), userId));
}

import { getInterestRequestId } from '@poluchka/domain';
import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { doc, runTransaction, serverTimestamp } from 'firebase/firestore';
import { getInterestRequests } from '../firebase/collections';
import { applyTimeout } from '../firebase/requestTimeout';
import { readDocument } from '../firebase/serverReads';
import { useFirestore } from '../firebase/useFirestore';
import { useUserId } from '../session/useSession';

interface InterestRequestState {
  isSaved: boolean;
  submission: UseMutationResult<void, Error, void>;
}

export function useInterestRequest(inn: string): InterestRequestState {
  const firestore = useFirestore();
  const userId = useUserId();
  const reference = doc(getInterestRequests(firestore), getInterestRequestId(userId, inn));

  const storedRequest = useQuery({
    queryKey: ['interestRequest', inn],
    queryFn: () => readDocument(reference),
    staleTime: 0,
    meta: { persist: false },
  });

  const submission = useMutation({
    // Unlike `setDoc`, a transaction fails offline, and it makes a repeated request a no-op.
    mutationFn: () =>
      applyTimeout(
        runTransaction(
          firestore,
          async (transaction) => {
            if ((await transaction.get(reference)).exists()) return;
            transaction.set(reference, {
              user_id: userId,
              employer_inn: inn,
              created_at: serverTimestamp(),
            });
          },
          { maxAttempts: 2 },
        ),
      ),
  });

  return { isSaved: submission.isSuccess || Boolean(storedRequest.data), submission };
}

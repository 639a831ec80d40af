import { normalizeCards } from '@poluchka/domain';
import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { subscribeToDocuments } from '../firebase/subscriptions';
import { useFirestore } from '../firebase/useFirestore';
import { useLiveQuery } from '../query/useLiveQuery';
import { useUserId } from '../session/useSession';
import { getCardsQuery, type CardScope, type SavedCard } from './cardWrites';

function useCardScope(): CardScope {
  return { firestore: useFirestore(), userId: useUserId() };
}

/** Returns the live cards of the user, oldest first, with exactly one default. */
export function useCards(): UseQueryResult<SavedCard[]> {
  const scope = useCardScope();
  return useLiveQuery<SavedCard[]>(
    ['cards'],
    (observer) => subscribeToDocuments(getCardsQuery(scope), observer),
    normalizeCards,
  );
}

/** `writeCards` is `saveCard`, `setDefaultCard` or `deleteCard`. */
export function useCardMutation<Input>(
  writeCards: (scope: CardScope, input: Input) => Promise<void>,
): UseMutationResult<void, Error, Input> {
  const scope = useCardScope();
  return useMutation({ mutationFn: (input) => writeCards(scope, input) });
}

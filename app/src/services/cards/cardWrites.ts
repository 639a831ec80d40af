import {
  normalizeCards,
  type CardFormMessage,
  type PayoutCard,
  type WithId,
} from '@poluchka/domain';
import {
  doc,
  query,
  runTransaction,
  serverTimestamp,
  where,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase/firestore';
import { getPayoutCards } from '../firebase/collections';
import { readDocuments } from '../firebase/serverReads';

export type SavedCard = WithId<PayoutCard>;

export interface CardScope {
  firestore: Firestore;
  userId: string;
}

export function getCardsQuery({ firestore, userId }: CardScope): Query<PayoutCard> {
  return query(getPayoutCards(firestore), where('user_id', '==', userId));
}

/** Uses a transaction because a batch would queue offline and apply on reconnection. */
async function commitCardWrites(
  scope: CardScope,
  addWrites: (transaction: Transaction, storedCards: SavedCard[]) => void,
): Promise<void> {
  const storedCards = await readDocuments(getCardsQuery(scope));
  await runTransaction(
    scope.firestore,
    async (transaction) => addWrites(transaction, storedCards),
    { maxAttempts: 1 },
  );
}

/** Writes every flag, so that the result does not depend on how current `cards` is. */
function writeDefaultFlags(
  { firestore }: CardScope,
  transaction: Transaction,
  cards: SavedCard[],
): void {
  for (const { id, is_default } of cards) {
    transaction.update(doc(getPayoutCards(firestore), id), { is_default });
  }
}

/** The first card becomes the default. Saving a card that is already saved changes nothing. */
export function saveCard(scope: CardScope, { token, last4 }: CardFormMessage): Promise<void> {
  return commitCardWrites(scope, (transaction, cards) => {
    if (cards.some((card) => card.processor_token === token && card.last4 === last4)) return;
    transaction.set(doc(getPayoutCards(scope.firestore)), {
      user_id: scope.userId,
      last4,
      processor_token: token,
      is_default: cards.length === 0,
      created_at: serverTimestamp(),
    });
  });
}

export function setDefaultCard(scope: CardScope, cardId: string): Promise<void> {
  return commitCardWrites(scope, (transaction, cards) => {
    const updatedCards = cards.map((card) => ({ ...card, is_default: card.id === cardId }));
    writeDefaultFlags(scope, transaction, normalizeCards(updatedCards));
  });
}

/** Deleting the default card makes the oldest remaining card the default. */
export function deleteCard(scope: CardScope, cardId: string): Promise<void> {
  return commitCardWrites(scope, (transaction, cards) => {
    const remainingCards = cards.filter((card) => card.id !== cardId);
    if (remainingCards.length === cards.length) return;
    transaction.delete(doc(getPayoutCards(scope.firestore), cardId));
    writeDefaultFlags(scope, transaction, normalizeCards(remainingCards));
  });
}

import type { PayoutCard } from '../documents/user';

/**
 * Sorts the cards oldest first and marks exactly one as the default: the oldest one that is stored
 * as the default, or else the oldest. Concurrent writes from two phones can store none or two.
 */
export function normalizeCards<Card extends Pick<PayoutCard, 'is_default' | 'created_at'>>(
  cards: readonly Card[],
): Card[] {
  const sortedCards = [...cards].sort((a, b) => a.created_at.getTime() - b.created_at.getTime());
  const defaultCard = sortedCards.find((card) => card.is_default) ?? sortedCards[0];
  return sortedCards.map((card) => ({ ...card, is_default: card === defaultCard }));
}

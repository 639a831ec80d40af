import { useState } from 'react';
import type { SavedCard } from '../../services/cards/cardWrites';

interface CardSelection {
  selectedCard: SavedCard | null;
  selectCard: (cardId: string) => void;
  /** Selects the next card that appears in `cards`. Until then, the selection does not change. */
  selectNextAddedCard: () => void;
}

/** Starts with the default card, and returns to it when the selected card is deleted. */
export function useCardSelection(cards: SavedCard[]): CardSelection {
  const [{ cardId, knownIds }, setSelection] = useState<{ cardId?: string; knownIds?: string[] }>(
    {},
  );
  const selectedCard =
    cards.find((card) => knownIds && !knownIds.includes(card.id)) ??
    cards.find((card) => card.id === cardId) ??
    cards.find((card) => card.is_default) ??
    null;
  return {
    selectedCard,
    selectCard: (id) => setSelection({ cardId: id }),
    selectNextAddedCard: () =>
      setSelection({ cardId: selectedCard?.id, knownIds: cards.map((card) => card.id) }),
  };
}

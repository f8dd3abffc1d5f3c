import type { Card } from './Card';
import { sortByCustomOrder } from './customOrder';
import { CARDS } from './deck';
import { getConflictingCards } from './getConflictingCards';

const MIN_SIMILAR_KANA_COUNT = 3;

/** Returns the cards that share the longest opening with `card`. */
export function getTomofuda(card: Card): Card[] {
  return getConflictingCards(card, CARDS);
}

/** Returns the cards whose torifuda starts with the same three kana as that of `card`. */
export function getSimilarTorifuda(card: Card): Card[] {
  const opening = card.torifudaText.slice(0, MIN_SIMILAR_KANA_COUNT);
  return sortByCustomOrder(
    CARDS.filter(other => other.id !== card.id && other.torifudaText.startsWith(opening)),
  );
}

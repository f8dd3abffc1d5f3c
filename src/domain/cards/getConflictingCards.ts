import type { Card } from './Card';
import { getReading } from './cardText';
import { sortByCustomOrder } from './customOrder';
import { getCurrentKimariji } from './getCurrentKimariji';

/**
 * Returns the cards in `unreadCards` that keep the current kimariji of `card` from being shorter,
 * in the custom order. With every card unread, these are its tomofuda.
 */
export function getConflictingCards(card: Card, unreadCards: readonly Card[]): Card[] {
  const sharedPrefix = getCurrentKimariji(card, unreadCards).slice(0, -1);
  if (sharedPrefix === '') return [];
  return sortByCustomOrder(
    unreadCards.filter(other => other.id !== card.id && getReading(other).startsWith(sharedPrefix)),
  );
}

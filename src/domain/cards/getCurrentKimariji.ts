import type { Card } from './Card';
import { getReading } from './cardText';

/**
 * Returns the shortest prefix of the card's reading that no other card in `unreadCards` shares.
 * `unreadCards` holds every unread poem, on the board or not, and may include `card`.
 */
export function getCurrentKimariji(card: Card, unreadCards: readonly Card[]): string {
  const reading = getReading(card);
  const otherReadings = unreadCards.filter(other => other.id !== card.id).map(getReading);
  for (let length = 1; length < reading.length; length++) {
    const prefix = reading.slice(0, length);
    if (!otherReadings.some(otherReading => otherReading.startsWith(prefix))) return prefix;
  }
  return reading;
}

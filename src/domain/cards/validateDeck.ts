import { type Card, CARD_COUNT } from './Card';

const EXPECTED_GROUP_SIZES = { a: 16, 'o/wa': 7 };

export class InvalidDeckError extends Error {}

/** Throws `InvalidDeckError` unless `cards` has 100 unique ids and the expected group sizes. */
export function validateDeck(cards: readonly Card[]): void {
  const uniqueIdCount = new Set(cards.map(card => card.id)).size;
  if (cards.length !== CARD_COUNT || uniqueIdCount !== CARD_COUNT) {
    throw new InvalidDeckError(
      `Expected ${CARD_COUNT} cards with unique ids, received ${cards.length} cards with ${uniqueIdCount} unique ids`,
    );
  }
  for (const [soundGroup, expectedSize] of Object.entries(EXPECTED_GROUP_SIZES)) {
    const size = cards.filter(card => card.soundGroup === soundGroup).length;
    if (size !== expectedSize) {
      throw new InvalidDeckError(
        `Expected ${expectedSize} cards with soundGroup "${soundGroup}", received ${size}`,
      );
    }
  }
}

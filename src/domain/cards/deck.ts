import { z } from 'zod/v3';

import cardData from '../../data/cards.json';
import { type Card, CARD_COUNT } from './Card';

/** All cards in canonical order. `validateDeck` checks them at start-up. */
export const CARDS = cardData as readonly Card[];

export const UNKNOWN_CARD_MESSAGE = `Expected a cardId from 1 to ${CARD_COUNT}`;

export const cardIdSchema = z
  .number()
  .int()
  .min(1, UNKNOWN_CARD_MESSAGE)
  .max(CARD_COUNT, UNKNOWN_CARD_MESSAGE);

const cardsById = new Map(CARDS.map(card => [card.id, card]));

export function getCard(cardId: number): Card {
  const card = cardsById.get(cardId);
  if (!card) throw new Error(`${UNKNOWN_CARD_MESSAGE}, received ${cardId}`);
  return card;
}

export function getCardIds(cards: readonly Card[]): number[] {
  return cards.map(card => card.id);
}

import sortBy from 'lodash-es/sortBy';

import type { BoardArea } from '../board/areas';
import type { Card } from '../cards/Card';
import { sortByCustomOrder } from '../cards/customOrder';
import { CARDS } from '../cards/deck';
import type { SlotEntry } from './Layout';

/** `start` and `end` index the cards sorted by kimariji length. The slot counts add up to 25. */
const STARTER_ROWS = [
  { row: 3, start: 0, end: 33, rightSlotCount: 5, leftSlotCount: 4 },
  { row: 2, start: 33, end: 67, rightSlotCount: 4, leftSlotCount: 4 },
  { row: 1, start: 67, end: 100, rightSlotCount: 4, leftSlotCount: 4 },
] as const;

function distributeCards(cards: readonly Card[], area: BoardArea, slotCount: number): SlotEntry[] {
  return cards.map((card, index) => ({
    ...area,
    position: 1 + Math.floor((index * slotCount) / cards.length),
    cardId: card.id,
  }));
}

/** Positions all 100 cards, with shorter kimariji lower and nearer the edges. */
export function createStarterSlots(): SlotEntry[] {
  const cards = sortBy(sortByCustomOrder(CARDS), card => card.kimarijiLength);
  return STARTER_ROWS.flatMap(({ row, start, end, rightSlotCount, leftSlotCount }) => {
    // Tomofuda are adjacent in `cards`, so alternating the sides separates them.
    const rowCards = cards.slice(start, end);
    const rightCards = rowCards.filter((_, index) => index % 2 === 0);
    const leftCards = rowCards.filter((_, index) => index % 2 === 1);
    return [
      ...distributeCards(rightCards, { zone: 'ownR', row }, rightSlotCount),
      ...distributeCards(leftCards, { zone: 'ownL', row }, leftSlotCount),
    ];
  });
}

import sortBy from 'lodash-es/sortBy';

import { type BoardArea, getTerritoryAreas } from '../board/areas';
import type { Card } from '../cards/Card';
import { sortByCustomOrder } from '../cards/customOrder';
import { CARDS } from '../cards/deck';
import { getItemAt } from '../collections/getItemAt';
import type { SlotEntry } from './Layout';

const TARGET_AREA_CARD_COUNT = 17;

/** True if the two kimariji differ only in their deciding kana. */
function areMutualTomofuda(first: Card, second: Card): boolean {
  return (
    first.kimarijiLength > 1 &&
    first.kimarijiReading.slice(0, -1) === second.kimarijiReading.slice(0, -1)
  );
}

/** The slot counts of the six areas add up to 25. */
function getSlotCount({ zone, row }: BoardArea): number {
  return zone === 'ownR' && row === 3 ? 5 : 4;
}

/** Positions all 100 cards, with shorter kimariji lower and nearer the edges. */
export function createStarterSlots(): SlotEntry[] {
  const assignments = getTerritoryAreas('own').map(area => ({ area, cards: new Array<Card>() }));

  for (const card of sortBy(sortByCustomOrder(CARDS), 'kimarijiLength')) {
    // Prefers, in this order: no tomofuda, room left, a lower row, the emptier side.
    const rankedAssignments = sortBy(assignments, [
      ({ cards }) => cards.some(other => areMutualTomofuda(card, other)),
      ({ cards }) => cards.length >= TARGET_AREA_CARD_COUNT,
      ({ area }) => -area.row,
      ({ cards }) => cards.length,
    ]);
    getItemAt(rankedAssignments, 0).cards.push(card);
  }

  return assignments.flatMap(({ area, cards }) =>
    cards.map((card, index) => ({
      ...area,
      position: 1 + Math.floor((index * getSlotCount(area)) / cards.length),
      cardId: card.id,
    })),
  );
}

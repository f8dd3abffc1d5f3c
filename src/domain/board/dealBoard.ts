import partition from 'lodash-es/partition';
import sortBy from 'lodash-es/sortBy';

import { CARDS, getCardIds } from '../cards/deck';
import { getItemAt } from '../collections/getItemAt';
import type { SlotEntry } from '../layouts/Layout';
import { type RandomSource, shuffleItems } from '../random/random';
import {
  type BoardArea,
  getTerritory,
  getTerritoryAreas,
  isSameArea,
  ROWS,
  type Territory,
} from './areas';
import {
  type BoardCards,
  type BoardPosition,
  countRowCards,
  getAreaCards,
  INNER_END_INDEX,
  insertCard,
  isRowFull,
} from './board';

const MAX_OVERFLOW_ROW_CARD_COUNT = 9;

/** The slots of the active layout, or `null` without one. */
export type HomeSlots = readonly SlotEntry[] | null;

export interface Deal {
  readonly board: BoardCards;
  /** The own cards that the layout could not position. */
  readonly overflowCardIds: readonly number[];
}

/** Returns `null` if the card has no slot in `territory` or the row of its slot is full. */
function findHomePosition(
  board: BoardCards,
  cardId: number,
  territory: Territory,
  slots: readonly SlotEntry[],
): BoardPosition | null {
  const entry = slots.find(slot => slot.cardId === cardId && getTerritory(slot.zone) === territory);
  if (!entry || isRowFull(board, entry)) return null;

  const areaEntries = sortBy(
    slots.filter(slot => isSameArea(slot, entry)),
    slot => slot.position,
  );
  const outerCardIds = areaEntries.slice(0, areaEntries.indexOf(entry)).map(slot => slot.cardId);
  const outerCards = getAreaCards(board, entry).filter(card => outerCardIds.includes(card.cardId));
  return {
    zone: entry.zone,
    row: entry.row,
    index: Math.max(0, ...outerCards.map(card => card.index + 1)),
  };
}

/** The leftmost free cell of a row is at the inner end of its left side. */
function findOverflowArea(board: BoardCards): BoardArea | undefined {
  const row = ROWS.find(
    candidate => countRowCards(board, 'own', candidate) < MAX_OVERFLOW_ROW_CARD_COUNT,
  );
  return row && { zone: 'ownL', row };
}

/** Returns the emptier side of the emptiest row. Ties are broken at random. */
function chooseBalancedArea(
  board: BoardCards,
  territory: Territory,
  random: RandomSource,
): BoardArea {
  const areas = shuffleItems(getTerritoryAreas(territory), random);
  return getItemAt(
    sortBy(areas, [
      area => countRowCards(board, territory, area.row),
      area => getAreaCards(board, area).length,
    ]),
    0,
  );
}

/** Adds `cardIds` to `territory`: first those that fit a home position, then the others. */
export function addCards(
  initialBoard: BoardCards,
  cardIds: readonly number[],
  territory: Territory,
  slots: HomeSlots,
  random: RandomSource,
): Deal {
  let board = initialBoard;
  const remainingCardIds: number[] = [];
  for (const cardId of cardIds) {
    const position = findHomePosition(board, cardId, territory, slots ?? []);
    if (position) board = insertCard(board, cardId, position);
    else remainingCardIds.push(cardId);
  }

  const usesOverflow = territory === 'own' && slots !== null;
  for (const cardId of remainingCardIds) {
    const overflowArea = usesOverflow ? findOverflowArea(board) : undefined;
    const area = overflowArea ?? chooseBalancedArea(board, territory, random);
    board = insertCard(board, cardId, { ...area, index: INNER_END_INDEX });
  }
  return { board, overflowCardIds: usesOverflow ? remainingCardIds : [] };
}

export function dealBoard(cardsPerSide: number, slots: HomeSlots, random: RandomSource): Deal {
  const cardIds = shuffleItems(getCardIds(CARDS), random);
  const { board } = addCards([], cardIds.slice(0, cardsPerSide), 'opponent', slots, random);
  return addCards(board, cardIds.slice(-cardsPerSide), 'own', slots, random);
}

/** Returns the ids of the board's cards and of as many empty reads, shuffled. */
export function createReadingOrder(board: BoardCards, random: RandomSource): number[] {
  const [presentIds, absentIds] = partition(getCardIds(CARDS), cardId =>
    board.some(card => card.cardId === cardId),
  );
  const emptyReadIds = shuffleItems(absentIds, random).slice(0, presentIds.length);
  return shuffleItems([...presentIds, ...emptyReadIds], random);
}

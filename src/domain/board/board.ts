// The 'worklet' directives let the drag gesture call these functions on the UI thread.
import clamp from 'lodash-es/clamp';

import { type BoardArea, getTerritory, isSameArea, type Row, type Territory } from './areas';

/** A row is 87 cm wide. */
export const MAX_ROW_CARD_COUNT = 16;

export interface BoardPosition extends BoardArea {
  /** Counts from 0 at the outer edge. Cards are packed, so an area has no gaps. */
  readonly index: number;
}

/** As the `index` of a target position: after the innermost card of the area. */
export const INNER_END_INDEX = Infinity;

export interface BoardCard extends BoardPosition {
  readonly cardId: number;
}

/** The functions that change a board keep the object identity of each card that does not move. */
export type BoardCards = readonly BoardCard[];

export function findBoardCard(board: BoardCards, cardId: number): BoardCard | undefined {
  return board.find(card => card.cardId === cardId);
}

export function getAreaCards(board: BoardCards, area: BoardArea): BoardCard[] {
  'worklet';
  return board.filter(card => isSameArea(card, area));
}

export function getTerritoryCards(board: BoardCards, territory: Territory): BoardCard[] {
  'worklet';
  return board.filter(card => getTerritory(card.zone) === territory);
}

export function countRowCards(board: BoardCards, territory: Territory, row: Row): number {
  'worklet';
  return getTerritoryCards(board, territory).filter(card => card.row === row).length;
}

export function isRowFull(board: BoardCards, { zone, row }: BoardArea): boolean {
  'worklet';
  return countRowCards(board, getTerritory(zone), row) >= MAX_ROW_CARD_COUNT;
}

function shiftCards(board: BoardCards, from: BoardPosition, offset: number): BoardCard[] {
  return board.map(card =>
    isSameArea(card, from) && card.index >= from.index
      ? { ...card, index: card.index + offset }
      : card,
  );
}

/** Removes the card, if it is on the board, and closes the gap towards the outer edge. */
export function removeCard(board: BoardCards, cardId: number): BoardCards {
  const removedCard = findBoardCard(board, cardId);
  if (!removedCard) return board;
  return shiftCards(
    board.filter(card => card !== removedCard),
    removedCard,
    -1,
  );
}

/** Inserts the card at `position`, or at the nearest end of that area. */
export function insertCard(board: BoardCards, cardId: number, position: BoardPosition): BoardCards {
  const { zone, row } = position;
  const index = clamp(position.index, 0, getAreaCards(board, position).length);
  const insertedCard = { cardId, zone, row, index };
  return [...shiftCards(board, insertedCard, 1), insertedCard];
}

/** Returns `board` unchanged if `position` is in the other territory or in a full row. */
export function moveCard(board: BoardCards, cardId: number, position: BoardPosition): BoardCards {
  const card = findBoardCard(board, cardId);
  if (!card || getTerritory(card.zone) !== getTerritory(position.zone)) return board;
  const otherCards = removeCard(board, cardId);
  return isRowFull(otherCards, position) ? board : insertCard(otherCards, cardId, position);
}

// The 'worklet' directives let the drag gesture call these functions on the UI thread. A worklet
// captures what it calls when it is defined, so each function precedes its callers.
import { CARD_ASPECT_RATIO } from '../cards/Card';
import { getTerritory, isOnScreenLeft, SCREEN_ROWS } from './areas';
import {
  type BoardCard,
  type BoardCards,
  type BoardPosition,
  getAreaCards,
  isRowFull,
  MAX_ROW_CARD_COUNT,
} from './board';

const CARD_GAP = 1;
const ROW_GAP = 4;
const TERRITORY_GAP = 12;
const MIN_PORTRAIT_COLUMN_COUNT = 11;

/** In points. A cell is a card with the gap that follows it. */
export interface BoardGeometry {
  readonly width: number;
  readonly height: number;
  readonly cardWidth: number;
  readonly cellWidth: number;
  readonly cellHeight: number;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

/**
 * Fits the board into `bounds`. A wide area gets the real proportions. A tall one drops the unused
 * columns in the centre, which keeps the cards readable.
 */
export function createBoardGeometry(
  bounds: { width: number; height: number },
  longestRowCardCount: number,
): BoardGeometry {
  const columnCount = bounds.width > bounds.height ? MAX_ROW_CARD_COUNT : MIN_PORTRAIT_COLUMN_COUNT;
  const maxCardHeight = (bounds.height - TERRITORY_GAP) / SCREEN_ROWS.length - ROW_GAP;
  const maxCardWidth = bounds.width / Math.max(columnCount, longestRowCardCount) - CARD_GAP;
  const cardWidth = Math.floor(Math.min(maxCardWidth, maxCardHeight * CARD_ASPECT_RATIO));
  const cellWidth = cardWidth + CARD_GAP;
  const cellHeight = cardWidth / CARD_ASPECT_RATIO + ROW_GAP;
  return {
    width: Math.min(bounds.width, cellWidth * Math.max(MAX_ROW_CARD_COUNT, longestRowCardCount)),
    height: cellHeight * SCREEN_ROWS.length + TERRITORY_GAP - ROW_GAP,
    cardWidth,
    cellWidth,
    cellHeight,
  };
}

/** Returns the top left corner of the cell at `position`. */
export function getCellOrigin(geometry: BoardGeometry, { zone, row, index }: BoardPosition): Point {
  'worklet';
  const { width, cellWidth, cellHeight } = geometry;
  return {
    x: isOnScreenLeft(zone) ? index * cellWidth : width - (index + 1) * cellWidth + CARD_GAP,
    y:
      getTerritory(zone) === 'own'
        ? (2 + row) * cellHeight + TERRITORY_GAP
        : (3 - row) * cellHeight,
  };
}

function isInRange(value: number, start: number, length: number): boolean {
  'worklet';
  return value >= start && value < start + length;
}

export function findCardAt(
  geometry: BoardGeometry,
  board: BoardCards,
  point: Point,
): BoardCard | undefined {
  'worklet';
  return board.find(card => {
    const { x, y } = getCellOrigin(geometry, card);
    return isInRange(point.x, x, geometry.cellWidth) && isInRange(point.y, y, geometry.cellHeight);
  });
}

/** Returns where `draggedCard` lands at `point`: `null` outside its territory or in a full row. */
export function findDropPosition(
  geometry: BoardGeometry,
  board: BoardCards,
  draggedCard: BoardCard,
  point: Point,
): BoardPosition | null {
  'worklet';
  const { width, cellWidth, cellHeight } = geometry;
  const screenRow = SCREEN_ROWS.find(({ left }) =>
    isInRange(
      point.y,
      getCellOrigin(geometry, { zone: left.zone, row: left.row, index: 0 }).y,
      cellHeight,
    ),
  );
  const otherCards = board.filter(card => card.cardId !== draggedCard.cardId);
  if (
    screenRow?.territory !== getTerritory(draggedCard.zone) ||
    isRowFull(otherCards, screenRow.left)
  )
    return null;

  const leftCount = getAreaCards(otherCards, screenRow.left).length;
  const rightCount = getAreaCards(otherCards, screenRow.right).length;
  const gapCenterX = (leftCount * cellWidth + width - rightCount * cellWidth) / 2;
  const isLeft = point.x < gapCenterX;
  const { zone, row } = isLeft ? screenRow.left : screenRow.right;
  const edgeDistance = Math.max(isLeft ? point.x : width - point.x, 0);
  return {
    zone,
    row,
    index: Math.min(Math.floor(edgeDistance / cellWidth), isLeft ? leftCount : rightCount),
  };
}

import sortBy from 'lodash-es/sortBy';

import { BOARD_AREAS, type BoardArea, getAreaKey } from '../src/domain/board/areas';
import { type BoardCards, getAreaCards } from '../src/domain/board/board';

/** The card ids of each area from its outer edge, as in `{ ownL1: [17, 87] }`. */
type AreaCardIds = Partial<Record<`${BoardArea['zone']}${BoardArea['row']}`, number[]>>;

export function buildBoard(areaCardIds: AreaCardIds): BoardCards {
  return BOARD_AREAS.flatMap(area =>
    (areaCardIds[`${area.zone}${area.row}`] ?? []).map((cardId, index) => ({
      ...area,
      cardId,
      index,
    })),
  );
}

/** The inverse of `buildBoard`. */
export function getAreaCardIds(board: BoardCards): AreaCardIds {
  const filledAreas = BOARD_AREAS.filter(area => getAreaCards(board, area).length > 0);
  return Object.fromEntries(
    filledAreas.map(area => [
      getAreaKey(area),
      sortBy(getAreaCards(board, area), 'index').map(card => card.cardId),
    ]),
  );
}

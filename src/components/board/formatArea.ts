import type { TFunction } from 'i18next';

import { type BoardArea, getTerritory } from '../../domain/board/areas';

/** Names a row and side as their owner sees them: "Lower right". */
export function formatArea(t: TFunction, { zone, row }: BoardArea): string {
  const side = t(zone.endsWith('L') ? 'board.sides.left' : 'board.sides.right');
  return t('board.area', { row: t(`board.rows.${row}`), side });
}

/** Like `formatArea`, with the territory: "Your side, Lower right". */
export function formatFullArea(t: TFunction, area: BoardArea): string {
  return t('board.fullArea', {
    territory: t(`board.territories.${getTerritory(area.zone)}`),
    area: formatArea(t, area),
  });
}

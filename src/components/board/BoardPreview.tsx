import { clsx } from 'clsx';
import orderBy from 'lodash-es/orderBy';
import range from 'lodash-es/range';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { getTerritoryAreas, type Territory } from '../../domain/board/areas';
import { createBoardGeometry, getCellOrigin } from '../../domain/board/boardGeometry';
import type { BlindConfig } from '../../domain/board/boardSetup';
import { CARD_ASPECT_RATIO } from '../../domain/cards/Card';
import { getItemAt } from '../../domain/collections/getItemAt';

const GEOMETRY = createBoardGeometry({ width: 280, height: 160 }, 0);

export interface BoardPreviewProps {
  cardsPerSide: number;
  hiddenSet?: BlindConfig['hiddenSet'];
}

/** A diagram of the board that the chosen options deal. */
export const BoardPreview = memo(function BoardPreview({
  cardsPerSide,
  hiddenSet,
}: BoardPreviewProps): ReactNode {
  function renderTerritory(territory: Territory): ReactNode {
    const areas = orderBy(getTerritoryAreas(territory), area => area.row, 'desc');
    return range(cardsPerSide).map(cardIndex => {
      const area = getItemAt(areas, cardIndex % areas.length);
      const { x, y } = getCellOrigin(GEOMETRY, {
        ...area,
        index: Math.floor(cardIndex / areas.length),
      });
      const isFaceDown =
        hiddenSet === 'all' ||
        hiddenSet === territory ||
        (hiddenSet === 'quarter' && cardIndex % 4 === 0);
      return (
        <View
          key={cardIndex}
          className={clsx(
            'absolute rounded-sm border border-card-border',
            isFaceDown ? 'bg-card-border' : 'bg-card-background',
          )}
          style={{ left: x, top: y, width: GEOMETRY.cardWidth, aspectRatio: CARD_ASPECT_RATIO }}
        />
      );
    });
  }

  return (
    <View aria-hidden className="items-center rounded-panel bg-board-background py-3">
      <View style={{ width: GEOMETRY.width, height: GEOMETRY.height }}>
        {renderTerritory('opponent')}
        {renderTerritory('own')}
      </View>
    </View>
  );
});

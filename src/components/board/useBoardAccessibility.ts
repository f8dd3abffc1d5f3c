import type { TFunction } from 'i18next';
import memoize from 'lodash-es/memoize';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getAreaKey,
  getTerritory,
  getTerritoryAreas,
  type Territory,
} from '../../domain/board/areas';
import { type BoardCard, type BoardPosition, INNER_END_INDEX } from '../../domain/board/board';
import { getCard } from '../../domain/cards/deck';
import { formatArea, formatFullArea } from './formatArea';

/** A screen reader's alternative to dragging. */
interface MoveAction {
  readonly label: string;
  readonly getPosition: (card: BoardCard) => BoardPosition;
}

export interface BoardAccessibility {
  readonly getLabel: (card: BoardCard, isFaceDown: boolean) => string;
  readonly getMoveActions: (card: BoardCard) => MoveAction[];
}

function createMoveActions(t: TFunction, territory: Territory): MoveAction[] {
  return [
    { label: t('board.moveOutward'), getPosition: card => ({ ...card, index: card.index - 1 }) },
    { label: t('board.moveInward'), getPosition: card => ({ ...card, index: card.index + 1 }) },
    ...getTerritoryAreas(territory).map(area => ({
      label: t('board.moveTo', { area: formatArea(t, area) }),
      getPosition: () => ({ ...area, index: INNER_END_INDEX }),
    })),
  ];
}

/** Translates each area and action once for the board, instead of once for each of 50 cards. */
export function useBoardAccessibility(): BoardAccessibility {
  const { t } = useTranslation();
  return useMemo(() => {
    const getAreaName = memoize((card: BoardCard) => formatFullArea(t, card), getAreaKey);
    const getIndexName = memoize((index: number) => t('board.cardNumber', { number: index + 1 }));
    const faceDownName = t('board.faceDown');
    const moveActions = {
      own: createMoveActions(t, 'own'),
      opponent: createMoveActions(t, 'opponent'),
    };
    return {
      getLabel(card, isFaceDown) {
        const faceName = isFaceDown ? faceDownName : getCard(card.cardId).torifudaText;
        return `${faceName}. ${getAreaName(card)}, ${getIndexName(card.index)}`;
      },
      getMoveActions: card => moveActions[getTerritory(card.zone)],
    };
  }, [t]);
}

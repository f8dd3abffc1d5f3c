import { type PanGesture, usePanGesture } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { getTerritory, isSameArea } from '../../domain/board/areas';
import type { BoardCard, BoardCards, BoardPosition } from '../../domain/board/board';
import {
  type BoardGeometry,
  findCardAt,
  findDropPosition,
  type Point,
} from '../../domain/board/boardGeometry';

const MIN_DRAG_DISTANCE = 4;

export type MovableCards = 'all' | 'own' | 'none';

export type MoveCardHandler = (cardId: number, position: BoardPosition) => void;

/** The card being dragged and the finger's position on the board. */
interface Drag extends Point {
  readonly cardId: number;
}

export type DragState = SharedValue<Drag | null>;

interface Options {
  readonly cards: BoardCards;
  readonly geometry: BoardGeometry;
  readonly movableCards: MovableCards;
  readonly onMoveCard: MoveCardHandler;
}

/**
 * One gesture for the whole board, on the UI thread. It calls `onMoveCard` only when the drop
 * position changes, and with the original position wherever a drop would be invalid.
 */
export function useCardDrag({ cards, geometry, movableCards, onMoveCard }: Options): {
  gesture: PanGesture;
  dragState: DragState;
} {
  const dragState = useSharedValue<Drag | null>(null);
  const touchedCard = useSharedValue<BoardCard | null>(null);
  const dropPosition = useSharedValue<BoardPosition | null>(null);

  const gesture = usePanGesture({
    testID: 'cardDrag',
    minDistance: MIN_DRAG_DISTANCE,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      'worklet';
      const card = findCardAt(geometry, cards, { x, y });
      const isMovable =
        card && (movableCards === 'all' || movableCards === getTerritory(card.zone));
      touchedCard.set(isMovable ? card : null);
      dropPosition.set(null);
    },
    onUpdate: ({ x, y }) => {
      'worklet';
      const card = touchedCard.get();
      if (!card) return;
      dragState.set({ cardId: card.cardId, x, y });

      const previousPosition = dropPosition.get() ?? card;
      const position = findDropPosition(geometry, cards, card, { x, y }) ?? card;
      if (isSameArea(position, previousPosition) && position.index === previousPosition.index)
        return;
      dropPosition.set(position);
      scheduleOnRN(onMoveCard, card.cardId, position);
    },
    onFinalize: () => {
      'worklet';
      dragState.set(null);
    },
  });

  return { gesture, dragState };
}

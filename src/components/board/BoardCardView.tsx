import { memo, type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { getTerritory } from '../../domain/board/areas';
import type { BoardCard } from '../../domain/board/board';
import { type BoardGeometry, getCellOrigin } from '../../domain/board/boardGeometry';
import type { CardAppearance } from '../../domain/board/cardAppearance';
import { getCard } from '../../domain/cards/deck';
import { TouchDownTarget } from '../controls/TouchDownTarget';
import { BoardCardFace } from './BoardCardFace';
import type { BoardAccessibility } from './useBoardAccessibility';
import type { DragState, MoveCardHandler } from './useCardDrag';

const TIMING = { duration: 140 };
const RAISED_SCALE = 1.22;

const styles = StyleSheet.create({ card: { position: 'absolute', top: 0, left: 0 } });

export type TouchCardHandler = (cardId: number, timestamp?: number) => void;

interface Props extends CardAppearance {
  card: BoardCard;
  geometry: BoardGeometry;
  showsKimariji: boolean;
  dragState: DragState;
  accessibility: BoardAccessibility;
  onTouchCard: TouchCardHandler;
  onMoveCard: MoveCardHandler;
}

export const BoardCardView = memo(function BoardCardView({
  card,
  geometry,
  isFaceDown = false,
  mark,
  showsKimariji,
  dragState,
  accessibility,
  onTouchCard,
  onMoveCard,
}: Props): ReactNode {
  const { cardId } = card;
  const { cardWidth, cellHeight } = geometry;
  const { x, y } = getCellOrigin(geometry, card);
  const flipScale = useSharedValue(1);

  useLayoutEffect(() => {
    if (isFaceDown)
      flipScale.set(withSequence(withTiming(0.1, { duration: 0 }), withTiming(1, TIMING)));
  }, [isFaceDown, flipScale]);

  const positionStyle = useAnimatedStyle(() => {
    const drag = dragState.get();
    const isDragged = drag?.cardId === cardId;
    const isRaised = isDragged || mark === 'raised';
    return {
      zIndex: isRaised ? 2 : Number(mark !== undefined),
      transform: [
        { translateX: isDragged ? drag.x - cardWidth / 2 : withTiming(x, TIMING) },
        { translateY: isDragged ? drag.y - cellHeight / 2 : withTiming(y, TIMING) },
        { scale: withTiming(isRaised ? RAISED_SCALE : 1, TIMING) },
        { scaleX: flipScale.get() },
      ],
    };
  });

  const moveActions = accessibility.getMoveActions(card).map(({ label, getPosition }) => ({
    label,
    perform: () => onMoveCard(cardId, getPosition(card)),
  }));

  return (
    <Animated.View style={[styles.card, positionStyle]}>
      <TouchDownTarget
        label={accessibility.getLabel(card, isFaceDown)}
        customActions={moveActions}
        onTouchDown={timestamp => onTouchCard(cardId, timestamp)}
      >
        <BoardCardFace
          card={getCard(cardId)}
          width={cardWidth}
          isInverted={getTerritory(card.zone) === 'opponent'}
          isFaceDown={isFaceDown}
          mark={mark}
          showsKimariji={showsKimariji}
        />
      </TouchDownTarget>
    </Animated.View>
  );
});

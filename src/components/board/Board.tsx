import sortBy from 'lodash-es/sortBy';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { SCREEN_ROWS } from '../../domain/board/areas';
import { type BoardCards, countRowCards } from '../../domain/board/board';
import { createBoardGeometry } from '../../domain/board/boardGeometry';
import type { CardAppearance } from '../../domain/board/cardAppearance';
import { type Size, useMeasuredSize } from '../../hooks/useMeasuredSize';
import { BoardCardView, type TouchCardHandler } from './BoardCardView';
import { useBoardAccessibility } from './useBoardAccessibility';
import { type MovableCards, type MoveCardHandler, useCardDrag } from './useCardDrag';

/** Both handlers must keep their identity, or every render re-renders all cards. */
interface Props {
  cards: BoardCards;
  getAppearance: (cardId: number) => CardAppearance;
  movableCards: MovableCards;
  showsKimariji?: boolean;
  onTouchCard: TouchCardHandler;
  onMoveCard: MoveCardHandler;
}

function SizedBoard({
  bounds,
  cards,
  getAppearance,
  movableCards,
  showsKimariji = false,
  onTouchCard,
  onMoveCard,
}: Props & { bounds: Size }): ReactNode {
  // Never decreases, so that the cards do not change size as they are taken.
  const rowCardCount = Math.max(
    ...SCREEN_ROWS.map(({ territory, left }) => countRowCards(cards, territory, left.row)),
  );
  const [longestRowCardCount, setLongestRowCardCount] = useState(rowCardCount);
  if (rowCardCount > longestRowCardCount) setLongestRowCardCount(rowCardCount);

  const geometry = useMemo(
    () => createBoardGeometry(bounds, longestRowCardCount),
    [bounds, longestRowCardCount],
  );
  const accessibility = useBoardAccessibility();
  const { gesture, dragState } = useCardDrag({
    cards,
    geometry,
    movableCards,
    onMoveCard,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={{ width: geometry.width, height: geometry.height }}>
        <View className="absolute inset-x-0 top-1/2 h-px bg-muted-foreground opacity-25" />
        {/* A fixed order keeps a moved card's view attached while it holds the touch. */}
        {sortBy(cards, card => card.cardId).map(card => (
          <BoardCardView
            key={card.cardId}
            card={card}
            geometry={geometry}
            showsKimariji={showsKimariji}
            dragState={dragState}
            accessibility={accessibility}
            onTouchCard={onTouchCard}
            onMoveCard={onMoveCard}
            {...getAppearance(card.cardId)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}

/** The two territories, as large as the free space allows. */
export function Board(props: Props): ReactNode {
  const { t } = useTranslation();
  const [bounds, handleLayout] = useMeasuredSize();
  return (
    <View role="group" aria-label={t('board.label')} className="flex-1" onLayout={handleLayout}>
      <View className="absolute inset-0 items-center justify-center">
        {bounds && <SizedBoard bounds={bounds} {...props} />}
      </View>
    </View>
  );
}

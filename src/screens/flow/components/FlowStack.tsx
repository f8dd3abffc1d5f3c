import { clsx } from 'clsx';
import { memo, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { CardFace } from '../../../components/cards/CardFace';
import { CardStage } from '../../../components/cards/CardStage';
import { CARD_ASPECT_RATIO } from '../../../domain/cards/Card';
import { getCard } from '../../../domain/cards/deck';
import type { FlowCard, FlowRun } from '../../../domain/flow/flowRun';

const SLIDE_DISTANCE = 8;
const SLIDE_DURATION_MS = 90;

interface LayerProps {
  flowCard: FlowCard | undefined;
  isVisible: boolean;
  width: number;
}

const CardLayer = memo(function CardLayer({ flowCard, isVisible, width }: LayerProps): ReactNode {
  if (!flowCard) return null;
  return (
    <View
      collapsable={false}
      aria-hidden={!isVisible}
      className={clsx('absolute', !isVisible && 'opacity-0')}
      style={{ transform: [{ rotate: flowCard.isInverted ? '180deg' : '0deg' }] }}
    >
      <CardFace card={getCard(flowCard.cardId)} face="torifuda" width={width} />
    </View>
  );
});

/**
 * Double-buffers the cards. A tap only swaps the visibility of two layers, and the hidden layer
 * lays out the following card after the new one has been drawn.
 */
export function FlowStack({ run }: { run: FlowRun }): ReactNode {
  const { cards, cardIndex, shownAtMs } = run;
  const hiddenIndex = shownAtMs === null ? cardIndex - 1 : cardIndex + 1;
  const remainingCount = cards.length - cardIndex - 1;
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(
      withSequence(
        withTiming(-SLIDE_DISTANCE, { duration: 0 }),
        withTiming(0, { duration: SLIDE_DURATION_MS }),
      ),
    );
  }, [cardIndex, offset]);

  function renderStack(width: number): ReactNode {
    return (
      <View style={{ width, height: width / CARD_ASPECT_RATIO }}>
        {remainingCount > 1 && (
          <View className="absolute inset-x-5 -top-3.5 h-8 rounded-input bg-card-border opacity-25" />
        )}
        {remainingCount > 0 && (
          <View className="absolute inset-x-2.5 -top-[7px] h-8 rounded-input bg-card-border opacity-50" />
        )}
        <Animated.View style={slideStyle}>
          {[0, 1].map(layerIndex => {
            const isVisible = cardIndex % 2 === layerIndex;
            return (
              <CardLayer
                key={layerIndex}
                flowCard={cards[isVisible ? cardIndex : hiddenIndex]}
                isVisible={isVisible}
                width={width}
              />
            );
          })}
        </Animated.View>
      </View>
    );
  }

  return (
    <View className="flex-1 px-10 pt-5">
      <CardStage renderCard={renderStack} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { CardStage } from '../../../components/cards/CardStage';
import { CARD_ASPECT_RATIO } from '../../../domain/cards/Card';
import { CardLayers, type CardLayersProps } from './CardLayers';

const SLIDE_DISTANCE = 8;
const SLIDE_DURATION_MS = 90;

export function FlowStack(props: CardLayersProps): ReactNode {
  const remainingCount = props.run.cards.length - props.run.cardIndex - 1;
  const offset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  function handleCardShown(atMs: number): void {
    props.onCardShown(atMs);
    offset.set(
      withSequence(
        withTiming(-SLIDE_DISTANCE, { duration: 0 }),
        withTiming(0, { duration: SLIDE_DURATION_MS }),
      ),
    );
  }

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
          <CardLayers {...props} width={width} onCardShown={handleCardShown} />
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

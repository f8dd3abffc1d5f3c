import { type ReactNode, useLayoutEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { CardFace } from '../../../components/cards/CardFace';
import { CardFrame } from '../../../components/cards/CardFrame';
import { CardStage } from '../../../components/cards/CardStage';
import {
  FLASH_DURATION_MS,
  getQuestionCard,
  type TrainerRun,
} from '../../../domain/trainer/trainerRun';
import type { TrainerPrompt } from '../../../domain/trainer/trainerSetup';
import { SHADOWS } from '../../../theme/tokens';

function CorrectFlash(): ReactNode {
  const scale = useSharedValue(0.98);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useLayoutEffect(() => {
    scale.set(withTiming(1, { duration: FLASH_DURATION_MS / 2 }));
  }, [scale]);

  return (
    <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
      <View className="absolute -inset-2 rounded-panel border-2 border-primary bg-primary-muted" />
    </Animated.View>
  );
}

interface Props {
  run: TrainerRun;
  prompt: TrainerPrompt;
}

export function QuestionCard({ run, prompt }: Props): ReactNode {
  return (
    <View className="flex-1 px-10 pb-2 pt-5">
      <CardStage
        renderCard={width => (
          <View style={SHADOWS.panel}>
            {run.phase === 'flashing' && <CorrectFlash />}
            {run.phase === 'starting' ? (
              <CardFrame width={width} />
            ) : (
              <CardFace card={getQuestionCard(run)} face={prompt} width={width} />
            )}
          </View>
        )}
      />
    </View>
  );
}

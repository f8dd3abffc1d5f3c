import clamp from 'lodash-es/clamp';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { formatCountdown } from '../../domain/time/formatDuration';
import type { SessionClock } from '../../hooks/session/useSessionClock';
import { useSessionTimeout } from '../../hooks/session/useSessionTimeout';
import { useColors } from '../../theme/ColorSchemeContext';
import { ThemedText } from '../ThemedText';

/** The number of times the ring is redrawn, unless that would be less than once a second. */
const STEP_COUNT = 120;

interface Props {
  clock: SessionClock;
  /** The session time at which the ring is empty. */
  endsAtMs: number;
  durationMs: number;
  size: number;
}

export function CountdownRing({ clock, endsAtMs, durationMs, size }: Props): ReactNode {
  const colors = useColors();
  const stepMs = useReducedMotion() ? 1000 : Math.min(durationMs / STEP_COUNT, 1000);
  const [drawnAtMs, setDrawnAtMs] = useState(0);
  const remainingStepCount = Math.ceil(clamp(endsAtMs - drawnAtMs, 0, durationMs) / stepMs);
  const remainingMs = Math.min(remainingStepCount * stepMs, durationMs);
  const nextStepAtMs = Math.ceil(endsAtMs - (remainingStepCount - 1) * stepMs) + 1;
  useSessionTimeout(clock, remainingStepCount > 0 ? nextStepAtMs : null, setDrawnAtMs);

  return (
    <View accessible role="timer" className="items-center justify-center">
      <CircularProgress
        size={size}
        width={size / 16}
        rotation={0}
        lineCap="round"
        fill={(100 * remainingMs) / durationMs}
        tintColor={colors.primary}
        backgroundColor={colors.muted}
      />
      <ThemedText
        isTabular
        variant={size > 120 ? 'metricLarge' : 'screenTitle'}
        allowFontScaling={false}
        className="absolute"
      >
        {formatCountdown(remainingMs)}
      </ThemedText>
    </View>
  );
}

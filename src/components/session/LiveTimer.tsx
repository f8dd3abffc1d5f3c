import { clsx } from 'clsx';
import { memo, type ReactNode, useCallback, useEffect } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import Animated, {
  type FrameInfo,
  useAnimatedProps,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

import type { SessionClock } from '../../hooks/session/useSessionClock';
import { useColors } from '../../theme/ColorSchemeContext';
import { FONT_FAMILIES } from '../../theme/tokens';
import { textStyles } from '../ThemedText';

// TextInput is the only native view whose text Reanimated can set from the UI thread.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

/** Each update costs a native text layout, and faster digits cannot be read. */
const UPDATE_INTERVAL_MS = 60;

interface Props extends Pick<SessionClock, 'isPaused' | 'getElapsedMs'> {
  /** The session time to count from. The timer shows zero while this is `null`. */
  startAtMs: number | null;
  /** Must be a worklet. */
  formatTime: (durationMs: number) => string;
  fontSize: number;
  textAlign: 'center' | 'right';
  className?: string;
}

/** Counts on the UI thread, without a React render. It is a display only: no result reads it. */
export const LiveTimer = memo(function LiveTimer({
  isPaused,
  getElapsedMs,
  startAtMs,
  formatTime,
  fontSize,
  textAlign,
  className,
}: Props): ReactNode {
  const colors = useColors();
  const durationMs = useSharedValue(0);
  const shownMs = useSharedValue(0);

  const addFrameTime = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      durationMs.set(durationMs.get() + (timeSincePreviousFrame ?? 0));
      if (durationMs.get() - shownMs.get() >= UPDATE_INTERVAL_MS) shownMs.set(durationMs.get());
    },
    [durationMs, shownMs],
  );
  const frameCallback = useFrameCallback(addFrameTime, false);

  useEffect(() => {
    const initialMs = startAtMs === null ? 0 : getElapsedMs() - startAtMs;
    durationMs.set(initialMs);
    shownMs.set(initialMs);
    frameCallback.setActive(startAtMs !== null && !isPaused);
  }, [durationMs, shownMs, frameCallback, getElapsedMs, isPaused, startAtMs]);

  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => ({
    text: formatTime(shownMs.get()),
  }));

  return (
    <View aria-hidden className={clsx('pointer-events-none', className)}>
      <AnimatedTextInput
        readOnly
        tabIndex={-1}
        allowFontScaling={false}
        defaultValue={formatTime(0)}
        animatedProps={animatedProps}
        style={[
          textStyles.unpadded,
          textStyles.tabular,
          {
            color: colors.foreground,
            fontFamily: FONT_FAMILIES.sansBold,
            fontSize,
            textAlign,
            padding: 0,
          },
        ]}
      />
    </View>
  );
});

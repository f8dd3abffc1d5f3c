import { clsx } from 'clsx';
import { type ReactNode, useRef, useState } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { getActionProps } from '../../../components/controls/getActionProps';
import { ThemedText } from '../../../components/ThemedText';
import {
  FLICK_DIRECTIONS,
  type FlickDirection,
  getFlickDirection,
  type KanaKey,
} from '../../../domain/trainer/kanaPad';
import { SHADOWS } from '../../../theme/tokens';

// Slightly under a third, so that rounding cannot wrap the third key.
export const CELL_CLASS = 'w-[33%] p-[3px]';
export const KEY_CLASS = 'h-12 items-center justify-center rounded-input bg-control';

const HINT_CLASSES: Record<FlickDirection, string> = {
  center: 'left-0 top-0',
  left: '-left-11 top-0',
  up: '-top-11 left-0',
  right: 'left-11 top-0',
  down: 'left-0 top-11',
};

function FlickHint({
  kanaKey,
  activeDirection,
}: {
  kanaKey: KanaKey;
  activeDirection: FlickDirection;
}): ReactNode {
  return (
    <View className="pointer-events-none absolute size-11">
      {FLICK_DIRECTIONS.filter(direction => kanaKey[direction]).map(direction => (
        <View
          key={direction}
          className={clsx(
            'absolute size-11 items-center justify-center rounded-input',
            HINT_CLASSES[direction],
            direction === activeDirection ? 'bg-primary' : 'bg-foreground',
          )}
        >
          <ThemedText
            variant="screenTitle"
            color={direction === activeDirection ? 'primaryForeground' : 'background'}
            allowFontScaling={false}
          >
            {kanaKey[direction]}
          </ThemedText>
        </View>
      ))}
    </View>
  );
}

interface Props {
  kanaKey: KanaKey;
  /** `timestamp` is that of the release. A screen reader's action has none. */
  onKana: (kana: string, timestamp?: number) => void;
}

export function FlickKey({ kanaKey, onKana }: Props): ReactNode {
  const startRef = useRef({ x: 0, y: 0 });
  const [heldDirection, setHeldDirection] = useState<FlickDirection | null>(null);
  const kanaActions = Object.values(kanaKey).map(kana => ({
    label: kana,
    perform: () => onKana(kana),
  }));

  function getDirection({ nativeEvent }: GestureResponderEvent): FlickDirection {
    return getFlickDirection(
      nativeEvent.pageX - startRef.current.x,
      nativeEvent.pageY - startRef.current.y,
    );
  }

  function handleGrant({ nativeEvent }: GestureResponderEvent): void {
    startRef.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    setHeldDirection('center');
  }

  function handleRelease(event: GestureResponderEvent): void {
    setHeldDirection(null);
    const kana = kanaKey[getDirection(event)];
    if (kana) onKana(kana, event.timeStamp);
  }

  return (
    <View
      accessible
      role="button"
      aria-label={kanaKey.center}
      {...getActionProps(() => onKana(kanaKey.center), kanaActions)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={event => setHeldDirection(getDirection(event))}
      onResponderRelease={handleRelease}
      onResponderTerminate={() => setHeldDirection(null)}
      className={clsx(CELL_CLASS, heldDirection && 'z-10')}
    >
      <View className={KEY_CLASS} style={SHADOWS.control}>
        <ThemedText variant="screenTitle" allowFontScaling={false}>
          {kanaKey.center}
        </ThemedText>
        {heldDirection && <FlickHint kanaKey={kanaKey} activeDirection={heldDirection} />}
      </View>
    </View>
  );
}

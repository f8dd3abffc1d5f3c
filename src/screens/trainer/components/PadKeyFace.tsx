import { clsx } from 'clsx';
import Delete from 'lucide-react-native/icons/delete';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import {
  FLICK_DIRECTIONS,
  type FlickDirection,
  type KanaKey,
  type PadKey,
} from '../../../domain/trainer/kanaPad';
import { SHADOWS } from '../../../theme/tokens';

const HINT_CLASSES: Record<FlickDirection, string> = {
  center: 'left-0 top-0',
  left: '-left-11 top-0',
  up: '-top-11 left-0',
  right: 'left-11 top-0',
  down: 'left-0 top-11',
};

function FlickHint({
  kanaKey,
  heldDirection,
}: {
  kanaKey: KanaKey;
  heldDirection: FlickDirection;
}): ReactNode {
  return (
    <View className="absolute size-11">
      {FLICK_DIRECTIONS.filter(direction => kanaKey[direction]).map(direction => (
        <View
          key={direction}
          className={clsx(
            'absolute size-11 items-center justify-center rounded-input',
            HINT_CLASSES[direction],
            direction === heldDirection ? 'bg-primary' : 'bg-foreground',
          )}
        >
          <ThemedText
            variant="screenTitle"
            color={direction === heldDirection ? 'primaryForeground' : 'background'}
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
  padKey: PadKey;
  /** Set while a finger is on the key. */
  heldDirection?: FlickDirection;
}

/** Takes no touches, so that a touch's location is always relative to the key's cell. */
export const PadKeyFace = memo(function PadKeyFace({ padKey, heldDirection }: Props): ReactNode {
  return (
    <View
      className={clsx(
        'pointer-events-none h-12 items-center justify-center rounded-input',
        heldDirection ? 'bg-divider' : 'bg-control',
      )}
      style={SHADOWS.control}
    >
      {padKey === 'backspace' && <ThemedIcon icon={Delete} />}
      {padKey === 'voicing' && (
        <ThemedText variant="screenTitle" allowFontScaling={false} className="pl-2 pt-2">
          ゛゜
        </ThemedText>
      )}
      {typeof padKey === 'object' && (
        <>
          <ThemedText variant="screenTitle" allowFontScaling={false}>
            {padKey.center}
          </ThemedText>
          {heldDirection && <FlickHint kanaKey={padKey} heldDirection={heldDirection} />}
        </>
      )}
    </View>
  );
});

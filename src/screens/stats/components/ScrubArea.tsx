import type { ReactNode } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { useMeasuredSize } from '../../../hooks/useMeasuredSize';

interface Props {
  /** Receives the finger's position as fractions of this view's width and height. */
  onScrub: (x: number, y: number) => void;
}

/** Covers its parent and follows a finger. It has no children, so touch locations are its own. */
export function ScrubArea({ onScrub }: Props): ReactNode {
  const [size, handleLayout] = useMeasuredSize();

  function handleTouch({ nativeEvent }: GestureResponderEvent): void {
    if (size) onScrub(nativeEvent.locationX / size.width, nativeEvent.locationY / size.height);
  }

  return (
    <View
      className="absolute inset-0"
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouch}
      onResponderMove={handleTouch}
    />
  );
}

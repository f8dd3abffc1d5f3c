import { type ReactNode, useRef } from 'react';
import { type GestureResponderEvent, View } from 'react-native';

import { useMeasuredSize } from '../../../hooks/useMeasuredSize';

interface Props {
  /** Receives the finger's position as fractions of this view's width and height. */
  onScrub: (x: number, y: number) => void;
}

/** Covers its parent and follows a finger. */
export function ScrubArea({ onScrub }: Props): ReactNode {
  const [size, handleLayout] = useMeasuredSize();
  const originRef = useRef({ x: 0, y: 0 });

  // On Android the location of a move is relative to the view under the finger, not to this one.
  function handleMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): void {
    const { x, y } = originRef.current;
    if (size) onScrub((pageX - x) / size.width, (pageY - y) / size.height);
  }

  function handleGrant(event: GestureResponderEvent): void {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    originRef.current = { x: pageX - locationX, y: pageY - locationY };
    handleMove(event);
  }

  return (
    <View
      className="absolute inset-0"
      onLayout={handleLayout}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleGrant}
      onResponderMove={handleMove}
    />
  );
}

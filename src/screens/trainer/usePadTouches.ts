import inRange from 'lodash-es/inRange';
import isEqual from 'lodash-es/isEqual';
import { useRef, useState } from 'react';
import type { NativeTouchEvent, ViewProps } from 'react-native';

import {
  type FlickDirection,
  getFlickDirection,
  PAD_COLUMN_COUNT,
  PAD_ROW_COUNT,
} from '../../domain/trainer/kanaPad';
import type { Size } from '../../hooks/useMeasuredSize';

interface Flick {
  readonly keyIndex: number;
  readonly direction: FlickDirection;
}

interface PadTouches {
  /** The flick that the latest finger would enter if it lifted now. */
  readonly heldFlick: Flick | null;
  readonly getResponderProps: (keyIndex: number) => ViewProps;
}

/**
 * Tracks each finger separately. React Native sends every touch to the key that holds the first
 * finger, so the key of a touch is found from its position on the pad.
 */
export function usePadTouches(
  padSize: Size | null,
  onFlick: (flick: Flick, timestamp: number) => void,
): PadTouches {
  const padOriginRef = useRef({ x: 0, y: 0 });
  const startTouchesRef = useRef(new Map<string, { pageX: number; pageY: number }>());
  const [heldFlick, setHeldFlick] = useState<Flick | null>(null);
  const keyWidth = (padSize?.width ?? 0) / PAD_COLUMN_COUNT;
  const keyHeight = (padSize?.height ?? 0) / PAD_ROW_COUNT;

  function getFlick({ identifier, pageX, pageY }: NativeTouchEvent): Flick | null {
    const start = startTouchesRef.current.get(identifier);
    if (!start) return null;
    const columnIndex = Math.floor((start.pageX - padOriginRef.current.x) / keyWidth);
    const rowIndex = Math.floor((start.pageY - padOriginRef.current.y) / keyHeight);
    if (!inRange(columnIndex, PAD_COLUMN_COUNT) || !inRange(rowIndex, PAD_ROW_COUNT)) return null;
    return {
      keyIndex: rowIndex * PAD_COLUMN_COUNT + columnIndex,
      direction: getFlickDirection(pageX - start.pageX, pageY - start.pageY),
    };
  }

  function showHint(touch: NativeTouchEvent): void {
    const flick = getFlick(touch);
    setHeldFlick(previousFlick => (isEqual(previousFlick, flick) ? previousFlick : flick));
  }

  function getResponderProps(keyIndex: number): ViewProps {
    return {
      onStartShouldSetResponder: () => true,
      onResponderGrant({ nativeEvent: { pageX, pageY, locationX, locationY } }) {
        padOriginRef.current = {
          x: pageX - locationX - (keyIndex % PAD_COLUMN_COUNT) * keyWidth,
          y: pageY - locationY - Math.floor(keyIndex / PAD_COLUMN_COUNT) * keyHeight,
        };
      },
      onResponderStart({ nativeEvent }) {
        for (const touch of nativeEvent.changedTouches) {
          startTouchesRef.current.set(touch.identifier, { pageX: touch.pageX, pageY: touch.pageY });
          showHint(touch);
        }
      },
      onResponderMove: ({ nativeEvent }) => nativeEvent.changedTouches.forEach(showHint),
      onResponderEnd({ nativeEvent, timeStamp }) {
        setHeldFlick(null);
        for (const flick of nativeEvent.changedTouches.map(getFlick)) {
          if (flick) onFlick(flick, timeStamp);
        }
      },
      onResponderTerminate: () => setHeldFlick(null),
    };
  }

  return { heldFlick, getResponderProps };
}

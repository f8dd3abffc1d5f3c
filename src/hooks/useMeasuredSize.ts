import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** Returns the size of a view, `null` before its first layout, and the view's `onLayout` handler. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);

  function handleLayout(event: LayoutChangeEvent): void {
    const { width, height } = event.nativeEvent.layout;
    // A screen that another one covers can report a width of 0.
    if (width > 0) setSize({ width, height });
  }

  return [size, handleLayout];
}

import type { ReactNode } from 'react';
import { type GestureResponderEvent, View, type ViewProps } from 'react-native';

import { type CustomAction, getActionProps } from './getActionProps';

interface Props extends Pick<ViewProps, 'children' | 'className' | 'style'> {
  label: string;
  /** `timestamp` is that of the touch. A screen reader's action has none. */
  onTouchDown: (timestamp?: number) => void;
  onTouchUp?: () => void;
  customActions?: readonly CustomAction[];
  /**
   * Also reports a finger that lands while another is still down. React Native sends such a touch
   * to the view that holds the first finger, so this suits only a target without neighbours.
   */
  isMultiTouch?: boolean;
}

/** A button that acts when the finger lands, not when it lifts. */
export function TouchDownTarget({
  label,
  onTouchDown,
  onTouchUp,
  customActions = [],
  isMultiTouch = false,
  ...viewProps
}: Props): ReactNode {
  function handleTouch(event: GestureResponderEvent): void {
    onTouchDown(event.timeStamp);
  }

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      {...getActionProps(() => onTouchDown(), customActions)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={isMultiTouch ? undefined : handleTouch}
      onResponderStart={isMultiTouch ? handleTouch : undefined}
      onResponderRelease={onTouchUp}
      onResponderTerminate={onTouchUp}
      {...viewProps}
    />
  );
}

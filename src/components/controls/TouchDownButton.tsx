import { clsx } from 'clsx';
import { memo, type ReactNode, useState } from 'react';

import { ThemedText } from '../ThemedText';
import { BUTTON_CLASS, BUTTON_VARIANTS, type ButtonVariant } from './ActionButton';
import { PRESSED_STYLE } from './FeedbackPressable';
import { TouchDownTarget } from './TouchDownTarget';

interface Props {
  label: string;
  variant: ButtonVariant;
  onTouchDown: (timestamp?: number) => void;
  className?: string;
}

/** Looks like an `ActionButton`, but answers a timed prompt on touch-down. */
export const TouchDownButton = memo(function TouchDownButton({
  label,
  variant,
  onTouchDown,
  className,
}: Props): ReactNode {
  const [isPressed, setIsPressed] = useState(false);
  const { surfaceClass, textColor } = BUTTON_VARIANTS[variant];

  function handleTouchDown(timestamp?: number): void {
    // A screen reader's action has no release that would end the pressed state.
    setIsPressed(timestamp !== undefined);
    onTouchDown(timestamp);
  }

  return (
    <TouchDownTarget
      label={label}
      onTouchDown={handleTouchDown}
      onTouchUp={() => setIsPressed(false)}
      className={clsx(BUTTON_CLASS, surfaceClass, className)}
      style={isPressed && PRESSED_STYLE}
    >
      <ThemedText variant="rowTitle" color={textColor}>
        {label}
      </ThemedText>
    </TouchDownTarget>
  );
});

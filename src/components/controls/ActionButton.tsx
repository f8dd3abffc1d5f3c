import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import type { GestureResponderEvent } from 'react-native';

import { ThemedText } from '../ThemedText';
import { FeedbackPressable } from './FeedbackPressable';

export const BUTTON_CLASS = 'min-h-[52px] items-center justify-center rounded-button px-3 py-2';

export const BUTTON_VARIANTS = {
  primary: { surfaceClass: 'bg-primary', textColor: 'primaryForeground' },
  secondary: { surfaceClass: 'bg-muted', textColor: 'foreground' },
  destructive: { surfaceClass: 'bg-destructive', textColor: 'background' },
} as const;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

interface Props {
  label: string;
  onPress: (event: GestureResponderEvent) => void;
  variant?: ButtonVariant;
  disabled?: boolean;
  className?: string;
}

export function ActionButton({
  label,
  onPress,
  variant = 'primary',
  disabled = false,
  className,
}: Props): ReactNode {
  const { surfaceClass, textColor } = BUTTON_VARIANTS[variant];
  return (
    <FeedbackPressable
      disabled={disabled}
      onPress={onPress}
      className={clsx(BUTTON_CLASS, disabled ? 'bg-muted opacity-60' : surfaceClass, className)}
    >
      <ThemedText
        variant="rowTitle"
        color={disabled ? 'mutedForeground' : textColor}
        className="text-center"
      >
        {label}
      </ThemedText>
    </FeedbackPressable>
  );
}

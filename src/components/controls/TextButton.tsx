import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { ThemedText } from '../ThemedText';

interface Props {
  label: string;
  onPress: () => void;
  /** Read by screen readers instead of `label`. */
  accessibilityLabel?: string;
  color?: 'primary' | 'destructive';
  disabled?: boolean;
}

export function TextButton({
  label,
  onPress,
  accessibilityLabel,
  color = 'primary',
  disabled = false,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'min-h-11 min-w-11 items-center justify-center px-3 active:opacity-50',
        disabled && 'opacity-40',
      )}
    >
      <ThemedText variant="label" color={color}>
        {label}
      </ThemedText>
    </Pressable>
  );
}

import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedText } from '../ThemedText';
import { FeedbackPressable } from './FeedbackPressable';

interface Props {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** Read by screen readers instead of `label`. */
  accessibilityLabel?: string;
}

export function FilterChip({ label, isSelected, onPress, accessibilityLabel }: Props): ReactNode {
  return (
    <FeedbackPressable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={accessibilityLabel}
      onPress={onPress}
      hitSlop={{ left: 3, right: 3 }}
      className="py-1"
    >
      <View
        className={clsx(
          'min-h-9 min-w-10 items-center justify-center rounded-input border-[1.5px] px-2.5',
          isSelected ? 'border-primary bg-primary-muted' : 'border-muted bg-muted',
        )}
      >
        <ThemedText variant="label" color={isSelected ? 'primary' : 'foreground'}>
          {label}
        </ThemedText>
      </View>
    </FeedbackPressable>
  );
}

import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { SHADOWS } from '../../theme/tokens';
import { ThemedText } from '../ThemedText';

export interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Value[];
  getOptionLabel: (option: Value) => string;
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  getOptionLabel,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row rounded-button bg-muted px-[3px]"
    >
      {options.map(option => {
        const isSelected = option === value;
        return (
          <Pressable
            key={option}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option)}
            className="min-h-11 flex-1 py-[3px] active:opacity-60"
          >
            <View
              className={clsx(
                'grow items-center justify-center rounded-[9px] p-1',
                isSelected && 'bg-control',
              )}
              style={isSelected && SHADOWS.control}
            >
              <ThemedText
                variant="label"
                color={isSelected ? 'foreground' : 'mutedForeground'}
                className="text-center"
              >
                {getOptionLabel(option)}
              </ThemedText>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

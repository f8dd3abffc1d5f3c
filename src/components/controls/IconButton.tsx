import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { ThemedIcon } from '../ThemedIcon';

interface Props {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  isFilled?: boolean;
  disabled?: boolean;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  isFilled = false,
  disabled = false,
}: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      className={clsx(
        'size-11 items-center justify-center rounded-input active:opacity-50',
        isFilled && 'bg-muted',
        disabled && 'opacity-30',
      )}
    >
      <ThemedIcon icon={icon} />
    </Pressable>
  );
});

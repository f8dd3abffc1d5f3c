import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedIcon } from '../ThemedIcon';
import { ThemedText } from '../ThemedText';

const SURFACE_CLASSES = {
  foreground: 'bg-muted',
  primary: 'bg-primary-muted',
  destructive: 'bg-destructive-muted',
  achievement: 'bg-achievement-muted',
};

interface Props {
  label: string;
  color?: keyof typeof SURFACE_CLASSES;
  icon?: LucideIcon;
  className?: string;
}

export function Badge({ label, color = 'foreground', icon, className }: Props): ReactNode {
  return (
    <View
      className={clsx(
        'flex-row items-center justify-center gap-1.5 rounded-input px-2.5 py-[5px]',
        SURFACE_CLASSES[color],
        className,
      )}
    >
      {icon && <ThemedIcon icon={icon} color={color} size={15} />}
      <ThemedText variant="footnoteStrong" color={color}>
        {label}
      </ThemedText>
    </View>
  );
}

import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedText } from '../ThemedText';

interface Props {
  label: string;
  className?: string;
  /** The metric. */
  children: ReactNode;
}

export function Metric({ label, className, children }: Props): ReactNode {
  return (
    <View accessible className={clsx('gap-0.5', className)}>
      <ThemedText variant="footnote" color="mutedForeground">
        {label}
      </ThemedText>
      {children}
    </View>
  );
}

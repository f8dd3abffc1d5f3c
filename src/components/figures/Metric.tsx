import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedText } from '../ThemedText';

interface Props {
  label: string;
  /** The figure. */
  children: ReactNode;
}

export function Metric({ label, children }: Props): ReactNode {
  return (
    <View accessible className="grow gap-0.5">
      <ThemedText variant="footnote" color="mutedForeground">
        {label}
      </ThemedText>
      {children}
    </View>
  );
}

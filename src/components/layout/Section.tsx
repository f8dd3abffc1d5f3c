import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedText } from '../ThemedText';

interface Props {
  title: string;
  /** A `TextButton` at the end of the title line. */
  action?: ReactNode;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactNode {
  return (
    <View>
      <View className="min-h-12 flex-row items-end justify-between">
        <ThemedText
          role="heading"
          variant="footnoteStrong"
          color="mutedForeground"
          className="shrink pb-2 pt-4"
        >
          {title}
        </ThemedText>
        {action && <View className="-mb-1 -mr-3">{action}</View>}
      </View>
      {children}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type TextColor, ThemedText } from '../ThemedText';

export const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 border-b border-divider py-2';

interface Props {
  title: string;
  description?: string;
  color?: TextColor;
}

export function RowText({ title, description, color }: Props): ReactNode {
  return (
    <View className="flex-1">
      <ThemedText variant="rowTitle" color={color}>
        {title}
      </ThemedText>
      {description !== undefined && (
        <ThemedText variant="footnote" color="mutedForeground">
          {description}
        </ThemedText>
      )}
    </View>
  );
}

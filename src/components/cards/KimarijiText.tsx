import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Card } from '../../domain/cards/Card';
import { type TextColor, ThemedText } from '../ThemedText';

interface Props {
  card: Card;
  variant?: 'verse' | 'verseLarge';
  color?: TextColor;
}

/** Shows a kimariji, followed by its pronunciation where that differs. */
export function KimarijiText({ card, variant = 'verse', color }: Props): ReactNode {
  return (
    <View className="shrink flex-row flex-wrap items-baseline gap-x-1.5">
      <ThemedText variant={variant} color={color}>
        {card.kimariji}
      </ThemedText>
      {card.kimarijiReading !== card.kimariji && (
        <ThemedText variant="footnote" color="mutedForeground">
          {card.kimarijiReading}
        </ThemedText>
      )}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Card } from '../../domain/cards/Card';
import { getKimarijiRomaji } from '../../domain/cards/cardText';
import { ThemedText } from '../ThemedText';
import { KimarijiText } from './KimarijiText';

/** A large kimariji with its pronunciation and romaji. */
export function KimarijiHeading({ card }: { card: Card }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-baseline gap-x-2">
      <KimarijiText card={card} variant="verseLarge" />
      <ThemedText variant="label" color="mutedForeground">
        {getKimarijiRomaji(card)}
      </ThemedText>
    </View>
  );
}

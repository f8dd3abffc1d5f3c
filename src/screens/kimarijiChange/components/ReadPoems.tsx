import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { MISSING_VALUE } from '../../../components/metrics/Quantity';
import { ThemedText } from '../../../components/ThemedText';
import type { Card } from '../../../domain/cards/Card';
import { sortByCustomOrder } from '../../../domain/cards/customOrder';

interface Props {
  latestCard: Card;
  /** `null` if the player keeps track unaided. */
  earlierCards: readonly Card[] | null;
}

export function ReadPoems({ latestCard, earlierCards }: Props): ReactNode {
  const { t } = useTranslation();
  const poems = sortByCustomOrder(earlierCards ?? [])
    .map(card => card.kimarijiReading)
    .join('・');
  return (
    <View className="mx-gutter mt-4 rounded-button bg-muted px-4 py-2.5">
      <View accessible aria-live="polite" className="flex-row items-center justify-between">
        <ThemedText variant="footnoteStrong" color="mutedForeground">
          {t('change.justRead')}
        </ThemedText>
        <ThemedText variant="verseLarge">{latestCard.kimarijiReading}</ThemedText>
      </View>
      {earlierCards && (
        <ScrollView className="mt-1 h-11">
          <ThemedText variant="footnote" color="mutedForeground">
            {t('change.readPoems', { poems: poems || MISSING_VALUE })}
          </ThemedText>
        </ScrollView>
      )}
    </View>
  );
}

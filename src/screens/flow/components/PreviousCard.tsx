import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { KimarijiText } from '../../../components/cards/KimarijiText';
import { ThemedText } from '../../../components/ThemedText';
import { getCard } from '../../../domain/cards/deck';

export const PreviousCard = memo(function PreviousCard({ cardId }: { cardId?: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="h-16 flex-row items-center justify-center gap-2">
      {cardId !== undefined && (
        <>
          <ThemedText color="mutedForeground">{t('flow.previousCard')}</ThemedText>
          <KimarijiText card={getCard(cardId)} />
        </>
      )}
    </View>
  );
});

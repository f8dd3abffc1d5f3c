import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardFace } from '../../../components/cards/CardFace';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { getCard } from '../../../domain/cards/deck';

const EXAMPLE_CARD_ID = 17;
const FACE_WIDTH = 124;

export function KimarijiIntroduction(): ReactNode {
  const { t } = useTranslation();
  const card = getCard(EXAMPLE_CARD_ID);
  return (
    <View className="mt-5 gap-3">
      <View className="mb-3 flex-row items-center justify-center gap-3">
        <View className="items-center gap-2">
          <ThemedText variant="footnoteStrong" color="mutedForeground">
            {t('lessons.introHear')}
          </ThemedText>
          <CardFace card={card} face="upperVerse" width={FACE_WIDTH} />
        </View>
        <ThemedIcon icon={ArrowRight} color="primary" size={26} />
        <View className="items-center gap-2">
          <ThemedText variant="footnoteStrong" color="mutedForeground">
            {t('lessons.introTake')}
          </ThemedText>
          <CardFace card={card} face="torifuda" width={FACE_WIDTH} />
        </View>
      </View>
      <ThemedText role="heading" variant="screenTitle">
        {t('lessons.introTitle')}
      </ThemedText>
      <ThemedText>{t('lessons.introReading')}</ThemedText>
      <ThemedText>{t('lessons.introKimariji')}</ThemedText>
    </View>
  );
}

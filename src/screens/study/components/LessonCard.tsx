import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardFace } from '../../../components/cards/CardFace';
import { KimarijiHeading } from '../../../components/cards/KimarijiHeading';
import { MnemonicSection } from '../../../components/cards/MnemonicSection';
import { TomofudaSection } from '../../../components/cards/TomofudaSection';
import { Metric } from '../../../components/metrics/Metric';
import { ThemedText } from '../../../components/ThemedText';
import type { Card } from '../../../domain/cards/Card';
import { getTorifudaOpening, getTorifudaOpeningRomaji } from '../../../domain/cards/cardText';

export function LessonCard({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <View className="mt-5 flex-row items-center gap-4">
        <CardFace card={card} face="torifuda" width={132} />
        <View className="flex-1 gap-5">
          <Metric label={t('trainer.answer')}>
            <KimarijiHeading card={card} />
          </Metric>
          <Metric label={t('lessons.torifudaOpening')}>
            <ThemedText variant="verse">{getTorifudaOpening(card)}</ThemedText>
            <ThemedText variant="footnote" color="mutedForeground">
              {getTorifudaOpeningRomaji(card)}
            </ThemedText>
          </Metric>
        </View>
      </View>
      <MnemonicSection card={card} />
      <TomofudaSection card={card} />
    </>
  );
}

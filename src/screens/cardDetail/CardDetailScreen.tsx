import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardFace } from '../../components/cards/CardFace';
import { CardLinkRow } from '../../components/cards/CardLinkRow';
import { KimarijiHeading } from '../../components/cards/KimarijiHeading';
import { MnemonicSection } from '../../components/cards/MnemonicSection';
import { TomofudaSection } from '../../components/cards/TomofudaSection';
import { ActionButton } from '../../components/controls/ActionButton';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { Section } from '../../components/layout/Section';
import { ThemedText } from '../../components/ThemedText';
import { getCard, getCardIds } from '../../domain/cards/deck';
import { getSimilarTorifuda, getTomofuda } from '../../domain/cards/relatedCards';
import { useStartDrill } from '../../hooks/useStartDrill';
import type { ScreenProps } from '../../navigation/types';
import { CardMetrics } from './components/CardMetrics';

const FACE_WIDTH = 150;

export function CardDetailScreen({ route }: ScreenProps<'CardDetail'>): ReactNode {
  const { t } = useTranslation();
  const startDrill = useStartDrill();
  const card = getCard(route.params.cardId);
  const tomofuda = getTomofuda(card);
  const similarCards = getSimilarTorifuda(card);

  return (
    <ScreenLayout
      title={t('cards.number', { number: card.id })}
      footer={
        <ActionButton
          label={t(tomofuda.length > 0 ? 'cardDetail.drillWithTomofuda' : 'cardDetail.drill')}
          onPress={() => startDrill(getCardIds([card, ...tomofuda]))}
          className="flex-1"
        />
      }
    >
      <View className="mt-1 flex-row justify-center gap-4">
        <CardFace card={card} face="upperVerse" width={FACE_WIDTH} />
        <CardFace card={card} face="torifuda" width={FACE_WIDTH} />
      </View>
      <Section title={t('cards.syllableCount', { count: card.kimarijiLength })}>
        <KimarijiHeading card={card} />
        <ThemedText
          variant="verseSmall"
          className="mt-3"
        >{`${card.upperVerse}\n${card.lowerVerse}`}</ThemedText>
        <ThemedText variant="footnote" color="mutedForeground" className="mt-1">
          {card.poetName}
        </ThemedText>
      </Section>
      <MnemonicSection card={card} />
      <CardMetrics cardId={card.id} />
      <TomofudaSection card={card} />
      {similarCards.length > 0 && (
        <Section title={t('cardDetail.similarTorifuda')}>
          {similarCards.map(similarCard => (
            <CardLinkRow key={similarCard.id} card={similarCard}>
              <ThemedText
                variant="footnote"
                color="mutedForeground"
                className="max-w-[35%] text-right"
              >
                {similarCard.torifudaText}
              </ThemedText>
            </CardLinkRow>
          ))}
        </Section>
      )}
    </ScreenLayout>
  );
}

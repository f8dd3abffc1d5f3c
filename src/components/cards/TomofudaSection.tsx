import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Card } from '../../domain/cards/Card';
import { getKimarijiRomaji } from '../../domain/cards/cardText';
import { getTomofuda } from '../../domain/cards/relatedCards';
import { useOpenCardDetail } from '../../hooks/useOpenCardDetail';
import { ROW_CLASS } from '../controls/RowText';
import { Badge } from '../feedback/Badge';
import { Section } from '../layout/Section';
import { ThemedText } from '../ThemedText';
import { THUMBNAIL_WIDTH } from './CardRow';
import { DecidingKanaText } from './DecidingKanaText';
import { Torifuda } from './Torifuda';

/** Explains which sound tells `card` from the cards that open like it. */
export function TomofudaSection({ card }: { card: Card }): ReactNode {
  const { t } = useTranslation();
  const openCardDetail = useOpenCardDetail();
  const tomofuda = getTomofuda(card);
  const decidingKana = card.kimarijiReading.slice(-1);

  if (tomofuda.length === 0) {
    return (
      <Section title={t('cardDetail.tomofuda')}>
        <ThemedText>{t('cardDetail.noTomofuda', { decidingKana })}</ThemedText>
      </Section>
    );
  }

  return (
    <Section title={t('cardDetail.tomofuda')}>
      <ThemedText className="mb-1">
        {t('cardDetail.tomofudaExplanation', {
          count: tomofuda.length,
          opening: card.kimarijiReading.slice(0, -1),
          decidingKana,
        })}
      </ThemedText>
      {[card, ...tomofuda].map(listedCard => (
        <Pressable
          key={listedCard.id}
          role="button"
          disabled={listedCard === card}
          onPress={() => openCardDetail(listedCard.id)}
          className={clsx(ROW_CLASS, 'active:opacity-50')}
        >
          <Torifuda card={listedCard} width={THUMBNAIL_WIDTH} />
          <View className="flex-1">
            <DecidingKanaText kimariji={listedCard.kimarijiReading} />
            <ThemedText
              variant="footnote"
              color="mutedForeground"
            >{`${listedCard.id} · ${getKimarijiRomaji(listedCard)}`}</ThemedText>
          </View>
          {listedCard === card && <Badge label={t('cardDetail.thisCard')} />}
        </Pressable>
      ))}
    </Section>
  );
}

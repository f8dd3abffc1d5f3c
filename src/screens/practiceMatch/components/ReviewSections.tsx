import groupBy from 'lodash-es/groupBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardLinkRow } from '../../../components/cards/CardLinkRow';
import { Section } from '../../../components/layout/Section';
import { Seconds } from '../../../components/metrics/Quantity';
import { ValueRow } from '../../../components/metrics/ValueRow';
import { ThemedText } from '../../../components/ThemedText';
import { sortByCustomOrder } from '../../../domain/cards/customOrder';
import { getCard } from '../../../domain/cards/deck';
import type { ContestedRead, ReviewedFoul } from '../../../domain/practiceMatch/createMatchReview';
import { calculateTotals, getAverageReactionMs } from '../../../domain/statistics/totals';

export function FoulsSection({ fouls }: { fouls: readonly ReviewedFoul[] }): ReactNode {
  const { t } = useTranslation();
  if (fouls.length === 0) return null;
  return (
    <Section title={t('matches.fouls')}>
      {fouls.map(({ readCardId, touchedCardId, cause }) => (
        <CardLinkRow key={`${readCardId}:${touchedCardId}`} card={getCard(readCardId)}>
          <ThemedText variant="footnote" color="destructive" className="max-w-[45%] text-right">
            {t(`practice.foulCauses.${cause}`, { kimariji: getCard(touchedCardId).kimariji })}
          </ThemedText>
        </CardLinkRow>
      ))}
    </Section>
  );
}

export function KimarijiLengthSection({ reads }: { reads: readonly ContestedRead[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('practice.byLength')}>
      {Object.entries(groupBy(reads, read => read.kimarijiLength)).map(([length, lengthReads]) => {
        const totals = calculateTotals(lengthReads);
        return (
          <ValueRow key={length} label={t('cards.syllableCount', { count: Number(length) })}>
            <ThemedText
              isTabular
              variant="footnote"
              color="mutedForeground"
            >{`${totals.correctCount}/${totals.attemptCount}`}</ThemedText>
            <View className="min-w-[70px] items-end">
              <Seconds durationMs={getAverageReactionMs(totals)} />
            </View>
          </ValueRow>
        );
      })}
    </Section>
  );
}

export function LostCardsSection({ cardIds }: { cardIds: readonly number[] }): ReactNode {
  const { t } = useTranslation();
  if (cardIds.length === 0) return null;
  return (
    <Section title={t('matches.lostCards')}>
      {sortByCustomOrder(cardIds.map(getCard)).map(card => (
        <CardLinkRow key={card.id} card={card} />
      ))}
    </Section>
  );
}

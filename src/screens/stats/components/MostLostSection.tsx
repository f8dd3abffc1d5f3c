import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardLinkRow } from '../../../components/cards/CardLinkRow';
import { TextButton } from '../../../components/controls/TextButton';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { Section } from '../../../components/layout/Section';
import { ThemedText } from '../../../components/ThemedText';
import { getCard } from '../../../domain/cards/deck';
import { getMostLostCards, type MatchTotals } from '../../../domain/matches/matchTotals';
import { useMatchTotals } from '../../../hooks/matchQueries';
import { useStartDrill } from '../../../hooks/useStartDrill';

export function MostLostSection(): ReactNode {
  const { t } = useTranslation();
  const startDrill = useStartDrill();

  function renderSection(lostCardTotals: readonly MatchTotals[]): ReactNode {
    const lostCards = getMostLostCards(lostCardTotals);
    const drillButton = (
      <TextButton
        label={t('stats.drillLost')}
        onPress={() => startDrill(lostCards.map(({ cardId }) => cardId))}
      />
    );
    return (
      <Section title={t('stats.mostLost')} action={lostCards.length > 0 && drillButton}>
        {lostCards.length === 0 && (
          <ThemedText color="mutedForeground">{t('stats.noLostCards')}</ThemedText>
        )}
        {lostCards.map(({ cardId, matchCount }) => (
          <CardLinkRow key={cardId} card={getCard(cardId)}>
            <ThemedText isTabular variant="label">
              {t('stats.lostCount', { count: matchCount })}
            </ThemedText>
          </CardLinkRow>
        ))}
      </Section>
    );
  }

  return <QueryContent query={useMatchTotals('lostCard')}>{renderSection}</QueryContent>;
}

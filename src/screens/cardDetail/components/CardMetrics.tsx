import sortBy from 'lodash-es/sortBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ROW_CLASS } from '../../../components/controls/RowText';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { Section } from '../../../components/layout/Section';
import { TotalsCells, TotalsHeader } from '../../../components/metrics/TotalsCells';
import { ThemedText } from '../../../components/ThemedText';
import { PRACTICE_MODES } from '../../../domain/sessions/Session';
import type { CardTotals } from '../../../domain/statistics/totals';
import { useCardTotals } from '../../../hooks/statisticsQueries';

function ModeTable({ modeTotals }: { modeTotals: readonly CardTotals[] }): ReactNode {
  const { t } = useTranslation();
  if (modeTotals.length === 0)
    return <ThemedText color="mutedForeground">{t('cardDetail.notPractised')}</ThemedText>;
  return (
    <>
      <TotalsHeader />
      {sortBy(modeTotals, totals => PRACTICE_MODES.indexOf(totals.mode)).map(totals => (
        <View key={totals.mode} accessible className={ROW_CLASS}>
          <ThemedText className="flex-1">{t(`modes.${totals.mode}`)}</ThemedText>
          <TotalsCells totals={totals} />
        </View>
      ))}
    </>
  );
}

export function CardMetrics({ cardId }: { cardId: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('cardDetail.figures')}>
      <QueryContent query={useCardTotals()}>
        {cardTotals => (
          <ModeTable modeTotals={cardTotals.filter(totals => totals.cardId === cardId)} />
        )}
      </QueryContent>
    </Section>
  );
}

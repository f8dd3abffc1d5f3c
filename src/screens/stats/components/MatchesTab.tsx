import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { Section } from '../../../components/layout/Section';
import { Meter } from '../../../components/metrics/Meter';
import { ValueRow } from '../../../components/metrics/ValueRow';
import { ThemedText } from '../../../components/ThemedText';
import { getWinLossRecord } from '../../../domain/matches/matchTotals';
import { useMatchTotals } from '../../../hooks/matchQueries';
import { MostLostSection } from './MostLostSection';

export function MatchesTab(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const overallQuery = useMatchTotals('overall');
  const opponentsQuery = useMatchTotals('opponent');

  if (overallQuery.data?.length === 0) {
    return (
      <EmptyState
        title={t('matches.emptyTitle')}
        message={t('matches.emptyMessage')}
        action={{ label: t('stats.openMatches'), onPress: () => navigation.navigate('MatchList') }}
      />
    );
  }

  return (
    <QueryContent query={opponentsQuery}>
      {opponentTotals => (
        <FlatList
          data={opponentTotals}
          contentContainerClassName="px-gutter pb-6"
          ListHeaderComponent={
            <>
              <MostLostSection />
              {opponentTotals.length > 0 && <Section title={t('stats.byOpponent')} />}
            </>
          }
          renderItem={({ item: totals }) => (
            <ValueRow label={totals.subject}>
              <Meter ratio={totals.winCount / totals.matchCount} className="w-1/4" />
              <ThemedText isTabular variant="rowTitle" className="min-w-20 text-right">
                {t('matches.recordValue', getWinLossRecord(totals))}
              </ThemedText>
            </ValueRow>
          )}
        />
      )}
    </QueryContent>
  );
}

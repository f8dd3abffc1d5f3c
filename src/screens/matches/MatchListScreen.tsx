import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { ActionButton } from '../../components/controls/ActionButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { isSameMonth } from '../../domain/time/calendarMonth';
import { useMatches } from '../../hooks/matchQueries';
import type { ScreenProps } from '../../navigation/types';
import { MatchRow } from './components/MatchRow';
import { RecordSummary } from './components/RecordSummary';

export function MatchListScreen({ navigation }: ScreenProps<'MatchList'>): ReactNode {
  const { t } = useTranslation();
  const matchesQuery = useMatches();
  return (
    <ScreenLayout
      title={t('matches.title')}
      isScrollable={false}
      footer={
        <ActionButton
          label={t('matches.add')}
          onPress={() => navigation.navigate('MatchEditor', {})}
          className="flex-1"
        />
      }
    >
      <QueryContent query={matchesQuery}>
        {matches => (
          <FlatList
            data={matches}
            contentContainerClassName="grow px-gutter pb-6"
            ListHeaderComponent={RecordSummary}
            ListEmptyComponent={
              <EmptyState title={t('matches.emptyTitle')} message={t('matches.emptyMessage')} />
            }
            renderItem={({ item: match, index }) => {
              const previousMatch = matches[index - 1];
              return (
                <MatchRow
                  match={match}
                  startsMonth={!previousMatch || !isSameMonth(previousMatch.date, match.date)}
                />
              );
            }}
            onEndReached={() => void matchesQuery.fetchNextPage({ cancelRefetch: false })}
          />
        )}
      </QueryContent>
    </ScreenLayout>
  );
}

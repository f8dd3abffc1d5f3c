import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import type { PracticeMode } from '../../domain/sessions/Session';
import { useMatchTotals } from '../../hooks/matchQueries';
import { useCardTotals } from '../../hooks/statisticsQueries';
import { MatchesTab } from './components/MatchesTab';
import { PracticeTabs } from './components/PracticeTabs';

const TABS = ['overview', 'cards', 'matches'] as const;

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const cardTotalsQuery = useCardTotals();
  const { data: overallMatchTotals = [] } = useMatchTotals('overall');
  const [selectedTab, setSelectedTab] = useState<(typeof TABS)[number]>();
  const [selectedMode, setSelectedMode] = useState<PracticeMode>();
  const hasOnlyMatches = cardTotalsQuery.data?.length === 0 && overallMatchTotals.length > 0;
  const tab = selectedTab ?? (hasOnlyMatches ? 'matches' : 'overview');

  return (
    <ScreenLayout title={t('stats.title')} isScrollable={false}>
      <View className="px-gutter pb-2">
        <SegmentedControl
          label={t('stats.title')}
          options={TABS}
          getOptionLabel={option => t(`stats.tabs.${option}`)}
          value={tab}
          onChange={setSelectedTab}
        />
      </View>
      {tab === 'matches' ? (
        <MatchesTab />
      ) : (
        <QueryContent query={cardTotalsQuery}>
          {cardTotals => (
            <PracticeTabs
              tab={tab}
              cardTotals={cardTotals}
              selectedMode={selectedMode}
              onSelectMode={setSelectedMode}
            />
          )}
        </QueryContent>
      )}
    </ScreenLayout>
  );
}

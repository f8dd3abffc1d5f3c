import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '../../components/controls/SegmentedControl';
import { QueryContent } from '../../components/feedback/QueryContent';
import { ScreenLayout } from '../../components/layout/ScreenLayout';
import { useCardTotals } from '../../hooks/statisticsQueries';
import { PracticeTabs } from './components/PracticeTabs';

const TABS = ['overview', 'cards'] as const;

export function StatsScreen(): ReactNode {
  const { t } = useTranslation();
  const cardTotalsQuery = useCardTotals();
  const [tab, setTab] = useState<(typeof TABS)[number]>('overview');

  return (
    <ScreenLayout title={t('stats.title')} isScrollable={false}>
      <View className="px-gutter pb-2">
        <SegmentedControl
          label={t('stats.title')}
          options={TABS}
          getOptionLabel={option => t(`stats.tabs.${option}`)}
          value={tab}
          onChange={setTab}
        />
      </View>
      <QueryContent query={cardTotalsQuery}>
        {cardTotals => <PracticeTabs tab={tab} cardTotals={cardTotals} />}
      </QueryContent>
    </ScreenLayout>
  );
}

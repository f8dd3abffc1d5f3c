import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { QueryContent } from '../../../components/feedback/QueryContent';
import { Section } from '../../../components/layout/Section';
import { ThemedText } from '../../../components/ThemedText';
import type { PracticeMode } from '../../../domain/sessions/Session';
import type { TrendRange } from '../../../domain/statistics/trend';
import { useTrend } from '../../../hooks/statisticsQueries';
import { TrendChart } from './TrendChart';

export function TrendSection({ mode }: { mode: PracticeMode }): ReactNode {
  const { t } = useTranslation();
  const [trendRange, setTrendRange] = useState<TrendRange>('month');
  return (
    <Section title={t('stats.trend')}>
      <View className="mb-2 min-h-[206px] justify-center">
        <QueryContent query={useTrend(mode, trendRange)}>
          {trend =>
            trend ? (
              <TrendChart trend={trend} />
            ) : (
              <ThemedText color="mutedForeground" className="text-center">
                {t('stats.trendEmpty')}
              </ThemedText>
            )
          }
        </QueryContent>
      </View>
      <SegmentedControl
        label={t('stats.trendRange')}
        options={['month', 'year', 'all']}
        getOptionLabel={option => t(`stats.trendRanges.${option}`)}
        value={trendRange}
        onChange={setTrendRange}
      />
    </Section>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Metric } from '../../../components/metrics/Metric';
import { MISSING_VALUE, Quantity, Seconds } from '../../../components/metrics/Quantity';
import { useHomeCounters } from '../../../hooks/statisticsQueries';

export function TodayMetrics(): ReactNode {
  const { t } = useTranslation();
  const { data: counters } = useHomeCounters();
  return (
    <View className="mt-1 flex-row items-center gap-5">
      <View className="flex-1">
        <Metric label={t('home.today')}>
          <Quantity
            variant="metric"
            value={counters ? String(counters.sessionCount) : MISSING_VALUE}
            unit={t('home.sessionUnit', { count: counters?.sessionCount ?? 0 })}
          />
        </Metric>
      </View>
      <View className="h-10 w-px bg-divider" />
      <View className="flex-1">
        <Metric label={t('home.bestAverage')}>
          <Seconds variant="metric" durationMs={counters?.bestAverageMs ?? null} />
        </Metric>
      </View>
    </View>
  );
}

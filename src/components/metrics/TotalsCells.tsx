import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isWeak } from '../../domain/statistics/getWeakCardIds';
import { getAverageReactionMs, type Totals } from '../../domain/statistics/totals';
import { ThemedText } from '../ThemedText';
import { formatAccuracy } from './formatAccuracy';
import { Seconds } from './Quantity';

const COUNT_CELL_CLASS = 'min-w-12 text-right';

export function TotalsHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row justify-end gap-2">
      <ThemedText variant="caption" color="mutedForeground" className={COUNT_CELL_CLASS}>
        {t('stats.attempts')}
      </ThemedText>
      <ThemedText variant="caption" color="mutedForeground" className={COUNT_CELL_CLASS}>
        {t('stats.accuracy')}
      </ThemedText>
      <ThemedText variant="caption" color="mutedForeground" className="min-w-[70px] text-right">
        {t('stats.average')}
      </ThemedText>
    </View>
  );
}

export function TotalsCells({ totals }: { totals: Totals }): ReactNode {
  return (
    <View className="flex-row items-baseline gap-2">
      <ThemedText isTabular color="mutedForeground">
        {totals.attemptCount}
      </ThemedText>
      <ThemedText
        isTabular
        color={isWeak(totals) ? 'destructive' : 'foreground'}
        className={COUNT_CELL_CLASS}
      >
        {formatAccuracy(totals)}
      </ThemedText>
      <View className="min-w-[70px] items-end">
        <Seconds durationMs={getAverageReactionMs(totals)} />
      </View>
    </View>
  );
}

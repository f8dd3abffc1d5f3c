import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Metric } from '../../../components/metrics/Metric';
import { Quantity } from '../../../components/metrics/Quantity';
import { getWinLossRecord } from '../../../domain/matches/matchTotals';
import { useMatchTotals } from '../../../hooks/matchQueries';
import { formatSignedNumber } from '../formatSignedNumber';

export function RecordSummary(): ReactNode {
  const { t } = useTranslation();
  const totals = useMatchTotals('overall').data?.[0];
  if (!totals) return null;
  return (
    <View className="mt-1 flex-row flex-wrap gap-3">
      <Metric className="grow" label={t('matches.record')}>
        <Quantity variant="metric" value={t('matches.recordValue', getWinLossRecord(totals))} />
      </Metric>
      <Metric className="grow" label={t('matches.averageCardDiff')}>
        <Quantity
          variant="metric"
          value={formatSignedNumber(totals.cardDiffSum / totals.matchCount, 1)}
        />
      </Metric>
      <Metric className="grow" label={t('matches.foulsPerMatch')}>
        <Quantity variant="metric" value={(totals.foulCount / totals.matchCount).toFixed(1)} />
      </Metric>
    </View>
  );
}

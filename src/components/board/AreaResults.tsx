import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { BoardArea } from '../../domain/board/areas';
import { type AreaAnswer, findSlowestArea, getAreaTotals } from '../../domain/board/areaTotals';
import { getAverageReactionMs } from '../../domain/statistics/totals';
import { Section } from '../layout/Section';
import { Seconds } from '../metrics/Quantity';
import { ThemedText } from '../ThemedText';
import { AreaGrid } from './AreaGrid';
import { formatArea } from './formatArea';

/** Shows the cards taken and the average time in each area, with the slowest outlined. */
export function AreaResults({ answers }: { answers: readonly AreaAnswer[] }): ReactNode {
  const { t } = useTranslation();
  const slowestArea = findSlowestArea(answers);

  function renderArea(area: BoardArea): ReactNode {
    const totals = getAreaTotals(answers, area);
    const { attemptCount, correctCount } = totals;
    return (
      <View
        accessible
        className={clsx(
          'flex-1 rounded-input border-2 bg-background px-2 py-1',
          area === slowestArea ? 'border-foreground' : 'border-background',
        )}
      >
        <View className="flex-row flex-wrap justify-between">
          <ThemedText variant="caption" color="mutedForeground">
            {formatArea(t, area)}
          </ThemedText>
          {area === slowestArea && <ThemedText variant="caption">{t('result.slowest')}</ThemedText>}
        </View>
        <View className="flex-row items-baseline justify-between">
          <Seconds durationMs={getAverageReactionMs(totals)} />
          {attemptCount > 0 && (
            <ThemedText
              isTabular
              variant="footnote"
              color={correctCount < attemptCount ? 'destructive' : 'mutedForeground'}
            >{`${correctCount}/${attemptCount}`}</ThemedText>
          )}
        </View>
      </View>
    );
  }

  return (
    <Section title={t('board.byArea')}>
      <View className="overflow-hidden rounded-button">
        <AreaGrid renderArea={renderArea} />
      </View>
    </Section>
  );
}

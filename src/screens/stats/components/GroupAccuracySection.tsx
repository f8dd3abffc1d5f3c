import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { formatSoundGroup } from '../../../components/cards/formatSoundGroup';
import { ROW_CLASS } from '../../../components/controls/RowText';
import { Section } from '../../../components/layout/Section';
import { formatAccuracy } from '../../../components/metrics/formatAccuracy';
import { Meter } from '../../../components/metrics/Meter';
import { ThemedText } from '../../../components/ThemedText';
import { SOUND_GROUP_KANA } from '../../../domain/cards/Card';
import { getGroupCards } from '../../../domain/cards/customOrder';
import { getCardIds } from '../../../domain/cards/deck';
import { type CardStatistics, getGroupTotals } from '../../../domain/statistics/cardStatistics';
import { isWeak } from '../../../domain/statistics/getWeakCardIds';
import { getAccuracy } from '../../../domain/statistics/totals';
import { useStartDrill } from '../../../hooks/useStartDrill';

export function GroupAccuracySection({
  statistics,
}: {
  statistics: readonly CardStatistics[];
}): ReactNode {
  const { t } = useTranslation();
  const startDrill = useStartDrill();
  return (
    <Section title={t('stats.groupAccuracy')}>
      <ThemedText variant="footnote" color="mutedForeground">
        {t('stats.groupHint')}
      </ThemedText>
      {getGroupTotals(statistics).map(({ soundGroup, totals }) => (
        <Pressable
          key={soundGroup}
          role="button"
          aria-label={t('stats.drillGroup', {
            group: formatSoundGroup(t, soundGroup),
            accuracy: formatAccuracy(totals),
          })}
          onPress={() => startDrill(getCardIds(getGroupCards(soundGroup)))}
          className={clsx(ROW_CLASS, 'active:opacity-50')}
        >
          <ThemedText variant="verseSmall" className="w-16">
            {SOUND_GROUP_KANA[soundGroup]}
          </ThemedText>
          <Meter
            ratio={getAccuracy(totals) ?? 0}
            tone={isWeak(totals) ? 'destructive' : 'neutral'}
            className="flex-1"
          />
          <ThemedText isTabular variant="rowTitle" className="min-w-12 text-right">
            {formatAccuracy(totals)}
          </ThemedText>
        </Pressable>
      ))}
    </Section>
  );
}

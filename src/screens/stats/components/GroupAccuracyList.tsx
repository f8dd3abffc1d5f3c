import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable } from 'react-native';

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

interface Props {
  /** The sections above the list, which scroll with it. */
  header: ReactNode;
  statistics: readonly CardStatistics[];
}

export function GroupAccuracyList({ header, statistics }: Props): ReactNode {
  const { t } = useTranslation();
  const startDrill = useStartDrill();
  return (
    <FlatList
      data={getGroupTotals(statistics)}
      // The header fills the first screen.
      initialNumToRender={2}
      contentContainerClassName="px-gutter pb-6"
      ListHeaderComponent={
        <>
          {header}
          <Section title={t('stats.groupAccuracy')}>
            <ThemedText variant="footnote" color="mutedForeground">
              {t('stats.groupHint')}
            </ThemedText>
          </Section>
        </>
      }
      renderItem={({ item: { soundGroup, totals } }) => (
        <Pressable
          role="button"
          aria-label={t('stats.drillGroup', {
            group: formatSoundGroup(t, soundGroup),
            accuracy: formatAccuracy(totals),
          })}
          onPress={() => startDrill(getCardIds(getGroupCards(soundGroup)))}
          className={clsx(ROW_CLASS, 'active:opacity-50')}
        >
          <ThemedText variant="verseSmall" className="w-20">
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
      )}
    />
  );
}

import chunk from 'lodash-es/chunk';
import clamp from 'lodash-es/clamp';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardLinkRow } from '../../../components/cards/CardLinkRow';
import { MenuRow } from '../../../components/controls/MenuRow';
import { Section } from '../../../components/layout/Section';
import { TotalsCells } from '../../../components/metrics/TotalsCells';
import { ThemedText } from '../../../components/ThemedText';
import { CARD_STATUSES, type CardStatistics } from '../../../domain/statistics/cardStatistics';
import { useStartDrill } from '../../../hooks/useStartDrill';
import { ScrubArea } from './ScrubArea';
import { StatusSwatch } from './StatusSwatch';

const COLUMN_COUNT = 20;
const ROW_COUNT = 5;

function getCellIndex(x: number, y: number): number {
  const columnIndex = clamp(Math.floor(x * COLUMN_COUNT), 0, COLUMN_COUNT - 1);
  const rowIndex = clamp(Math.floor(y * ROW_COUNT), 0, ROW_COUNT - 1);
  return rowIndex * COLUMN_COUNT + columnIndex;
}

function CellOutline({ cellIndex }: { cellIndex: number }): ReactNode {
  const leftPercent = (100 * (cellIndex % COLUMN_COUNT)) / COLUMN_COUNT;
  const topPercent = (100 * Math.floor(cellIndex / COLUMN_COUNT)) / ROW_COUNT;
  return (
    <View
      className="absolute h-1/5 w-[5%] rounded border-2 border-foreground"
      style={{ left: `${leftPercent}%`, top: `${topPercent}%` }}
    />
  );
}

export function CardMapSection({
  statistics,
}: {
  statistics: readonly CardStatistics[];
}): ReactNode {
  const { t } = useTranslation();
  const startDrill = useStartDrill();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selected = statistics[selectedIndex];
  const weakCardIds = statistics
    .filter(({ status }) => status === 'weak')
    .map(({ card }) => card.id);

  return (
    <Section title={t('stats.cardMap')}>
      {/* Screen readers get the counts from the legend and each card from the Cards tab. */}
      <View aria-hidden>
        {chunk(statistics, COLUMN_COUNT).map((rowStatistics, rowIndex) => (
          <View key={rowIndex} className="h-[23px] flex-row items-center gap-[3px] px-[1.5px]">
            {rowStatistics.map(({ card, status }) => (
              <StatusSwatch key={card.id} status={status} className="flex-1" />
            ))}
          </View>
        ))}
        {selected && <CellOutline cellIndex={selectedIndex} />}
        <ScrubArea onScrub={(x, y) => setSelectedIndex(getCellIndex(x, y))} />
      </View>
      <View accessible className="mt-2 flex-row flex-wrap gap-x-3.5 gap-y-1">
        {CARD_STATUSES.map(status => (
          <View key={status} className="flex-row items-center gap-1.5">
            <StatusSwatch status={status} className="w-3.5" />
            <ThemedText variant="footnote" color="mutedForeground">
              {`${t(`stats.cardStatuses.${status}`)} ${statistics.filter(item => item.status === status).length}`}
            </ThemedText>
          </View>
        ))}
      </View>
      {selected ? (
        <CardLinkRow card={selected.card}>
          <TotalsCells totals={selected.totals} />
        </CardLinkRow>
      ) : (
        <ThemedText aria-hidden variant="footnote" color="mutedForeground" className="mt-2">
          {t('stats.cardMapHint')}
        </ThemedText>
      )}
      {weakCardIds.length > 0 && (
        <MenuRow
          title={t('stats.drillWeak')}
          value={t('units.cardCount', { count: weakCardIds.length })}
          onPress={() => startDrill(weakCardIds)}
        />
      )}
    </Section>
  );
}

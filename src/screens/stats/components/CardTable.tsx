import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { CardLinkRow } from '../../../components/cards/CardLinkRow';
import { SegmentedField } from '../../../components/controls/SegmentedField';
import { TotalsCells, TotalsHeader } from '../../../components/metrics/TotalsCells';
import {
  type CardSort,
  type CardStatistics,
  sortCardStatistics,
} from '../../../domain/statistics/cardStatistics';

interface Props {
  header: ReactNode;
  statistics: readonly CardStatistics[];
}

export function CardTable({ header, statistics }: Props): ReactNode {
  const { t } = useTranslation();
  const [sort, setSort] = useState<CardSort>('custom');
  return (
    <FlatList
      data={sortCardStatistics(statistics, sort)}
      contentContainerClassName="px-gutter pb-6"
      ListHeaderComponent={
        <>
          {header}
          <View className="mb-3">
            <SegmentedField
              label={t('stats.sort')}
              options={['custom', 'accuracy', 'time']}
              getOptionLabel={option => t(`stats.sorts.${option}`)}
              value={sort}
              onChange={setSort}
            />
          </View>
          <TotalsHeader />
        </>
      }
      renderItem={({ item }) => (
        <CardLinkRow card={item.card}>
          <TotalsCells totals={item.totals} />
        </CardLinkRow>
      )}
    />
  );
}

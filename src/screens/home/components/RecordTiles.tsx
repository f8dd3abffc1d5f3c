import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getWinLossRecord } from '../../../domain/matches/matchTotals';
import { useActiveLayout } from '../../../hooks/layoutQueries';
import { useMatchTotals } from '../../../hooks/matchQueries';
import { useWeakCardIds } from '../../../hooks/statisticsQueries';
import { HomeTile } from './HomeTile';

export function RecordTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: weakCardIds = [] } = useWeakCardIds();
  const { data: activeLayout } = useActiveLayout();
  const matchTotals = useMatchTotals('overall').data?.[0];
  return (
    <View className="mt-2 flex-row gap-2">
      <HomeTile
        icon={LayoutGrid}
        title={t('layouts.title')}
        caption={activeLayout?.name ?? t('home.layoutHint')}
        onPress={() => navigation.navigate('LayoutList')}
      />
      <HomeTile
        icon={ClipboardList}
        title={t('matches.title')}
        caption={
          matchTotals ? t('home.matchRecord', getWinLossRecord(matchTotals)) : t('home.matchesHint')
        }
        onPress={() => navigation.navigate('MatchList')}
      />
      <HomeTile
        icon={ChartLine}
        title={t('stats.title')}
        caption={
          weakCardIds.length > 0
            ? t('home.weakCount', { count: weakCardIds.length })
            : t('home.statsHint')
        }
        onPress={() => navigation.navigate('Stats')}
      />
    </View>
  );
}

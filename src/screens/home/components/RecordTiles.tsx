import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWeakCardIds } from '../../../hooks/statisticsQueries';
import { HomeTile } from './HomeTile';

export function RecordTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: weakCardIds = [] } = useWeakCardIds();
  return (
    <View className="mt-2 flex-row gap-2">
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

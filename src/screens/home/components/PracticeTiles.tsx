import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CARD_COUNT } from '../../../domain/cards/Card';
import { formatClock } from '../../../domain/time/formatDuration';
import { useFlowBests } from '../../../hooks/statisticsQueries';
import { HomeTile } from './HomeTile';

export function PracticeTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flowBest = useFlowBests().data?.find(best => best.cardCount === CARD_COUNT);
  return (
    <View className="mt-2 flex-row gap-2">
      <HomeTile
        icon={Timer}
        title={t('modes.flow')}
        caption={
          flowBest
            ? t('home.flowBest', { time: formatClock(flowBest.totalMs) })
            : t('home.flowHint')
        }
        onPress={() => navigation.navigate('FlowSetup')}
      />
    </View>
  );
}

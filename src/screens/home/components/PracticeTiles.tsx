import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hand from 'lucide-react-native/icons/hand';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CARD_COUNT } from '../../../domain/cards/Card';
import { formatClock } from '../../../domain/time/formatDuration';
import { useFlowBests } from '../../../hooks/statisticsQueries';
import { useSetting } from '../../../hooks/useSettings';
import { HomeTile } from './HomeTile';

export function PracticeTiles(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flowBest = useFlowBests().data?.find(best => best.cardCount === CARD_COUNT);
  const { cardsPerSide } = useSetting('simulatorSetup');
  const memoriseSec = useSetting('memoriseSec');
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
      <HomeTile
        icon={Hand}
        title={t('modes.simulator')}
        caption={t('home.boardSize', { cardCount: cardsPerSide })}
        onPress={() => navigation.navigate('SimulatorSetup')}
      />
      <HomeTile
        icon={EyeOff}
        title={t('modes.blind')}
        caption={t('home.blindCaption', { seconds: memoriseSec })}
        onPress={() => navigation.navigate('BlindSetup')}
      />
    </View>
  );
}

import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/controls/IconButton';
import { ScreenFrame } from '../../components/layout/ScreenFrame';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { UnsavedNotice } from '../../components/results/UnsavedNotice';
import { ThemedText } from '../../components/ThemedText';
import type { ScreenProps } from '../../navigation/types';
import { PracticeTiles } from './components/PracticeTiles';
import { RecordTiles } from './components/RecordTiles';
import { StudyRows } from './components/StudyRows';
import { TodayMetrics } from './components/TodayMetrics';
import { TrainerPanel } from './components/TrainerPanel';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScreenFrame>
      <View className="min-h-14 flex-row items-center justify-between pl-gutter pr-2">
        <ThemedText role="heading" variant="screenTitle">
          {t('common.appName')}
        </ThemedText>
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <ScrollContent>
        <TodayMetrics />
        <UnsavedNotice />
        <TrainerPanel onPress={() => navigation.navigate('TrainerSetup')} />
        <PracticeTiles />
        <RecordTiles />
        <StudyRows />
      </ScrollContent>
    </ScreenFrame>
  );
}

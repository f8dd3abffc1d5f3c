import Pause from 'lucide-react-native/icons/pause';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { BackButton } from '../layout/BackButton';
import { ThemedText } from '../ThemedText';

interface Props {
  title: string;
  onPause: () => void;
}

export function SessionHeader({ title, onPause }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center">
      <BackButton kind="close" />
      <ThemedText
        isTabular
        role="heading"
        variant="rowTitle"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1 text-center"
      >
        {title}
      </ThemedText>
      <IconButton icon={Pause} label={t('session.pause')} onPress={onPause} />
    </View>
  );
}

import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Torifuda } from '../../../components/cards/Torifuda';
import { FeedbackPressable } from '../../../components/controls/FeedbackPressable';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { getCard } from '../../../domain/cards/deck';
import { SHADOWS } from '../../../theme/tokens';

const FRONT_CARD_ID = 17;
const REAR_CARD_ID = 77;

export function TrainerPanel({ onPress }: { onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <FeedbackPressable
      onPress={onPress}
      className="mt-5 min-h-[132px] overflow-hidden rounded-panel bg-primary py-4 pl-5 pr-[164px]"
    >
      <View className="absolute -bottom-6 right-[58px] -rotate-[9deg]">
        <Torifuda card={getCard(REAR_CARD_ID)} width={84} />
      </View>
      <View className="absolute -bottom-3 right-4 rotate-6" style={SHADOWS.card}>
        <Torifuda card={getCard(FRONT_CARD_ID)} width={86} />
      </View>
      <ThemedText variant="screenTitle" color="primaryForeground">
        {t('trainer.title')}
      </ThemedText>
      <ThemedText variant="footnote" color="primaryForeground" className="mb-2 mt-1 grow">
        {t('home.trainerDescription')}
      </ThemedText>
      <ThemedIcon icon={ArrowRight} color="primaryForeground" />
    </FeedbackPressable>
  );
}

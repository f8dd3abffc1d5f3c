import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TouchDownButton } from '../../../components/controls/TouchDownButton';
import { TouchDownTarget } from '../../../components/controls/TouchDownTarget';
import { ThemedText } from '../../../components/ThemedText';
import { getCard } from '../../../domain/cards/deck';

interface Props {
  cardId: number;
  onAdvance: (correct: boolean, timestamp?: number) => void;
  children: ReactNode;
}

export function RevealControls({ cardId, onAdvance, children }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <TouchDownTarget
      isMultiTouch
      label={`${getCard(cardId).torifudaText}. ${t('flow.nextCard')}`}
      onTouchDown={timestamp => onAdvance(true, timestamp)}
      className="flex-1"
    >
      {children}
      <ThemedText variant="footnote" color="mutedForeground" className="pb-4 text-center">
        {t('flow.tapHint')}
      </ThemedText>
    </TouchDownTarget>
  );
}

export function SayControls({ onAdvance, children }: Props): ReactNode {
  const { t } = useTranslation();
  const markMissed = useCallback((timestamp?: number) => onAdvance(false, timestamp), [onAdvance]);
  const markKnown = useCallback((timestamp?: number) => onAdvance(true, timestamp), [onAdvance]);
  return (
    <>
      {children}
      <View className="flex-row gap-2 px-gutter pb-3">
        <TouchDownButton
          variant="secondary"
          label={t('flow.missed')}
          onTouchDown={markMissed}
          className="h-16 flex-1"
        />
        <TouchDownButton
          variant="primary"
          label={t('flow.knewIt')}
          onTouchDown={markKnown}
          className="h-16 flex-[2]"
        />
      </View>
    </>
  );
}

import { clsx } from 'clsx';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ThemedText } from '../../../components/ThemedText';
import { applyPadKey, type FlickDirection, type PadKey } from '../../../domain/trainer/kanaPad';
import { type AnswerInputProps, getAnswerFieldClass } from './answerInput';
import { KanaPad } from './KanaPad';

export function PadAnswerInput({
  resetCount,
  isCorrect,
  onChangeText,
  children,
}: AnswerInputProps): ReactNode {
  const { t } = useTranslation();
  const [entry, setEntry] = useState({ text: '', resetCount });
  const text = entry.resetCount === resetCount ? entry.text : '';

  function handleKey(padKey: PadKey, direction: FlickDirection, timestamp?: number): void {
    const nextText = applyPadKey(text, padKey, direction);
    setEntry({ text: nextText, resetCount });
    onChangeText(nextText, timestamp);
  }

  return (
    <>
      <View className="flex-row gap-2 px-gutter pb-3">
        <View
          accessible
          role="status"
          aria-label={`${t('trainer.answer')} ${text}`}
          className={clsx(getAnswerFieldClass(isCorrect), 'justify-center')}
        >
          <ThemedText
            variant="rowTitle"
            color={isCorrect ? 'primary' : 'foreground'}
            numberOfLines={1}
            ellipsizeMode="head"
          >
            {text}
          </ThemedText>
        </View>
        {children}
      </View>
      <KanaPad onKey={handleKey} />
    </>
  );
}

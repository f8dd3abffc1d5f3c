import { clsx } from 'clsx';
import Delete from 'lucide-react-native/icons/delete';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ThemedIcon } from '../../../components/ThemedIcon';
import { ThemedText } from '../../../components/ThemedText';
import { cycleVoicing, PAD_KEYS, type PadKey } from '../../../domain/trainer/kanaPad';
import { SHADOWS } from '../../../theme/tokens';
import { type AnswerInputProps, getAnswerFieldClass } from './answerInput';
import { CELL_CLASS, FlickKey, KEY_CLASS } from './FlickKey';

export function PadAnswerInput({
  resetCount,
  isCorrect,
  onChangeText,
  children,
}: AnswerInputProps): ReactNode {
  const { t } = useTranslation();
  const [entry, setEntry] = useState({ text: '', resetCount });
  const text = entry.resetCount === resetCount ? entry.text : '';

  function changeText(nextText: string, timestamp?: number): void {
    setEntry({ text: nextText, resetCount });
    onChangeText(nextText, timestamp);
  }

  function renderKey(key: PadKey): ReactNode {
    if (typeof key === 'object')
      return (
        <FlickKey
          key={key.center}
          kanaKey={key}
          onKana={(kana, timestamp) => changeText(text + kana, timestamp)}
        />
      );
    const isVoicing = key === 'voicing';
    return (
      <Pressable
        key={key}
        role="button"
        aria-label={t(`pad.${key}`)}
        onPress={event =>
          changeText(isVoicing ? cycleVoicing(text) : text.slice(0, -1), event.timeStamp)
        }
        className={clsx(CELL_CLASS, 'active:opacity-50')}
      >
        <View className={KEY_CLASS} style={SHADOWS.control}>
          {isVoicing ? (
            <ThemedText variant="screenTitle" allowFontScaling={false} className="pl-2 pt-2">
              ゛゜
            </ThemedText>
          ) : (
            <ThemedIcon icon={Delete} />
          )}
        </View>
      </Pressable>
    );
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
      {/* The keys are siblings, so that a held key can raise its hint above all the others. */}
      <View className="mx-2 flex-row flex-wrap justify-center rounded-panel bg-muted p-2">
        {PAD_KEYS.map(renderKey)}
      </View>
    </>
  );
}

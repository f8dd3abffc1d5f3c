import { type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, type TextInput, View } from 'react-native';

import { ThemedTextInput } from '../../../components/controls/ThemedTextInput';
import { type AnswerInputProps, getAnswerFieldClass } from './answerInput';

/**
 * One uncontrolled input for the whole run. Setting `value`, changing `key` or toggling `editable`
 * would interrupt kana composition or close the keyboard.
 */
export function KeyboardAnswerInput({
  resetCount,
  isCorrect,
  isPaused,
  onChangeText,
  onSubmitText,
  children,
}: AnswerInputProps): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);

  // Both platforms drop a clear() that is called from the change handler.
  useLayoutEffect(() => {
    inputRef.current?.clear();
  }, [resetCount]);

  useEffect(() => {
    if (isPaused) inputRef.current?.blur();
    else inputRef.current?.focus();
  }, [isPaused, resetCount]);

  return (
    <View className="flex-row gap-2 px-gutter pb-2">
      <ThemedTextInput
        ref={inputRef}
        label={t('trainer.answer')}
        placeholder={t('trainer.answerPlaceholder')}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        // On Android, false sets NO_SUGGESTIONS, to which an IME may respond by disabling kana.
        autoCorrect={Platform.OS === 'android'}
        submitBehavior="submit"
        onChange={event => onChangeText(event.nativeEvent.text, event.timeStamp)}
        onSubmitEditing={event => onSubmitText(event.nativeEvent.text, event.timeStamp)}
        className={getAnswerFieldClass(isCorrect)}
      />
      {children}
    </View>
  );
}

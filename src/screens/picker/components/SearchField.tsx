import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { IconButton } from '../../../components/controls/IconButton';
import { ThemedTextInput } from '../../../components/controls/ThemedTextInput';
import { ThemedIcon } from '../../../components/ThemedIcon';

interface Props {
  query: string;
  onChange: (query: string) => void;
}

/** The input is uncontrolled, because writing `value` back can interrupt kana composition. */
export function SearchField({ query, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);

  function clearQuery(): void {
    inputRef.current?.clear();
    onChange('');
  }

  return (
    <View className="mb-1.5 flex-row items-center gap-2 rounded-input bg-muted pl-3">
      <ThemedIcon icon={Search} color="mutedForeground" size={18} />
      <ThemedTextInput
        ref={inputRef}
        label={t('picker.search')}
        placeholder={t('picker.searchPlaceholder')}
        autoCapitalize="none"
        spellCheck={false}
        returnKeyType="search"
        onChangeText={onChange}
        className="flex-1"
      />
      {query !== '' && (
        <IconButton icon={CircleX} label={t('picker.clearSearch')} onPress={clearQuery} />
      )}
    </View>
  );
}

import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedIcon } from '../ThemedIcon';
import { ThemedText } from '../ThemedText';

interface Props {
  isSuccess: boolean;
  label: string;
}

export function ReadOutcome({ isSuccess, label }: Props): ReactNode {
  const color = isSuccess ? 'primary' : 'destructive';
  return (
    <View className="flex-row items-center gap-1">
      <ThemedIcon icon={isSuccess ? Check : X} color={color} size={18} />
      <ThemedText variant="label" color={color} className="shrink">
        {label}
      </ThemedText>
    </View>
  );
}

import { clsx } from 'clsx';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedIcon } from '../ThemedIcon';
import { ThemedText } from '../ThemedText';

interface Props {
  message: string;
  isError?: boolean;
  /** A `TextButton` below the message. */
  action?: ReactNode;
}

export function Notice({ message, isError = false, action }: Props): ReactNode {
  const color = isError ? 'destructive' : 'mutedForeground';
  return (
    <View className={clsx('mt-3 rounded-button', isError ? 'bg-destructive-muted' : 'bg-muted')}>
      <View className="flex-row items-center gap-2.5 p-3">
        <ThemedIcon icon={isError ? CircleAlert : Info} color={color} size={18} />
        <ThemedText
          role={isError ? 'alert' : undefined}
          variant="footnote"
          color={color}
          className="flex-1"
        >
          {message}
        </ThemedText>
      </View>
      {action && <View className="-mt-4 items-end">{action}</View>}
    </View>
  );
}

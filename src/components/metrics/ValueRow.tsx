import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ROW_CLASS } from '../controls/RowText';
import { ThemedText } from '../ThemedText';

interface Props {
  label: string;
  isCompact?: boolean;
  children: ReactNode;
}

export function ValueRow({ label, isCompact = false, children }: Props): ReactNode {
  return (
    <View accessible className={isCompact ? 'flex-row items-center gap-3 py-1' : ROW_CLASS}>
      <ThemedText className="flex-1">{label}</ThemedText>
      {children}
    </View>
  );
}

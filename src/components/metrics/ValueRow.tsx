import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ROW_CLASS } from '../controls/RowText';
import { ThemedText } from '../ThemedText';

interface Props {
  label: string;
  children: ReactNode;
}

export function ValueRow({ label, children }: Props): ReactNode {
  return (
    <View accessible className={ROW_CLASS}>
      <ThemedText className="flex-1">{label}</ThemedText>
      {children}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Meter } from '../../../components/metrics/Meter';
import { ThemedText } from '../../../components/ThemedText';
import { useKeepAwake } from '../../../hooks/useKeepAwake';

export function BackupProgress({ ratio }: { ratio: number }): ReactNode {
  useKeepAwake(true);
  return (
    <View className="flex-row items-center gap-3 py-6">
      <Meter ratio={ratio} className="flex-1" />
      <ThemedText
        isTabular
        variant="rowTitle"
        className="min-w-12 text-right"
      >{`${Math.round(ratio * 100)}%`}</ThemedText>
    </View>
  );
}

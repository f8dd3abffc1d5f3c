import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ThemedIcon } from '../ThemedIcon';

export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  return (
    <View
      className={clsx(
        'size-6 items-center justify-center rounded-full',
        isChecked ? 'bg-primary' : 'border border-muted-foreground',
      )}
    >
      {isChecked && <ThemedIcon icon={Check} color="primaryForeground" size={15} />}
    </View>
  );
}

import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { SHADOWS } from '../../theme/tokens';
import { ROW_CLASS, RowText } from './RowText';

interface Props {
  title: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, description, value, onChange }: Props): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      className={clsx(ROW_CLASS, 'active:opacity-70')}
    >
      <RowText title={title} description={description} />
      <View
        className={clsx(
          'w-[50px] rounded-full p-0.5',
          value ? 'items-end bg-primary' : 'items-start bg-divider',
        )}
      >
        <View className="size-[26px] rounded-full bg-switch-thumb" style={SHADOWS.control} />
      </View>
    </Pressable>
  );
}

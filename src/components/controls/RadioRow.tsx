import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { CheckMark } from '../feedback/CheckMark';
import { ROW_CLASS, RowText } from './RowText';

interface Props {
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ title, description, isSelected, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(ROW_CLASS, 'active:opacity-50')}
    >
      <RowText title={title} description={description} />
      <CheckMark isChecked={isSelected} />
    </Pressable>
  );
}

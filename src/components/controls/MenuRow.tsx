import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { ThemedIcon } from '../ThemedIcon';
import { ThemedText } from '../ThemedText';
import { ROW_CLASS, RowText } from './RowText';

interface Props {
  title: string;
  onPress: () => void;
  icon?: LucideIcon;
  description?: string;
  value?: string;
  isDestructive?: boolean;
}

export function MenuRow({
  title,
  onPress,
  icon,
  description,
  value,
  isDestructive = false,
}: Props): ReactNode {
  return (
    <Pressable role="button" onPress={onPress} className={clsx(ROW_CLASS, 'active:opacity-50')}>
      {icon && <ThemedIcon icon={icon} color={isDestructive ? 'destructive' : 'mutedForeground'} />}
      <RowText
        title={title}
        description={description}
        color={isDestructive ? 'destructive' : 'foreground'}
      />
      {value !== undefined && (
        <ThemedText
          variant="footnote"
          color="mutedForeground"
          numberOfLines={1}
          className="max-w-[45%]"
        >
          {value}
        </ThemedText>
      )}
      <ThemedIcon icon={ChevronRight} color="mutedForeground" size={18} />
    </Pressable>
  );
}

import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { CardStatus } from '../../../domain/statistics/cardStatistics';

/** Each status also has its own shape, so that the map reads without colour. */
const STATUS_CLASSES: Record<CardStatus, string> = {
  fast: 'h-5 rounded-[3px] bg-primary',
  slow: 'h-3 rounded-[3px] bg-primary-soft',
  weak: 'h-3.5 rounded-full bg-destructive',
  unseen: 'h-5 rounded-[3px] border border-divider',
};

interface Props {
  status: CardStatus;
  className: string;
}

export const StatusSwatch = memo(function StatusSwatch({ status, className }: Props): ReactNode {
  return <View className={clsx(STATUS_CLASSES[status], className)} />;
});

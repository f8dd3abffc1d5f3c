import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const FILL_CLASSES = {
  primary: 'bg-primary',
  neutral: 'bg-muted-foreground',
  destructive: 'bg-destructive',
};

interface Props {
  /** From 0 to 1. */
  ratio: number;
  tone?: keyof typeof FILL_CLASSES;
  className?: string;
}

/** A thin bar. Hidden from screen readers, because its value is always shown beside it as text. */
export function Meter({ ratio, tone = 'primary', className }: Props): ReactNode {
  return (
    <View aria-hidden className={clsx('h-1 overflow-hidden rounded-full bg-muted', className)}>
      <View
        className={clsx('h-full rounded-full', FILL_CLASSES[tone])}
        style={{ width: `${ratio * 100}%` }}
      />
    </View>
  );
}

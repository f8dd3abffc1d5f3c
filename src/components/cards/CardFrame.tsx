import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CARD_ASPECT_RATIO } from '../../domain/cards/Card';

interface Props {
  width: number;
  /** Columns of text, from right to left. Without them the card is face down. */
  children?: ReactNode;
}

/** Hidden from screen readers: the parent knows what the card means and gives the label. */
export function CardFrame({ width, children }: Props): ReactNode {
  return (
    <View
      aria-hidden
      className={clsx(
        'flex-row-reverse items-start justify-evenly border-card-border',
        children ? 'bg-card-background' : 'bg-card-border',
      )}
      style={{
        width,
        height: width / CARD_ASPECT_RATIO,
        borderWidth: Math.max(1, Math.round(width * 0.038)),
        borderRadius: Math.max(2, width * 0.035),
        paddingTop: width * 0.055,
        paddingHorizontal: width * 0.025,
      }}
    >
      {children}
    </View>
  );
}

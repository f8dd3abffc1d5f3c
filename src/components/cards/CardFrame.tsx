import { clsx } from 'clsx';
import memoize from 'lodash-es/memoize';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CARD_ASPECT_RATIO } from '../../domain/cards/Card';

/** Cached, because the 50 cards of a board or the rows of a list share one width. */
const getStyles = memoize((width: number) =>
  StyleSheet.create({
    frame: {
      width,
      height: width / CARD_ASPECT_RATIO,
      borderWidth: Math.max(1, Math.round(width * 0.038)),
      borderRadius: Math.max(2, width * 0.035),
      paddingTop: width * 0.055,
      paddingHorizontal: width * 0.025,
    },
    inverted: { transform: [{ rotate: '180deg' }] },
  }),
);

interface Props {
  width: number;
  isInverted?: boolean;
  /** Columns of text, from right to left. Without them the card is face down. */
  children?: ReactNode;
}

/** Hidden from screen readers: the parent knows what the card means and gives the label. */
export function CardFrame({ width, isInverted = false, children }: Props): ReactNode {
  const styles = getStyles(width);
  return (
    <View
      aria-hidden
      className={clsx(
        'flex-row-reverse items-start justify-evenly border-card-border',
        children ? 'bg-card-background' : 'bg-card-border',
      )}
      style={[styles.frame, isInverted && styles.inverted]}
    >
      {children}
    </View>
  );
}

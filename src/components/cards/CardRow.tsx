import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import type { Card } from '../../domain/cards/Card';
import { getFirstLine } from '../../domain/cards/cardText';
import { ROW_CLASS } from '../controls/RowText';
import { ThemedText } from '../ThemedText';
import { KimarijiText } from './KimarijiText';
import { Torifuda } from './Torifuda';

export const THUMBNAIL_WIDTH = 34;

/** The torifuda, kimariji, number and first line of a card, for a row. */
export function CardSummary({ card }: { card: Card }): ReactNode {
  return (
    <>
      <Torifuda card={card} width={THUMBNAIL_WIDTH} />
      <View className="flex-1">
        <KimarijiText card={card} />
        <ThemedText variant="footnote" color="mutedForeground" numberOfLines={1}>
          {`${card.id} · ${getFirstLine(card)}`}
        </ThemedText>
      </View>
    </>
  );
}

interface Props extends Pick<PressableProps, 'role' | 'aria-checked'> {
  card: Card;
  onPress: () => void;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

export function CardRow({ card, children, ...pressableProps }: Props): ReactNode {
  return (
    <Pressable role="button" className={clsx(ROW_CLASS, 'active:opacity-50')} {...pressableProps}>
      <CardSummary card={card} />
      {children}
    </Pressable>
  );
}

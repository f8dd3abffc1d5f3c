import { memo, type ReactNode } from 'react';

import type { Card } from '../../domain/cards/Card';
import { getTorifudaColumns, TORIFUDA_COLUMN_LENGTH } from '../../domain/cards/cardText';
import { CardFrame } from './CardFrame';
import { VerticalText } from './VerticalText';

// As fractions of the card's width.
const COLUMN_HEIGHT = 1.22;
const FONT_SIZE = 0.235;

interface Props {
  card: Card;
  width: number;
  isInverted?: boolean;
}

export const Torifuda = memo(function Torifuda({ card, width, isInverted }: Props): ReactNode {
  return (
    <CardFrame width={width} isInverted={isInverted}>
      {getTorifudaColumns(card).map((text, columnIndex) => {
        // The third column of card 21 has six kana.
        const lineHeight = (width * COLUMN_HEIGHT) / Math.max(text.length, TORIFUDA_COLUMN_LENGTH);
        return (
          <VerticalText
            key={columnIndex}
            text={text}
            fontSize={Math.min(width * FONT_SIZE, lineHeight)}
            lineHeight={lineHeight}
          />
        );
      })}
    </CardFrame>
  );
});

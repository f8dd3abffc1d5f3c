import { memo, type ReactNode } from 'react';

import type { Card } from '../../domain/cards/Card';
import { CardFrame } from './CardFrame';
import { VerticalText } from './VerticalText';

// As fractions of the card's width.
const COLUMN_HEIGHT = 1.22;
const MAX_LINE_HEIGHT = 0.174;

interface Props {
  card: Card;
  width: number;
}

export const Yomifuda = memo(function Yomifuda({ card, width }: Props): ReactNode {
  const phrases = card.upperVerse.split(' ');
  const longestLength = Math.max(...phrases.map(phrase => phrase.length));
  const lineHeight = width * Math.min(MAX_LINE_HEIGHT, COLUMN_HEIGHT / longestLength);
  return (
    <CardFrame width={width}>
      {phrases.map((phrase, phraseIndex) => (
        <VerticalText
          key={phraseIndex}
          text={phrase}
          fontSize={lineHeight * 0.9}
          lineHeight={lineHeight}
        />
      ))}
    </CardFrame>
  );
});

import { memo, type ReactNode } from 'react';

import { CardRow } from '../../../components/cards/CardRow';
import { CheckMark } from '../../../components/feedback/CheckMark';
import type { Card } from '../../../domain/cards/Card';

interface Props {
  card: Card;
  isSelected: boolean;
  onToggle: (cardId: number) => void;
}

export const PickerRow = memo(function PickerRow({ card, isSelected, onToggle }: Props): ReactNode {
  return (
    <CardRow
      card={card}
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => onToggle(card.id)}
    >
      <CheckMark isChecked={isSelected} />
    </CardRow>
  );
});

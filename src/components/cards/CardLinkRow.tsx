import type { ReactNode } from 'react';

import type { Card } from '../../domain/cards/Card';
import { useOpenCardDetail } from '../../hooks/useOpenCardDetail';
import { CardRow } from './CardRow';

interface Props {
  card: Card;
  children?: ReactNode;
}

/** A `CardRow` that opens Card Detail. */
export function CardLinkRow({ card, children }: Props): ReactNode {
  const openCardDetail = useOpenCardDetail();
  return (
    <CardRow card={card} onPress={() => openCardDetail(card.id)}>
      {children}
    </CardRow>
  );
}

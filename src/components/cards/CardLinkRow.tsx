import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Card } from '../../domain/cards/Card';
import { CardRow } from './CardRow';

interface Props {
  card: Card;
  children?: ReactNode;
}

/** A `CardRow` that opens Card Detail. */
export function CardLinkRow({ card, children }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <CardRow card={card} onPress={() => navigation.navigate('CardDetail', { cardId: card.id })}>
      {children}
    </CardRow>
  );
}

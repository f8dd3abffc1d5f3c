import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KimarijiHeading } from '../../../components/cards/KimarijiHeading';
import type { Card } from '../../../domain/cards/Card';

export function RevealedAnswer({ card }: { card: Card }): ReactNode {
  return (
    <View accessible role="alert" className="min-h-12 items-center justify-center px-gutter py-1">
      <KimarijiHeading card={card} />
    </View>
  );
}

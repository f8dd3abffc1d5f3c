import type { ReactNode } from 'react';
import { View } from 'react-native';

import { KimarijiHeading } from '../../../components/cards/KimarijiHeading';
import { ThemedText } from '../../../components/ThemedText';
import type { Card } from '../../../domain/cards/Card';
import { useMnemonicText } from '../../../hooks/studyQueries';

export function RevealedAnswer({ card }: { card: Card }): ReactNode {
  const { data: mnemonicText = '' } = useMnemonicText(card.id);
  return (
    <View accessible role="alert" className="min-h-12 items-center justify-center px-gutter py-1">
      <KimarijiHeading card={card} />
      {mnemonicText !== '' && (
        <ThemedText variant="footnote" className="text-center">
          {mnemonicText}
        </ThemedText>
      )}
    </View>
  );
}

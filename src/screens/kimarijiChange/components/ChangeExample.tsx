import without from 'lodash-es/without';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DecidingKanaText } from '../../../components/cards/DecidingKanaText';
import { Torifuda } from '../../../components/cards/Torifuda';
import { ThemedIcon } from '../../../components/ThemedIcon';
import { CARDS, getCard } from '../../../domain/cards/deck';
import { getCurrentKimariji } from '../../../domain/cards/getCurrentKimariji';

const EXAMPLE_CARD_ID = 45;
const READ_CARD_ID = 78;

/** Illustrates the example in the screen's introduction. */
export function ChangeExample(): ReactNode {
  const card = getCard(EXAMPLE_CARD_ID);
  return (
    <View
      aria-hidden
      className="flex-row items-center justify-center gap-4 rounded-panel bg-muted py-4"
    >
      <Torifuda card={card} width={64} />
      <DecidingKanaText kimariji={card.kimarijiReading} />
      <ThemedIcon icon={ArrowRight} color="mutedForeground" />
      <DecidingKanaText
        kimariji={getCurrentKimariji(card, without(CARDS, getCard(READ_CARD_ID)))}
      />
    </View>
  );
}

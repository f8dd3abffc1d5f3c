import type { TFunction } from 'i18next';

import { joinKimariji } from '../../domain/cards/cardText';
import { sortByCustomOrder } from '../../domain/cards/customOrder';
import { getCard } from '../../domain/cards/deck';

export function formatOverlap(t: TFunction, overlappingIds: readonly number[]): string {
  const cards = sortByCustomOrder(overlappingIds.map(getCard));
  return t('matches.overlap', { cards: joinKimariji(cards) });
}

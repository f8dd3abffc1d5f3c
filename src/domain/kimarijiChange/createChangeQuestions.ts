import difference from 'lodash-es/difference';
import maxBy from 'lodash-es/maxBy';

import type { Card, SoundGroup } from '../cards/Card';
import { CARDS } from '../cards/deck';
import { getConflictingCards } from '../cards/getConflictingCards';
import { getCurrentKimariji } from '../cards/getCurrentKimariji';
import { type RandomSource, shuffleItems } from '../random/random';

export interface ChangeQuestion {
  /** The poem that is read before this question. */
  readonly readCard: Card;
  readonly card: Card;
  readonly currentKimariji: string;
  readonly conflictingCards: readonly Card[];
}

/** Reads the poems of `soundGroups` in random order, with a question after each but the last. */
export function createChangeQuestions(
  soundGroups: readonly SoundGroup[],
  random: RandomSource,
): ChangeQuestion[] {
  const readingOrder = shuffleItems(
    CARDS.filter(card => soundGroups.includes(card.soundGroup)),
    random,
  );

  return readingOrder.flatMap((readCard, readIndex) => {
    const unreadCards = difference(CARDS, readingOrder.slice(0, readIndex + 1));

    // Prefers a card that this read has shortened, then any card of the same group.
    function getPriority(candidate: Card): number {
      if (candidate.soundGroup !== readCard.soundGroup) return 0;
      const previousKimariji = getCurrentKimariji(candidate, [readCard, ...unreadCards]);
      return previousKimariji === getCurrentKimariji(candidate, unreadCards) ? 1 : 2;
    }

    const card = maxBy(shuffleItems(readingOrder.slice(readIndex + 1), random), getPriority);
    if (!card) return [];
    return {
      readCard,
      card,
      currentKimariji: getCurrentKimariji(card, unreadCards),
      conflictingCards: getConflictingCards(card, unreadCards),
    };
  });
}

import memoize from 'lodash-es/memoize';

import type { Card } from './Card';
import { getKimarijiSpellings } from './cardText';
import { normalizeHiragana, normalizeKana } from './normalizeKana';

const TRAILING_ROMAJI_CONSONANTS = /[b-df-hj-np-tv-z]{1,2}$/i;

const getSearchTexts = memoize((card: Card): string[] =>
  [...getKimarijiSpellings(card), card.upperVerse, card.upperVerseKana, card.upperVerseReading].map(
    normalizeHiragana,
  ),
);

/**
 * Returns the cards whose kimariji or upper verse starts with `query`, or whose number contains it.
 * An incomplete romaji syllable at the end of `query` (the "k" of "ak") is ignored.
 */
export function searchCards(cards: readonly Card[], query: string): Card[] {
  const completeSyllables = query.normalize('NFKC').trim().replace(TRAILING_ROMAJI_CONSONANTS, '');
  const normalizedQuery = normalizeKana(completeSyllables);
  if (normalizedQuery === '') return [...cards];
  return cards.filter(
    card =>
      String(card.id).includes(normalizedQuery) ||
      getSearchTexts(card).some(text => text.startsWith(normalizedQuery)),
  );
}

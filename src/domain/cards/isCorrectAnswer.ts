import type { Card } from './Card';
import { getKimarijiSpellings } from './cardText';
import { normalizeHiragana, normalizeKana } from './normalizeKana';

/** True if `input` starts with any spelling of the card's kimariji, after normalisation. */
export function isCorrectAnswer(input: string, card: Card): boolean {
  const normalizedInput = normalizeKana(input);
  return getKimarijiSpellings(card).some(spelling =>
    normalizedInput.startsWith(normalizeHiragana(spelling)),
  );
}

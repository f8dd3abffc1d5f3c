import { CARDS } from '../src/domain/cards/deck';

/** Returns the card whose torifuda or upper verse an accessibility label quotes. */
export function findCardByLabel(label: string) {
  const card = CARDS.find(
    ({ torifudaText, upperVerse }) => label.includes(torifudaText) || label.includes(upperVerse),
  );
  if (!card) throw new Error(`Expected a label with the text of a card, received "${label}"`);
  return card;
}

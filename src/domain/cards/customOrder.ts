import { type Card, SOUND_GROUPS, type SoundGroup } from './Card';
import { CARDS, getCard } from './deck';

function compareByCustomOrder(first: Card, second: Card): number {
  const groupDifference =
    SOUND_GROUPS.indexOf(first.soundGroup) - SOUND_GROUPS.indexOf(second.soundGroup);
  return groupDifference || first.groupOrder - second.groupOrder;
}

/** Sorts by sound group, then by `groupOrder`. */
export function sortByCustomOrder(cards: readonly Card[]): Card[] {
  return [...cards].sort(compareByCustomOrder);
}

/** Sorts items by the custom order of their cards. */
export function sortItemsByCustomOrder<Item extends { cardId: number }>(
  items: readonly Item[],
): Item[] {
  return [...items].sort((first, second) =>
    compareByCustomOrder(getCard(first.cardId), getCard(second.cardId)),
  );
}

/** Returns the cards of `soundGroup` in the custom order. */
export function getGroupCards(soundGroup: SoundGroup): Card[] {
  return sortByCustomOrder(CARDS.filter(card => card.soundGroup === soundGroup));
}

import sortBy from 'lodash-es/sortBy';

import { getItemAt } from '../collections/getItemAt';

/** Returns a uniformly distributed number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  // sortBy draws one key for each item, so every permutation is equally likely.
  return sortBy(items, () => random());
}

/** Maps `randomValue`, in [0, 1), to one of `items`. */
export function chooseItem<Item>(items: readonly Item[], randomValue: number): Item {
  return getItemAt(items, Math.floor(randomValue * items.length));
}

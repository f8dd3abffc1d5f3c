import sortBy from 'lodash-es/sortBy';

/** Returns a uniformly distributed number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  // sortBy draws one key for each item, so every permutation is equally likely.
  return sortBy(items, () => random());
}

/** Returns an integer in [0, length). */
export function getRandomIndex(length: number, random: RandomSource): number {
  return Math.floor(random() * length);
}

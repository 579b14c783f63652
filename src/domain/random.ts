import sortBy from 'lodash/sortBy';

/** Returns a uniform number in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return sortBy(items, () => random());
}

/**
 * Orders `items` as successive weighted draws without replacement (Efraimidis-Spirakis keys).
 * `getWeight` must return a positive number.
 */
export function shuffleByWeight<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  random: RandomSource,
): Item[] {
  return sortBy(items, item => -(random() ** (1 / getWeight(item))));
}

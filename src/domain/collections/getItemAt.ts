/** Returns `items[index]`, and throws if `index` is out of range. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`Expected an index from 0 to ${items.length - 1}, received ${index}`);
  }
  return item;
}

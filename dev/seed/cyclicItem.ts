/** Returns the item at `index`, wrapping around at the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) {
    throw new Error('items must not be empty');
  }
  return item;
}

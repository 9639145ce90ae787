interface Identified {
  id: string;
}

export function removeById<Item extends Identified>(items: Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}

export function hasId(items: Identified[], id: string): boolean {
  return items.some((item) => item.id === id);
}

/** Keeps the server's copy when `items` already has one. */
export function prependIfAbsent<Item extends Identified>(items: Item[], item: Item): Item[] {
  return hasId(items, item.id) ? items : [item, ...items];
}

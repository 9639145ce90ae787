// Sorts after every character of a key.
const MAX_CHARACTER = '\uffff';

export interface PrefixIndex<Entry> {
  findByKey(key: string): Entry[];
  /** Returns entries in key order. */
  findByPrefix(prefix: string): Entry[];
}

export function createPrefixIndex<Entry extends { key: string }>(
  entries: Entry[],
): PrefixIndex<Entry> {
  const sortedEntries = entries.toSorted((a, b) => Number(a.key > b.key) - Number(a.key < b.key));

  function findLowerBound(key: string): number {
    let low = 0;
    let high = sortedEntries.length;
    while (low < high) {
      const middle = Math.floor((low + high) / 2);
      if ((sortedEntries[middle]?.key ?? key) < key) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  }

  function findInRange(startKey: string, endKey: string): Entry[] {
    return sortedEntries.slice(findLowerBound(startKey), findLowerBound(endKey));
  }

  return {
    findByKey: (key) => findInRange(key, `${key}\0`),
    findByPrefix: (prefix) => findInRange(prefix, prefix + MAX_CHARACTER),
  };
}

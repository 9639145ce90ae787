/** `start` is inclusive and `end` is exclusive, as in PostgreSQL's `int4range`. */
export type IntegerRange = [start: number, end: number];

/** Sorts `ranges` and joins those that overlap or touch. */
export function mergeRanges(ranges: IntegerRange[]): IntegerRange[] {
  const mergedRanges: IntegerRange[] = [];
  for (const [start, end] of [...ranges].sort((a, b) => a[0] - b[0])) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && start <= previousRange[1]) {
      previousRange[1] = Math.max(previousRange[1], end);
    } else {
      mergedRanges.push([start, end]);
    }
  }
  return mergedRanges;
}

export function findContainingRange(
  ranges: IntegerRange[],
  value: number,
): IntegerRange | undefined {
  return ranges.find(([start, end]) => start <= value && value < end);
}

const COUNT_FORMAT = new Intl.NumberFormat();

export function formatNumber(count: number): string {
  return COUNT_FORMAT.format(count);
}

/** `formatCount(2, 'stop')` is "2 stops". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** Joins words as "a, b and c". Hermes has no `Intl.ListFormat`. */
export function joinWords(words: string[]): string {
  return words.length <= 1
    ? words.join('')
    : `${words.slice(0, -1).join(', ')} and ${words.at(-1)}`;
}

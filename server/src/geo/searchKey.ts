import { normalizeSearchText } from '@wayside/core';

const CANONICAL_WORD_BY_VARIANT = new Map([
  ['st', 'saint'],
  ['ste', 'saint'],
  ['sainte', 'saint'],
  ['mt', 'mount'],
  ['mtn', 'mountain'],
  ['ft', 'fort'],
  ['pt', 'point'],
  ['jct', 'junction'],
  ['hts', 'heights'],
  ['twp', 'township'],
  ['n', 'north'],
  ['s', 'south'],
  ['e', 'east'],
  ['w', 'west'],
]);

export function splitWords(text: string): string[] {
  const normalizedText = normalizeSearchText(text.replaceAll('&', ' and '));
  return normalizedText === '' ? [] : normalizedText.split(' ');
}

/** Expands abbreviations and omits spaces: "St. Albans" is "Saint Albans", "De Kalb" is "DeKalb". */
export function createSearchKey(words: string[]): string {
  return words.map((word) => CANONICAL_WORD_BY_VARIANT.get(word) ?? word).join('');
}

/** The last of `words` may be incomplete, so "st" yields prefixes of "Stowe" and "Saint Albans". */
export function createSearchPrefixes(words: string[]): string[] {
  const expandedPrefix = createSearchKey(words);
  const literalPrefix = createSearchKey(words.slice(0, -1)) + (words.at(-1) ?? '');
  return expandedPrefix.startsWith(literalPrefix)
    ? [literalPrefix]
    : [literalPrefix, expandedPrefix];
}

import { normalizeSearchText } from '@wayside/core';

const MIN_SIMILARITY = 0.5;

const GENERIC_WORDS = new Set([
  ...['farm', 'farms', 'farmstand', 'stand', 'stands', 'family', 'market', 'markets', 'roadside'],
  ...['ferme', 'kiosque', 'famille', 'marche'],
  ...['the', 'and', 'inc', 'llc'],
]);

/** Returns the normalized words that distinguish `name`, or '' when all of them are generic. */
export function normalizeStandName(name: string): string {
  return normalizeSearchText(name)
    .split(' ')
    .filter((word) => !GENERIC_WORDS.has(word))
    .join(' ');
}

// As in pg_trgm, each word is padded with two leading spaces and one trailing space.
function extractTrigrams(normalizedName: string): Set<string> {
  const trigrams = new Set<string>();
  for (const word of normalizedName.split(' ')) {
    const paddedWord = `  ${word} `;
    for (let index = 0; index + 3 <= paddedWord.length; index++) {
      trigrams.add(paddedWord.slice(index, index + 3));
    }
  }
  return trigrams;
}

function calculateSimilarity(a: Set<string>, b: Set<string>): number {
  const sharedCount = [...a].filter((trigram) => b.has(trigram)).length;
  return sharedCount / (a.size + b.size - sharedCount);
}

/** A name of only generic words could refer to any stand, so it is similar to every name. */
export function areStandNamesSimilar(a: string, b: string): boolean {
  const nameA = normalizeStandName(a);
  const nameB = normalizeStandName(b);
  if (nameA === '' || nameB === '') {
    return true;
  }
  return calculateSimilarity(extractTrigrams(nameA), extractTrigrams(nameB)) >= MIN_SIMILARITY;
}

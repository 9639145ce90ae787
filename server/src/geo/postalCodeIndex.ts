import { createBoundsAround, type GeocodeResult } from '@wayside/core';
import { SUPPORTED_COUNTRIES } from './countries';
import type { PostalCodeRow } from './dataFiles';
import { MAX_RESULT_COUNT } from './placeRanking';
import { createPrefixIndex } from './prefixIndex';
import { splitWords } from './searchKey';

// Each pattern also matches an incomplete code, and captures the part that the data contains.
const ZIP_CODE_PATTERN = /(\d{5})(?: ?\d{1,4})?|(\d{1,4})/;
const CANADIAN_CODE_PATTERN = /([a-z]\d[a-z]?)(?: ?\d(?:[a-z]\d?)?)?/;
const COUNTRY_NAMES = Object.values(SUPPORTED_COUNTRIES).flatMap((country) => country.names);
const TRAILING_CODE_PATTERN = new RegExp(
  `(?:^| )(?:${ZIP_CODE_PATTERN.source}|${CANADIAN_CODE_PATTERN.source})` +
    `(?: (?:${COUNTRY_NAMES.join('|')}))?$`,
  'i',
);

export interface PostalCodeIndex {
  findByCode(code: string): GeocodeResult[];
  findByPrefix(prefix: string): GeocodeResult[];
}

/** Separates a trailing postal code, which may be incomplete, from the words before it. */
export function extractPostalCode(query: string): { words: string[]; postalCode: string | null } {
  const words = splitWords(query);
  const text = words.join(' ');
  const match = TRAILING_CODE_PATTERN.exec(text);
  if (!match) {
    return { words, postalCode: null };
  }
  const [, zipCode, zipCodePrefix, canadianCode] = match;
  return {
    words: splitWords(text.slice(0, match.index)),
    postalCode: zipCode ?? zipCodePrefix ?? canadianCode ?? null,
  };
}

export function isCanadianCode(postalCode: string): boolean {
  return CANADIAN_CODE_PATTERN.test(postalCode);
}

function createResult({ row }: { row: PostalCodeRow }): GeocodeResult {
  const [code, townName, regionCode, lat, lng, radiusKm] = row;
  const label = townName ? `${townName}, ${regionCode} ${code}` : `${code}, ${regionCode}`;
  return { label, lat, lng, bbox: createBoundsAround({ lat, lng }, radiusKm * 1000) };
}

export function createPostalCodeIndex(rows: PostalCodeRow[]): PostalCodeIndex {
  const codeIndex = createPrefixIndex(rows.map((row) => ({ key: row[0].toLowerCase(), row })));
  return {
    findByCode: (code) => codeIndex.findByKey(code).map(createResult),
    findByPrefix: (prefix) =>
      codeIndex.findByPrefix(prefix).slice(0, MAX_RESULT_COUNT).map(createResult),
  };
}

import type { Coordinates } from '@wayside/core';
import type { Region } from './dataFiles';
import { createRegionPlace, formatPlaceLabel, type Place } from './place';
import { MAX_RESULT_COUNT, rankExactMatches, rankPrefixMatches } from './placeRanking';
import { createPrefixIndex } from './prefixIndex';
import { getRegionKeys, indexQualifiers } from './regionKeys';
import { createSearchKey, createSearchPrefixes } from './searchKey';

// Bounds the work for a long query. A town, its region and its country are its last words.
const MAX_WORD_COUNT = 12;

export interface PlaceIndex {
  /** Returns the best matches for the normalized `words` of a query, best first. */
  searchPlaces(words: string[], origin: Coordinates | null): Place[];
}

function removeDuplicates(places: Place[]): Place[] {
  return [...new Map(places.map((place) => [formatPlaceLabel(place), place])).values()];
}

function hasTownInRegion(places: Place[], { regionCode }: Place): boolean {
  return places.some((place) => !place.regionBounds && place.regionCode === regionCode);
}

export function createPlaceIndex(places: Place[], regions: Region[]): PlaceIndex {
  const regionPlaces = regions.flatMap((region) =>
    getRegionKeys(region).map((key) => createRegionPlace(region, key)),
  );
  const nameIndex = createPrefixIndex([...places, ...regionPlaces]);
  const regionCodesByQualifier = indexQualifiers(regions);

  // The unexpanded form is needed for region codes: "MT" is not "Mount", nor "N.Y." "North Y".
  function findByName(words: string[]): Place[] {
    const keys = new Set([createSearchKey(words), words.join('')]);
    return [...keys].flatMap((key) => nameIndex.findByKey(key));
  }

  // concat copies thousands of matches much faster than flatMap.
  function findByPrefix(words: string[]): Place[] {
    return createSearchPrefixes(words)
      .map((prefix) => nameIndex.findByPrefix(prefix))
      .reduce((allMatches, matches) => allMatches.concat(matches));
  }

  /** Tries each division of `words` into a name and a qualifier. */
  function findQualified(words: string[], findPlaces: (words: string[]) => Place[]): Place[] {
    let matches: Place[] = [];
    for (let nameLength = 1; nameLength < words.length; nameLength++) {
      const regionCodes = regionCodesByQualifier.get(words.slice(nameLength).join(''));
      if (regionCodes) {
        const candidates = findPlaces(words.slice(0, nameLength));
        matches = matches.concat(candidates.filter((place) => regionCodes.has(place.regionCode)));
      }
    }
    // "New York, NY" denotes the town, so a region yields to a match inside it.
    return matches.filter((place) => !place.regionBounds || !hasTownInRegion(matches, place));
  }

  /** Skips leading words, such as a street address, until a qualified name remains. */
  function findAddressTown(words: string[]): Place[] {
    for (let startIndex = 1; startIndex < words.length; startIndex++) {
      const matches = findQualified(words.slice(startIndex), findByName);
      if (matches.length > 0) {
        return matches;
      }
    }
    return [];
  }

  function findRankedMatches(words: string[], origin: Coordinates | null): Place[] {
    const matches = [
      ...rankExactMatches(findQualified(words, findByName), origin),
      ...rankExactMatches(findByName(words), origin),
      ...rankPrefixMatches(findByPrefix(words), origin),
    ];
    if (matches.length > 0) {
      return matches;
    }
    return [
      ...rankPrefixMatches(findQualified(words, findByPrefix), origin),
      ...rankExactMatches(findAddressTown(words), origin),
    ];
  }

  return {
    searchPlaces(words, origin) {
      if (words.length === 0) {
        return [];
      }
      const matches = findRankedMatches(words.slice(-MAX_WORD_COUNT), origin);
      return removeDuplicates(matches).slice(0, MAX_RESULT_COUNT);
    },
  };
}

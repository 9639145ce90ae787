import type { Coordinates, GeocodeResult } from '@wayside/core';
import { readDataFile } from './dataFiles';
import { createAliasPlaces, createPlace, createPlaceResult, formatPlaceLabel } from './place';
import { createPlaceIndex } from './placeIndex';
import { createPointIndex } from './pointIndex';
import { createPostalCodeIndex, extractPostalCode, isCanadianCode } from './postalCodeIndex';

const MAX_NEAREST_TOWN_KM = 80;

export interface Gazetteer {
  /** Returns at most 8 results, best first. The end of `query` may be incomplete. */
  geocodeQuery(query: string, origin: Coordinates | null): GeocodeResult[];
  /** Returns an address such as "Near Peacham, VT", or null when no town is within 80 km. */
  reverseGeocode(coordinates: Coordinates): string | null;
}

export function loadGazetteer(): Gazetteer {
  const data = readDataFile('gazetteer');
  const towns = data.towns.map(createPlace);
  const places = [...towns, ...towns.flatMap(createAliasPlaces), ...data.counties.map(createPlace)];
  const placeIndex = createPlaceIndex(places, data.regions);
  const postalCodeIndex = createPostalCodeIndex(data.postalCodes);
  const townIndex = createPointIndex(towns);

  return {
    geocodeQuery(query, origin) {
      const { words, postalCode } = extractPostalCode(query);
      if (postalCode && words.length === 0) {
        return postalCodeIndex.findByPrefix(postalCode);
      }
      const placeResults = placeIndex.searchPlaces(words, origin).map(createPlaceResult);
      // A town is more precise than a Canadian code's area, which can span several counties.
      if (!postalCode || (isCanadianCode(postalCode) && placeResults.length > 0)) {
        return placeResults;
      }
      const postalResults = postalCodeIndex.findByCode(postalCode);
      return postalResults.length > 0 ? postalResults : placeResults;
    },
    reverseGeocode(coordinates) {
      const [town] = townIndex.findNearest(coordinates, 1, MAX_NEAREST_TOWN_KM);
      return town ? `Near ${formatPlaceLabel(town)}` : null;
    },
  };
}

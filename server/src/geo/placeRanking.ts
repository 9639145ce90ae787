import { calculateDistanceMeters, type Coordinates, RADIANS_PER_DEGREE } from '@wayside/core';
import type { Place } from './place';

export const MAX_RESULT_COUNT = 8;

// Added to each population, so that distance also ranks hamlets whose population is unknown.
const BASE_POPULATION = 200;
// Added to each distance, so that the nearest hamlet does not outrank a city a short drive away.
const BASE_DISTANCE_DEGREES = 0.2;

// A prefix can match thousands of places, so this keeps the best few instead of sorting all.
function selectBestPlaces(places: Place[], getScore: (place: Place) => number): Place[] {
  const bestEntries: { place: Place; score: number }[] = [];
  let minScore = -Infinity;
  for (const place of places) {
    const score = getScore(place);
    if (score > minScore) {
      const index = bestEntries.findLastIndex((entry) => entry.score >= score) + 1;
      bestEntries.splice(index, 0, { place, score });
      minScore = bestEntries[MAX_RESULT_COUNT - 1]?.score ?? -Infinity;
    }
  }
  return bestEntries.slice(0, MAX_RESULT_COUNT).map((entry) => entry.place);
}

function rankByPopulation(places: Place[]): Place[] {
  return selectBestPlaces(places, (place) => place.population);
}

/** Ranks places of one name: a region first, then by distance from `origin` or by population. */
export function rankExactMatches(places: Place[], origin: Coordinates | null): Place[] {
  if (!origin) {
    return rankByPopulation(places);
  }
  return selectBestPlaces(places, (place) =>
    place.regionBounds ? Infinity : -calculateDistanceMeters(origin, place),
  );
}

/** Ranks completions by population over squared planar distance from `origin`, or by population. */
export function rankPrefixMatches(places: Place[], origin: Coordinates | null): Place[] {
  if (!origin) {
    return rankByPopulation(places);
  }
  const lngScale = Math.cos(origin.lat * RADIANS_PER_DEGREE);
  return selectBestPlaces(places, ({ lat, lng, population }) => {
    const squaredDegrees = (lat - origin.lat) ** 2 + ((lng - origin.lng) * lngScale) ** 2;
    return (population + BASE_POPULATION) / (squaredDegrees + BASE_DISTANCE_DEGREES ** 2);
  });
}

import {
  calculateDistanceMeters,
  type Coordinates,
  filterStands,
  isInBounds,
  type StandFilter,
  type StandSummary,
} from '@wayside/core';
import type { NearestSearch } from '../lib/standSearch';

export const EMPTY_FILTER: StandFilter = { categories: [], hours: 'any', query: '' };

export function isFilterEmpty({ categories, hours, query }: StandFilter): boolean {
  return categories.length === 0 && hours === 'any' && query === '';
}

export function sortByDistance(stands: StandSummary[], origin: Coordinates): StandSummary[] {
  return stands
    .map((stand) => ({ stand, meters: calculateDistanceMeters(origin, stand) }))
    .sort((a, b) => a.meters - b.meters)
    .map(({ stand }) => stand);
}

/** The device's equivalent of `GET /stands`, for cached and pending stands. */
export function findMatchingStands(
  stands: StandSummary[],
  { bounds, filter, origin }: NearestSearch,
  now: Date,
): StandSummary[] {
  const standsInBounds = stands.filter((stand) => isInBounds(stand, bounds));
  return sortByDistance(filterStands(standsInBounds, filter, now), origin);
}

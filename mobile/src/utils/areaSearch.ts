import {
  calculateDistanceMeters,
  type Coordinates,
  filterStands,
  isInBounds,
  isStandOpen,
  type StandCluster,
  type StandFilter,
  type StandSummary,
} from '@wayside/core';
import type { AreaSearch, NearestSearch } from '../lib/standSearch';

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

/** Applies the filters of `GET /stands` on the device, to cached or pending stands. */
export function findMatchingStands(
  stands: StandSummary[],
  { bounds, filter }: AreaSearch,
  now: Date,
): StandSummary[] {
  const standsInBounds = stands.filter((stand) => isInBounds(stand, bounds));
  return filterStands(standsInBounds, filter, now);
}

/** Removes the stands that have closed since the server answered a search with `filter`. */
export function removeClosedStands(
  stands: StandSummary[],
  filter: StandFilter,
  now: Date,
): StandSummary[] {
  return filter.hours === 'open_now' ? stands.filter((stand) => isStandOpen(stand, now)) : stands;
}

/**
 * Returns the cached stands that match `search`. `serverMatches` are from a response with the same
 * filter. They count too, because the server matches typos and goods that the cache does not hold.
 */
export function findFallbackStands(
  cachedStands: StandSummary[],
  serverMatches: StandSummary[],
  search: NearestSearch,
  now: Date,
): StandSummary[] {
  const localMatches = findMatchingStands(cachedStands, search, now);
  const unmatchedIds = new Set(cachedStands.map((stand) => stand.id));
  localMatches.forEach((stand) => unmatchedIds.delete(stand.id));
  const otherMatches = removeClosedStands(serverMatches, search.filter, now).filter(
    (stand) => unmatchedIds.has(stand.id) && isInBounds(stand, search.bounds),
  );
  return sortByDistance([...localMatches, ...otherMatches], search.origin);
}

export function sumStandCounts(clusters: StandCluster[]): number {
  return clusters.reduce((sum, cluster) => sum + cluster.standCount, 0);
}

export function getUnknownHoursSearch({ bounds, filter }: AreaSearch): AreaSearch {
  return { bounds, filter: { ...filter, hours: 'unknown' } };
}

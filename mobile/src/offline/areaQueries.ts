import type { QueryFunction, QueryKey } from '@tanstack/react-query';
import { isInBounds, type Page, type StandSummary } from '@wayside/core';
import type { AppServices } from '../context/appServices';
import { fetchStandPage, type NearestSearch } from '../lib/standSearch';
import { isFilterEmpty } from '../utils/areaSearch';
import { getCachedStands } from './cachedStands';
import { CURSOR_PAGING } from './pagedData';
import { AREA_KEY } from './queryKeys';
import { evictStands } from './standEviction';

type AreaQueryDefinition = typeof CURSOR_PAGING & {
  queryKey: QueryKey;
  queryFn: QueryFunction<Page<StandSummary>, QueryKey, string | null>;
};

/** When the page holds every stand of the area, evicts the cached stands that it lacks. */
async function fetchUnfilteredFirstPage(
  { adapters, apiClient, getViewerCache }: AppServices,
  search: NearestSearch,
  signal: AbortSignal,
): Promise<Page<StandSummary>> {
  // Read before the request, because a stand that is cached later can be newer than the response.
  const cachedStands = getCachedStands(getViewerCache());
  const page = await fetchStandPage(apiClient, search, {}, signal);
  if (page.nextCursor === null) {
    const listedIds = new Set(page.items.map((stand) => stand.id));
    const unlistedIds = cachedStands
      .filter((stand) => !listedIds.has(stand.id) && isInBounds(stand, search.bounds))
      .map((stand) => stand.id);
    await evictStands(getViewerCache(), adapters, unlistedIds);
  }
  return page;
}

export function getAreaQuery(services: AppServices, search: NearestSearch): AreaQueryDefinition {
  return {
    ...CURSOR_PAGING,
    queryKey: [...AREA_KEY, search],
    queryFn: ({ pageParam: cursor, signal }) =>
      cursor === null && isFilterEmpty(search.filter)
        ? fetchUnfilteredFirstPage(services, search, signal)
        : fetchStandPage(services.apiClient, search, { cursor }, signal),
  };
}

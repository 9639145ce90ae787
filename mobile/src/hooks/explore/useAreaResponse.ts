import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import type { StandCluster, StandFilter, StandSummary } from '@wayside/core';
import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { NearestSearch } from '../../lib/standSearch';
import { getAreaQuery } from '../../offline/areaQueries';
import { getPagedItems } from '../../offline/pagedData';
import { getUnknownHoursSearch, sumStandCounts } from '../../utils/areaSearch';
import { useClusters } from './useClusters';
import { useLastDefined } from '../useLastDefined';

interface AreaResponse {
  filter: StandFilter;
  stands: StandSummary[];
  /** Null when one page holds every stand. */
  clusters: StandCluster[] | null;
}

export interface AreaRequests {
  /** Undefined until the list, and the clusters if it needs them, have arrived. */
  response: AreaResponse | undefined;
  unknownHoursCount: number | undefined;
  hasFailed: boolean;
  listQuery: UseInfiniteQueryResult;
  refetch: () => Promise<unknown>;
}

/** What the server says about `search`. Each search has its own query keys. */
export function useAreaResponse(search: NearestSearch): AreaRequests {
  const { filter } = search;
  const listQuery = useInfiniteQuery(getAreaQuery(useServices(), search));
  const firstPage = listQuery.data?.pages[0];
  // Until its first page arrives, an area is assumed to be as dense as the previous one, so that
  // the list and the clusters load in parallel.
  const isDense = useLastDefined(firstPage && firstPage.nextCursor !== null) ?? false;
  const clustersQuery = useClusters(search, { enabled: isDense });
  const unknownHoursQuery = useClusters(getUnknownHoursSearch(search), {
    enabled: filter.hours === 'open_now',
  });
  const queries = [listQuery, clustersQuery, unknownHoursQuery].filter((query) => query.isEnabled);

  const pages = listQuery.data;
  const clusters = isDense ? clustersQuery.data : null;
  const response = useMemo(
    () =>
      pages && clusters !== undefined
        ? { filter, stands: getPagedItems(pages), clusters }
        : undefined,
    [filter, pages, clusters],
  );

  return {
    response,
    unknownHoursCount: unknownHoursQuery.data && sumStandCounts(unknownHoursQuery.data),
    // Neither flag is set by a failed next page, which the list reports by itself.
    hasFailed: queries.some((query) => query.isLoadingError || query.isRefetchError),
    listQuery,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}

import type { StandCluster, StandSummary } from '@wayside/core';
import { useMemo } from 'react';
import type { NearestSearch } from '../../lib/standSearch';
import {
  findFallbackStands,
  findMatchingStands,
  getUnknownHoursSearch,
  removeClosedStands,
  sumStandCounts,
} from '../../utils/areaSearch';
import { useAreaRefresh } from './useAreaRefresh';
import { type AreaRequests, useAreaResponse } from './useAreaResponse';
import { useCachedStands } from '../useCachedStands';
import { useIsOnline, useNow } from '../useDevice';
import { useLastDefined } from '../useLastDefined';
import { usePendingStands } from './usePendingStands';

/** In every status but `ready`, the stands come from the cache. */
export type AreaStatus = 'ready' | 'loading' | 'offline' | 'failed';

export interface AreaStand extends StandSummary {
  /** Set on the user's own submission, which nobody else sees yet. */
  isPending?: boolean;
}

export interface AreaResults extends Pick<AreaRequests, 'listQuery' | 'refetch'> {
  status: AreaStatus;
  /** The user's pending stands, then the approved stands, nearest first. */
  stands: AreaStand[];
  /** Replaces the approved stands on the map when the area has more than one page of them. */
  clusters: StandCluster[] | null;
  /** Includes the pages that are not loaded. */
  standCount: number;
  /** The stands that "Open now" hides because they have no hours. */
  unknownHoursCount: number;
}

function getAreaStatus({ response, hasFailed }: AreaRequests, isOnline: boolean): AreaStatus {
  if (!isOnline) {
    return 'offline';
  }
  if (hasFailed) {
    return 'failed';
  }
  return response ? 'ready' : 'loading';
}

/** Combines the server's response, the cache and the pending stands. `search` must be memoized. */
export function useAreaResults(search: NearestSearch): AreaResults {
  const now = useNow();
  const requests = useAreaResponse(search);
  const status = getAreaStatus(requests, useIsOnline());
  const response = useLastDefined(requests.response);
  const cachedStands = useCachedStands();
  const ownStands = usePendingStands(requests.refetch);
  useAreaRefresh(search.filter, requests.refetch);

  const approvedStands = useMemo(() => {
    const serverMatches = response?.filter === search.filter ? response.stands : [];
    return status === 'ready'
      ? removeClosedStands(serverMatches, search.filter, now)
      : findFallbackStands(cachedStands, serverMatches, search, now);
  }, [status, response, cachedStands, search, now]);

  const pendingStands = useMemo(
    () =>
      findMatchingStands(ownStands, search, now)
        .filter(({ id }) => !approvedStands.some((stand) => stand.id === id))
        .map((stand) => ({ ...stand, isPending: true })),
    [ownStands, approvedStands, search, now],
  );

  const stands = useMemo(
    () => [...pendingStands, ...approvedStands],
    [pendingStands, approvedStands],
  );

  const isReachable = status === 'ready' || status === 'loading';
  const clusters = isReachable && response ? response.clusters : null;

  function countUnknownHours(): number {
    const serverCount = isReachable ? requests.unknownHoursCount : undefined;
    return (
      serverCount ?? findMatchingStands(cachedStands, getUnknownHoursSearch(search), now).length
    );
  }

  return {
    status,
    stands,
    clusters,
    standCount: clusters ? sumStandCounts(clusters) + pendingStands.length : stands.length,
    unknownHoursCount: search.filter.hours === 'open_now' ? countUnknownHours() : 0,
    listQuery: requests.listQuery,
    refetch: requests.refetch,
  };
}

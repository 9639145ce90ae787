import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { getAffectedQueries, OVERLAYS } from '../offline/overlays';
import type { ViewerData, ViewerQueryName } from '../offline/queryKeys';
import { type CollectionName, getCollectionQuery } from '../offline/viewerQueries';
import { useSession, useViewerId } from './useSession';
import { useUnsentEntries } from './useWriteQueue';

/** Returns the `select` function that combines a query's server data with the unsent writes. */
export function useUnsentWriteOverlay<Name extends ViewerQueryName>(
  name: Name,
): (data: ViewerData[Name]) => ViewerData[Name] {
  const entries = useUnsentEntries((write) => getAffectedQueries(write).includes(name));
  return useCallback((data) => entries.reduce(OVERLAYS[name], data), [entries, name]);
}

/** One of the signed-in user's collections, with their unsent writes. It is idle for a guest. */
export function useCollection<Name extends CollectionName>(
  name: Name,
  options: Pick<UseQueryOptions<ViewerData[Name]>, 'refetchInterval' | 'staleTime'> = {},
): UseQueryResult<ViewerData[Name]> {
  return useQuery({
    ...getCollectionQuery(useServices(), useViewerId(), name),
    ...options,
    enabled: useSession(({ token }) => token !== null),
    select: useUnsentWriteOverlay(name),
  });
}

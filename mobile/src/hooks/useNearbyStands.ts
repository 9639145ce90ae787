import { useInfiniteQuery } from '@tanstack/react-query';
import {
  calculateDistanceMeters,
  type Coordinates,
  createBoundsAround,
  type StandSummary,
} from '@wayside/core';
import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext';
import { getAreaQuery } from '../offline/areaQueries';
import { getPagedItems } from '../offline/pagedData';
import { EMPTY_FILTER, sortByDistance } from '../utils/areaSearch';
import { useCachedStands } from './useCachedStands';
import { useIsOnline } from './useDevice';

/** The stands within `radiusMeters`, nearest first. Without a response, they come from the cache. */
export function useNearbyStands(
  { lat, lng }: Coordinates,
  radiusMeters: number,
): { stands: StandSummary[]; isLoading: boolean } {
  const isOnline = useIsOnline();
  const cachedStands = useCachedStands();
  const origin = useMemo(() => ({ lat, lng }), [lat, lng]);
  const bounds = createBoundsAround(origin, radiusMeters);
  const { data, isError, isLoading } = useInfiniteQuery(
    getAreaQuery(useServices(), { bounds, filter: EMPTY_FILTER, origin }),
  );

  const stands = useMemo(() => {
    const candidates = data && isOnline && !isError ? getPagedItems(data) : cachedStands;
    return sortByDistance(
      candidates.filter((stand) => calculateDistanceMeters(origin, stand) <= radiusMeters),
      origin,
    );
  }, [data, isOnline, isError, cachedStands, origin, radiusMeters]);

  return { stands, isLoading };
}

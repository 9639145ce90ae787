import { useMutation } from '@tanstack/react-query';
import { type Bounds, getBoundsCenter, type StandSummary, WORLD_BOUNDS } from '@wayside/core';
import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { type AreaSearch, fetchStandPage } from '../../lib/standSearch';
import { findFallbackStands } from '../../utils/areaSearch';
import { describeError } from '../../utils/errorText';
import { getCachedStands } from '../../offline/cachedStands';
import { createEnclosingBounds, getBoundsCorners } from '../../utils/mapBounds';
import { useIsOnline } from '../useDevice';
import { useShowToast } from '../useToast';

/** `widenArea` zooms out just far enough to show the nearest stand that matches the filter. */
export function useWiderSearch(
  { bounds, filter }: AreaSearch,
  showBounds: (bounds: Bounds) => void,
): { widenArea: () => void; isWidening: boolean } {
  const { apiClient, getViewerCache } = useServices();
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const origin = getBoundsCenter(bounds);

  async function findNearestStands(): Promise<StandSummary[]> {
    const search = { bounds: WORLD_BOUNDS, filter, origin };
    return isOnline
      ? (await fetchStandPage(apiClient, search, { limit: 1 })).items
      : findFallbackStands(getCachedStands(getViewerCache()), [], search, new Date());
  }

  function showNearestStand([stand]: StandSummary[]): void {
    if (stand) {
      showBounds(createEnclosingBounds(origin, [stand, ...getBoundsCorners(bounds)]));
    } else {
      const scope = isOnline ? 'on Wayside' : 'saved on this phone';
      showToast({ message: `No stand ${scope} matches “${filter.query}” yet.` });
    }
  }

  const { mutate, reset, isPending } = useMutation({ mutationFn: findNearestStands });
  // Detaches the callbacks of a running request, so that it cannot move the map of a newer search.
  useEffect(() => reset, [reset, bounds, filter]);

  return {
    isWidening: isPending,
    widenArea: () =>
      mutate(undefined, {
        onSuccess: showNearestStand,
        onError: (error) => showToast({ message: describeError(error) }),
      }),
  };
}

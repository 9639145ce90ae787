import type { QueryKey } from '@tanstack/react-query';
import type { StandDetail, StandSummary } from '@wayside/core';
import { getPagedItems } from './pagedData';
import { AREA_KEY, type DayPlan, getViewerKey } from './queryKeys';
import type { ViewerCache } from './viewerCache';

export type CachedStand = StandSummary & Partial<Pick<StandDetail, 'goods' | 'otherGoods'>>;

interface FetchedStands {
  stands: CachedStand[];
  fetchedAt: number;
}

/** Returns the newest copy of every approved stand in the cache, whichever query fetched it. */
export function getCachedStands({ queryClient, viewerId }: ViewerCache): CachedStand[] {
  function readStands<Data>(
    queryKey: QueryKey,
    extractStands: (data: Data) => CachedStand[],
  ): FetchedStands[] {
    return queryClient
      .getQueryCache()
      .findAll({ queryKey })
      .map(({ state }) => ({
        stands: state.data ? extractStands(state.data as Data) : [],
        fetchedAt: state.dataUpdatedAt,
      }));
  }

  const responses = [
    ...readStands(AREA_KEY, getPagedItems<StandSummary>),
    ...readStands(getViewerKey(viewerId, 'stand'), (stand: StandDetail) =>
      stand.status === 'approved' ? [stand] : [],
    ),
    ...readStands(getViewerKey(viewerId, 'plans'), (plans: DayPlan[]) =>
      plans.flatMap((plan) => plan.stops).flatMap((stop) => stop.stand ?? []),
    ),
    ...(['favorites', 'follows', 'ownedStands'] as const).flatMap((name) =>
      readStands(getViewerKey(viewerId, name), (stands: StandSummary[]) => stands),
    ),
  ].sort((a, b) => a.fetchedAt - b.fetchedAt);

  const standsById = new Map<string, CachedStand>();
  for (const stand of responses.flatMap((response) => response.stands)) {
    // A summary has no goods, so it keeps those of an older detail for the offline search.
    const { goods, otherGoods } = standsById.get(stand.id) ?? {};
    standsById.set(stand.id, goods ? { goods, otherGoods, ...stand } : stand);
  }
  return [...standsById.values()];
}

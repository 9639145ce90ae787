import type { Query } from '@tanstack/react-query';
import { AREA_KEY, getViewerKey, VIEWER_KEY } from './queryKeys';
import { readViewerData, type ViewerCache } from './viewerCache';

// Android's AsyncStorage cannot read a value above about 2 MB, and the cache is one value.
export const MAX_CACHE_BYTES = 1_500_000;
/** Upper bound of the keys and fetch state that are stored beside a query's data. */
const QUERY_OVERHEAD_BYTES = 1000;

const byteCountsByState = new WeakMap<Query['state'], number>();

function measureQuery({ state }: Query): number {
  const byteCount =
    byteCountsByState.get(state) ??
    new TextEncoder().encode(JSON.stringify(state.data ?? null)).length + QUERY_OVERHEAD_BYTES;
  byteCountsByState.set(state, byteCount);
  return byteCount;
}

/** Map areas, and the details of stands that are neither favorite nor planned, oldest first. */
function findEvictableQueries(cache: ViewerCache): Query[] {
  const queryCache = cache.queryClient.getQueryCache();
  const favorites = readViewerData(cache, 'favorites').flat();
  const plans = readViewerData(cache, 'plans').flat();
  const pinnedStandIds = new Set<unknown>([
    ...favorites.map((stand) => stand.id),
    ...plans.flatMap((plan) => plan.stops.map((stop) => stop.standId)),
  ]);
  const areaQueries = queryCache.findAll({ queryKey: AREA_KEY });
  const standQueries = queryCache
    .findAll({ queryKey: getViewerKey(cache.viewerId, 'stand') })
    .filter((query) => !pinnedStandIds.has(query.queryKey.at(-1)));
  return [...areaQueries, ...standQueries]
    .filter((query) => query.getObserversCount() === 0)
    .sort((a, b) => a.state.dataUpdatedAt - b.state.dataUpdatedAt);
}

export function enforceCacheBudget(cache: ViewerCache): void {
  const queryCache = cache.queryClient.getQueryCache();
  let totalBytes = [AREA_KEY, VIEWER_KEY]
    .flatMap((queryKey) => queryCache.findAll({ queryKey }))
    .reduce((sum, query) => sum + measureQuery(query), 0);

  for (const query of findEvictableQueries(cache)) {
    if (totalBytes <= MAX_CACHE_BYTES) {
      return;
    }
    totalBytes -= measureQuery(query);
    queryCache.remove(query);
  }
}

import type { Photo, StandSummary } from '@wayside/core';
import type { Adapters } from '../adapters';
import { filterPagedItems, getPagedItems, type PagedData } from './pagedData';
import { AREA_KEY } from './queryKeys';
import {
  readViewerData,
  transformCachedData,
  transformViewerData,
  type ViewerCache,
} from './viewerCache';

function getCachedPhotos(cache: ViewerCache): Photo[] {
  const stands = [
    ...readViewerData(cache, 'stand'),
    ...readViewerData(cache, 'ownedStands').flat(),
  ];
  const updates = [
    ...stands.flatMap((stand) => stand.updates),
    ...readViewerData(cache, 'feed').flatMap(getPagedItems),
  ];
  return [
    ...stands.flatMap((stand) => stand.photos),
    ...updates.flatMap((update) => update.photo ?? []),
  ];
}

/** Removes stands that the server no longer lists from every cached query, with their photos. */
export async function evictStands(
  cache: ViewerCache,
  { apiBaseUrl, photoCache }: Pick<Adapters, 'apiBaseUrl' | 'photoCache'>,
  standIds: string[],
): Promise<void> {
  if (standIds.length === 0) {
    return;
  }
  const evictedIds = new Set(standIds);
  const isListed = ({ id }: { id: string }): boolean => !evictedIds.has(id);
  const hasListedStand = ({ standId }: { standId: string }): boolean => !evictedIds.has(standId);
  const photoUrls = getCachedPhotos(cache)
    .filter((photo) => !hasListedStand(photo))
    .flatMap((photo) => [apiBaseUrl + photo.url, apiBaseUrl + photo.thumbnailUrl]);

  transformCachedData(cache.queryClient, AREA_KEY, (area: PagedData<StandSummary>) =>
    getPagedItems(area).every(isListed) ? area : filterPagedItems(area, isListed),
  );
  transformViewerData(cache, 'stand', (stand) => (stand && isListed(stand) ? stand : null));
  transformViewerData(cache, 'ownedStands', (stands) => stands.filter(isListed));
  transformViewerData(cache, 'favorites', (stands) => stands.filter(isListed));
  transformViewerData(cache, 'follows', (stands) => stands.filter(isListed));
  transformViewerData(cache, 'feed', (feed) => filterPagedItems(feed, hasListedStand));
  transformViewerData(cache, 'plans', (plans) =>
    plans.map((plan) => ({
      ...plan,
      stops: plan.stops.map((stop) => (hasListedStand(stop) ? stop : { ...stop, stand: null })),
    })),
  );

  if (photoUrls.length > 0) {
    await photoCache.evictPhotos(photoUrls);
  }
}

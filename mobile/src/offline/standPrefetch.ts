import { Semaphore } from 'async-mutex';
import type { AppServices } from '../context/appServices';
import { getStandQuery } from './viewerQueries';

export const MAX_CONCURRENT_PREFETCHES = 3;
export const PREFETCH_STALE_TIME_MS = 30 * 60_000;
/** Prefetched details are never evicted, so this count keeps them within `MAX_CACHE_BYTES`. */
const MAX_PREFETCHED_STANDS = 150;
const PREFETCHED_PHOTO_COUNT = 1;

async function prefetchStaleStand(
  services: AppServices,
  viewerId: string,
  standId: string,
): Promise<void> {
  const { adapters, queryClient } = services;
  const query = getStandQuery(services, viewerId, standId);
  const cachedQuery = queryClient.getQueryCache().find({ queryKey: query.queryKey });
  if (cachedQuery && !cachedQuery.isStaleByTime(PREFETCH_STALE_TIME_MS)) {
    return;
  }
  const stand = await queryClient.fetchQuery(query);
  const publicPhotos = stand?.photos.filter((photo) => photo.status === 'approved') ?? [];
  await adapters.photoCache.prefetchPhotos(
    publicPhotos.slice(0, PREFETCHED_PHOTO_COUNT).map((photo) => adapters.apiBaseUrl + photo.url),
  );
}

/**
 * Caches the missing and stale details of `standIds`, in that order, until `signal` aborts. A stand
 * whose request fails stays stale, so the next call fetches it.
 */
export async function prefetchStands(
  services: AppServices,
  viewerId: string,
  standIds: string[],
  signal: AbortSignal,
): Promise<void> {
  const semaphore = new Semaphore(MAX_CONCURRENT_PREFETCHES);
  await Promise.allSettled(
    standIds.slice(0, MAX_PREFETCHED_STANDS).map((standId) =>
      semaphore.runExclusive(async () => {
        if (!signal.aborted) {
          await prefetchStaleStand(services, viewerId, standId);
        }
      }),
    ),
  );
}

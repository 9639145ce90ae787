import type { PhotoCache } from '../../../mobile/src/adapters';

async function fetchPhotos(urls: string[], cache: RequestCache): Promise<void> {
  await Promise.allSettled(urls.map(async (url) => (await fetch(url, { cache })).blob()));
}

/** The browser's HTTP cache. Reloading a withdrawn photo replaces its entry with the 404. */
export const photoCache: PhotoCache = {
  prefetchPhotos: (urls) => fetchPhotos(urls, 'default'),
  evictPhotos: (urls) => fetchPhotos(urls, 'reload'),
};

import { MAX_CACHE_BYTES } from '../../src/offline/cacheBudget';
import { getCachedStands } from '../../src/offline/cachedStands';
import { AREA_KEY, getStandKey, getViewerKey } from '../../src/offline/queryKeys';
import { QUERY_CACHE_KEY } from '../../src/offline/storageKeys';
import { getStandQuery } from '../../src/offline/viewerQueries';
import { buildPage, buildPhoto, buildStand, buildStandDetail } from '../support/builders';
import { dropConnection } from '../support/fakeApi';
import { advanceClock, flushQueryCache } from '../support/fixedClock';
import { startTestServices } from '../support/testServices';

let app;

beforeEach(async () => {
  app = await startTestServices();
});

function cacheArea(areaName, stands) {
  app.queryClient.setQueryData([...AREA_KEY, areaName], {
    pages: [buildPage(stands)],
    pageParams: [null],
  });
}

function cacheStandDetail(stand) {
  app.queryClient.setQueryData(getStandKey(app.viewerId, stand.id), stand);
}

function cacheFavorites(stands) {
  app.queryClient.setQueryData(getViewerKey(app.viewerId, 'favorites'), stands);
}

function getCachedNames() {
  return getCachedStands(app.getViewerCache()).map((stand) => stand.name);
}

async function readStoredCache() {
  await flushQueryCache();
  return app.adapters.keyValueStorage.getItem(QUERY_CACHE_KEY);
}

async function exceedCacheLimit() {
  for (let index = 0; index < 80; index += 1) {
    await advanceClock(1);
    cacheArea(
      index,
      Array.from({ length: 100 }, () => buildStand({ name: `Érablière ${index}` })),
    );
  }
}

test('restores cached stands after 30 days', async () => {
  cacheArea('peacham', [buildStand()]);
  await flushQueryCache();

  jest.setSystemTime(Date.now() + 30 * 86_400_000);
  app = await app.restartApp();

  expect(getCachedNames()).toEqual(['Birch Hollow Farm']);
});

test('keeps storing a stand whose refetch failed', async () => {
  const stand = buildStandDetail();
  cacheStandDetail(stand);
  app.api.setResponse('GET /stands/:id', dropConnection);

  await app.queryClient.prefetchQuery({
    ...getStandQuery(app, app.viewerId, stand.id),
    retry: false,
  });
  cacheArea('peacham', []);

  expect(await readStoredCache()).toContain(stand.address);
});

test('returns the newest copy of a stand that two queries fetched', async () => {
  const stand = buildStandDetail({ name: 'Old name' });
  cacheStandDetail(stand);
  await advanceClock(1);

  cacheArea('peacham', [buildStand({ id: stand.id, name: 'New name' })]);

  expect(getCachedNames()).toEqual(['New name']);
});

describe('the size limit', () => {
  test('keeps the stored cache under 1.5 MB', async () => {
    await exceedCacheLimit();

    expect(new TextEncoder().encode(await readStoredCache()).length).toBeLessThan(MAX_CACHE_BYTES);
  });

  test('evicts the oldest map area first', async () => {
    await exceedCacheLimit();

    expect(getCachedNames()).not.toContain('Érablière 0');
    expect(getCachedNames()).toContain('Érablière 79');
  });

  test('never evicts the details of a favorite', async () => {
    const stand = buildStandDetail();
    cacheFavorites([buildStand({ id: stand.id })]);
    cacheStandDetail(stand);

    await exceedCacheLimit();

    expect(await readStoredCache()).toContain(stand.address);
  });
});

describe('a stand that the server no longer lists', () => {
  const stand = buildStandDetail();
  const photo = buildPhoto({ standId: stand.id });

  beforeEach(async () => {
    app.adapters.connectivity.setOnline(false);
    cacheArea('peacham', [stand]);
    cacheFavorites([stand]);
    cacheStandDetail({ ...stand, photos: [photo] });
    app.api.setResponse('POST /stands/availability', { unlistedStandIds: [stand.id] });

    app.adapters.connectivity.setOnline(true);
    await advanceClock();
  });

  test('leaves the stored cache at the next sync', async () => {
    expect(await readStoredCache()).not.toMatch(new RegExp(`${stand.name}|${stand.address}`));
  });

  test('has its photos evicted at the next sync', () => {
    expect(app.adapters.photoCache.evictPhotos).toHaveBeenCalledWith(
      expect.arrayContaining([app.adapters.apiBaseUrl + photo.url]),
    );
  });
});

describe('sign-out', () => {
  beforeEach(async () => {
    cacheArea('peacham', [buildStand({ name: 'Public stand' })]);
    cacheFavorites([buildStand({ name: 'Favorite stand' })]);
    await flushQueryCache();
    await app.sessionStore.getState().endSession();
  });

  test('removes the user’s data from the stored cache', async () => {
    expect(await readStoredCache()).not.toContain('Favorite stand');
  });

  test('keeps the map areas', async () => {
    expect(await readStoredCache()).toContain('Public stand');
  });
});

test('keeps a sent write in the cache when no refetch follows', async () => {
  const stand = buildStand();

  await app.enqueueWrites({ type: 'set_membership', listName: 'favorites', stand, isMember: true });

  expect(app.queryClient.getQueryData(getViewerKey(app.viewerId, 'favorites'))).toEqual([stand]);
});

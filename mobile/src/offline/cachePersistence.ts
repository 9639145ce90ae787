import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { matchQuery, type Query } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../adapters';
import { enforceCacheBudget } from './cacheBudget';
import { AREA_KEY, VIEWER_KEY } from './queryKeys';
import { QUERY_CACHE_KEY } from './storageKeys';
import type { ViewerCache } from './viewerCache';

/** Increment when the type of a persisted query changes; a cache of another version is discarded. */
const CACHE_FORMAT_VERSION = '1';

// A query whose refetch failed keeps its data, which is what the app shows offline.
export function isPersistable(query: Query): boolean {
  const hasPersistedKey = [AREA_KEY, VIEWER_KEY].some((queryKey) =>
    matchQuery({ queryKey }, query),
  );
  return hasPersistedKey && query.state.data !== undefined;
}

/** Restores the cache, then saves it after each change until the returned function is called. */
export async function startCachePersistence(
  storage: KeyValueStorage,
  getViewerCache: () => ViewerCache,
): Promise<() => void> {
  const { queryClient } = getViewerCache();
  const options = {
    queryClient,
    persister: createAsyncStoragePersister({ storage, key: QUERY_CACHE_KEY }),
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: { shouldDehydrateQuery: isPersistable },
  };
  // The library removes a corrupt cache and then rethrows, and the app starts with an empty one.
  await persistQueryClientRestore(options).catch(() => {});

  return queryClient.getQueryCache().subscribe((event) => {
    if (!isPersistable(event.query as Query)) {
      return;
    }
    const hasNewData = event.type === 'updated' && event.action.type === 'success';
    if (hasNewData) {
      enforceCacheBudget(getViewerCache());
    }
    if (hasNewData || event.type === 'removed') {
      void persistQueryClientSave(options);
    }
  });
}

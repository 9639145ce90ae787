import { notifyManager, type Query } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { type CachedStand, getCachedStands } from '../offline/cachedStands';
import { isPersistable } from '../offline/cachePersistence';

/** Every cached stand, kept current as queries succeed and stands are evicted. */
export function useCachedStands(): CachedStand[] {
  const { queryClient, getViewerCache } = useServices();
  const [cache, setCache] = useState(getViewerCache);

  useEffect(() => {
    // getViewerCache returns a new object, which invalidates the memo. The update is batched with
    // the queries' own notifications, so that a response causes one render.
    const renewCache = notifyManager.batchCalls(() => setCache(getViewerCache()));
    return queryClient.getQueryCache().subscribe((event) => {
      if (
        event.type === 'updated' &&
        event.action.type === 'success' &&
        isPersistable(event.query as Query)
      ) {
        renewCache();
      }
    });
  }, [queryClient, getViewerCache]);

  return useMemo(() => getCachedStands(cache), [cache]);
}

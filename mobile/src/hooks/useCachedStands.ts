import { notifyManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { type CachedStand, getCachedStands } from '../offline/cachedStands';

/** Every cached stand, kept current as queries succeed and stands are evicted. */
export function useCachedStands(): CachedStand[] {
  const { queryClient, getViewerCache } = useServices();
  const [stands, setStands] = useState(() => getCachedStands(getViewerCache()));

  useEffect(() => {
    // Batched with the queries' own notifications, so that a response causes one render.
    const updateStands = notifyManager.batchCalls(() =>
      setStands(getCachedStands(getViewerCache())),
    );
    return queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success') {
        updateStands();
      }
    });
  }, [queryClient, getViewerCache]);

  return stands;
}

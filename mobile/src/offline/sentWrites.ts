import { getAffectedQueries, OVERLAYS } from './overlays';
import { AREA_KEY, getViewerKey, type ViewerQueryName } from './queryKeys';
import { transformViewerData, type ViewerCache } from './viewerCache';
import type { QueueEntry } from './writes';

function storeOverlay<Name extends ViewerQueryName>(
  cache: ViewerCache,
  name: Name,
  entry: QueueEntry,
): void {
  transformViewerData(cache, name, (data) => OVERLAYS[name](data, entry));
}

/**
 * Copies an acknowledged write into the cache and starts a refetch. The change then stays visible
 * after its entry leaves the queue, even if the signal is lost before the refetch completes.
 */
export async function storeSentWrite(cache: ViewerCache, entry: QueueEntry): Promise<void> {
  const { queryClient, viewerId } = cache;
  for (const name of getAffectedQueries(entry.write)) {
    const queryKey = name === 'area' ? AREA_KEY : getViewerKey(viewerId, name);
    // A response in flight may predate the write.
    await queryClient.cancelQueries({ queryKey, type: 'active' });
    if (name !== 'area') {
      storeOverlay(cache, name, entry);
    }
    const refetch = queryClient.invalidateQueries({ queryKey });
    // No overlay can supply a photo's URLs, so its entry and local file stay until they arrive.
    if (name === 'stand' && entry.write.type === 'upload_photo') {
      await refetch;
    }
  }
}

import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AppServices } from '../../context/appServices';
import { useServices } from '../../context/ServicesContext';
import { deleteAccount } from '../../lib/auth';
import { getUnreadableQueueKey } from '../../offline/storageKeys';
import { readViewerData } from '../../offline/viewerCache';
import { useViewerId } from '../useSession';

async function deleteQueue({ adapters, writeQueues }: AppServices, userId: string): Promise<void> {
  const queueStore = writeQueues.getQueueStore(userId);
  await queueStore.getState().loadEntries();
  const { entries, removeEntry } = queueStore.getState();
  await Promise.all(entries.map(removeEntry));
  await adapters.keyValueStorage.removeItem(getUnreadableQueueKey(userId));
}

function evictOwnPhotos({ adapters, queryClient }: AppServices, userId: string): Promise<void> {
  const urls = readViewerData({ queryClient, viewerId: userId }, 'submissions')
    .flat()
    .filter(({ submissionType }) => submissionType === 'photo')
    .flatMap(({ id }) => [`/photos/${id}/image`, `/photos/${id}/thumbnail`])
    .map((path) => adapters.apiBaseUrl + path);
  return adapters.photoCache.evictPhotos(urls);
}

// The account no longer exists, so the failure of one step must not prevent the others.
async function deleteLocalData(services: AppServices, userId: string): Promise<void> {
  services.preferencesStore.setState({ lastSearchedBounds: null, lastViewedBounds: null });
  await Promise.allSettled([
    evictOwnPhotos(services, userId),
    deleteQueue(services, userId),
    // Ending the session removes the user's cached queries, which evictOwnPhotos reads.
    services.sessionStore.getState().endSession(),
  ]);
}

/** Deletes the account on the server, and then everything that the device stores for it. */
export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const userId = useViewerId();
  return useMutation({
    async mutationFn() {
      await deleteAccount(services.apiClient);
      await deleteLocalData(services, userId);
    },
  });
}

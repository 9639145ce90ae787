import { focusManager, matchQuery, onlineManager } from '@tanstack/react-query';
import type { User } from '@wayside/core';
import type { AppServices } from '../context/appServices';
import { fetchUnlistedStandIds } from '../lib/stands';
import { type DeviceState, subscribeToResume } from '../stores/deviceStore';
import { INITIAL_USER_PREFERENCES } from '../stores/preferencesStore';
import { getViewerId } from '../stores/sessionStore';
import { getCachedStands } from './cachedStands';
import { MODERATION_KEY, VIEWER_KEY } from './queryKeys';
import { evictStands } from './standEviction';
import type { ViewerCache } from './viewerCache';
import { COLLECTION_NAMES, getCollectionQuery } from './viewerQueries';

function removeOtherViewersData({ queryClient, viewerId }: ViewerCache): void {
  queryClient.removeQueries({ queryKey: MODERATION_KEY });
  queryClient.removeQueries({
    queryKey: VIEWER_KEY,
    predicate: (query) => !matchQuery({ queryKey: [...VIEWER_KEY, viewerId] }, query),
  });
}

async function evictUnlistedStands(services: AppServices): Promise<void> {
  const cache = services.getViewerCache();
  const cachedIds = getCachedStands(cache).map((stand) => stand.id);
  const unlistedIds = await fetchUnlistedStandIds(services.apiClient, cachedIds);
  await evictStands(cache, services.adapters, unlistedIds);
}

export async function refreshUser({ apiClient, sessionStore }: AppServices): Promise<void> {
  const { user, token, updateUser } = sessionStore.getState();
  if (token === null) {
    return;
  }
  const fetchedUser = await apiClient.sendRequest<User>({ path: '/me' });
  // A profile change that was acknowledged during the request is newer than its response.
  if (sessionStore.getState().user === user) {
    await updateUser(fetchedUser);
  }
}

// A write is shown over its collection, so each collection must be cached before the signal is lost.
async function prefetchMissingCollections(services: AppServices): Promise<void> {
  const { user, token } = services.sessionStore.getState();
  if (user && token !== null) {
    const queries = COLLECTION_NAMES.map((name) => getCollectionQuery(services, user.id, name));
    await Promise.all(
      queries.map((query) => services.queryClient.prefetchQuery({ ...query, staleTime: Infinity })),
    );
  }
}

/** Refreshes what no visible screen does. A failure is harmless, because the next call repeats the work. */
export async function reconcileCache(services: AppServices): Promise<void> {
  await Promise.allSettled([
    evictUnlistedStands(services),
    refreshUser(services),
    prefetchMissingCollections(services),
  ]);
}

function updateQueryManagers({ isOnline, isForeground }: DeviceState): void {
  onlineManager.setOnline(isOnline);
  focusManager.setFocused(isForeground);
}

/** Keeps the cache consistent with the session and the server until the result is called. */
export function startCacheSync(services: AppServices): () => void {
  const { deviceStore, preferencesStore, queryClient, sessionStore, getViewerCache } = services;
  removeOtherViewersData(getViewerCache());
  updateQueryManagers(deviceStore.getState());
  void reconcileCache(services);

  const unsubscribeFunctions = [
    deviceStore.subscribe(updateQueryManagers),
    subscribeToResume(deviceStore, () => {
      void reconcileCache(services);
    }),
    sessionStore.subscribe((session, previousSession) => {
      if (getViewerId(session) !== getViewerId(previousSession)) {
        removeOtherViewersData(getViewerCache());
        preferencesStore.setState(INITIAL_USER_PREFERENCES);
        // An Undo action must not run as the next user.
        services.interfaceStore.setState({ toast: null });
        void prefetchMissingCollections(services);
      } else if (session.token !== null && session.token !== previousSession.token) {
        // Stand details that were fetched while the session was expired are a guest's view.
        void queryClient.invalidateQueries({ queryKey: VIEWER_KEY });
      }
    }),
  ];
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}

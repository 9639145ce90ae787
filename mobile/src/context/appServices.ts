import type { QueryClient } from '@tanstack/react-query';
import type { Adapters } from '../adapters';
import { type ApiClient, createApiClient } from '../lib/apiClient';
import { startCachePersistence } from '../offline/cachePersistence';
import { startCacheSync } from '../offline/cacheSync';
import { createQueryClient } from '../offline/queryClient';
import type { ViewerCache } from '../offline/viewerCache';
import { createWriteQueues, type WriteQueues } from '../offline/writeQueues';
import { startDeviceMonitor } from '../stores/deviceMonitor';
import { createDeviceStore, type DeviceStore } from '../stores/deviceStore';
import { createInterfaceStore, type InterfaceStore } from '../stores/interfaceStore';
import { loadPreferencesStore, type PreferencesStore } from '../stores/preferencesStore';
import { getViewerId, loadSessionStore, type SessionStore } from '../stores/sessionStore';
import { startToastMonitor } from '../stores/toastMonitor';

/** The app's long-lived objects. None is a module-level singleton, so a test can restart the app. */
export interface AppServices {
  adapters: Adapters;
  apiClient: ApiClient;
  queryClient: QueryClient;
  writeQueues: WriteQueues;
  deviceStore: DeviceStore;
  interfaceStore: InterfaceStore;
  preferencesStore: PreferencesStore;
  sessionStore: SessionStore;
  /** Returns the cache of whoever is signed in at the time of the call. */
  getViewerCache: () => ViewerCache;
}

export interface RunningServices extends AppServices {
  stopServices: () => void;
}

/** Reads the stored state and starts the background work. It never waits for the network. */
export async function startAppServices(adapters: Adapters): Promise<RunningServices> {
  const [sessionStore, preferencesStore] = await Promise.all([
    loadSessionStore(adapters.secureStorage),
    loadPreferencesStore(adapters.keyValueStorage),
  ]);
  const queryClient = createQueryClient();
  const stores = {
    deviceStore: createDeviceStore(),
    interfaceStore: createInterfaceStore(),
    preferencesStore,
    sessionStore,
  };
  const services: AppServices = {
    ...stores,
    adapters,
    apiClient: createApiClient(adapters.apiBaseUrl, sessionStore),
    queryClient,
    writeQueues: createWriteQueues({ ...stores, adapters, queryClient }),
    getViewerCache: () => ({ queryClient, viewerId: getViewerId(sessionStore.getState()) }),
  };

  const stopFunctions = [
    await startCachePersistence(adapters.keyValueStorage, services.getViewerCache),
    startDeviceMonitor(stores.deviceStore, adapters.connectivity),
    startToastMonitor(stores.interfaceStore),
    startCacheSync(services),
    services.writeQueues.stopSending,
    () => queryClient.clear(),
  ];
  return { ...services, stopServices: () => stopFunctions.forEach((stopService) => stopService()) };
}

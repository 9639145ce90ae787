import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import type { Connectivity } from '../device';

/** Monitors the API's `/health` route. Call it once: NetInfo's configuration is global. */
export function createConnectivity(apiBaseUrl: string): Connectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline: boolean | undefined;

  function setOnline(nextIsOnline: boolean): void {
    if (nextIsOnline !== isOnline) {
      isOnline = nextIsOnline;
      listeners.forEach((listener) => listener(nextIsOnline));
    }
  }

  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiBaseUrl}/health`,
    reachabilityTest: (response) => {
      // On Android, NetInfo forwards the system's own verdict despite useNativeReachability, and
      // does not correct it while the health check's result stays the same.
      const isHealthy = response.status === 200;
      setOnline(isHealthy);
      return Promise.resolve(isHealthy);
    },
  });

  NetInfo.addEventListener(({ isInternetReachable }) => {
    // The value is null or undefined until a health check has finished.
    if (typeof isInternetReachable === 'boolean') {
      setOnline(isInternetReachable);
    }
  });

  // iOS delivers no network changes to an app in the background.
  AppState.addEventListener('change', (appState) => {
    if (appState === 'active') {
      void NetInfo.refresh();
    }
  });

  return {
    addListener(listener) {
      listeners.add(listener);
      if (isOnline !== undefined) {
        listener(isOnline);
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}

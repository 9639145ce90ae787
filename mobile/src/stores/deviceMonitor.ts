import { AppState } from 'react-native';
import type { Connectivity } from '../adapters';
import type { DeviceStore } from './deviceStore';

const MINUTE_MS = 60_000;

/** Keeps `deviceStore` current until the returned function is called. */
export function startDeviceMonitor(
  deviceStore: DeviceStore,
  connectivity: Connectivity,
): () => void {
  let clockTimer: ReturnType<typeof setTimeout> | undefined;

  function advanceClock(): void {
    clearTimeout(clockTimer);
    clockTimer = setTimeout(advanceClock, MINUTE_MS - (Date.now() % MINUTE_MS));
    deviceStore.setState({ now: new Date() });
  }

  advanceClock();
  const removeConnectivityListener = connectivity.addListener((isOnline) =>
    deviceStore.setState({ isOnline }),
  );
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    advanceClock();
    deviceStore.setState({ isForeground: status !== 'background' });
  });

  return () => {
    clearTimeout(clockTimer);
    removeConnectivityListener();
    appStateSubscription.remove();
  };
}

import { useEffect } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useRequestPosition } from '../useDevice';

/** Reads the position again when the app returns to the foreground, as after a drive. */
export function usePositionRefresh(): void {
  const { deviceStore } = useServices();
  const requestPosition = useRequestPosition();
  useEffect(
    () =>
      deviceStore.subscribe(({ isForeground, position }, previousState) => {
        // After a denial, a request could show the permission dialog again.
        const hasPermission = position !== null && position.status !== 'denied';
        if (hasPermission && isForeground && !previousState.isForeground) {
          void requestPosition();
        }
      }),
    [deviceStore, requestPosition],
  );
}

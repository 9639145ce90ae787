import type { Coordinates } from '@wayside/core';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { PositionResult } from '../adapters';
import { useServices } from '../context/ServicesContext';

export function useIsOnline(): boolean {
  return useStore(useServices().deviceStore, (device) => device.isOnline);
}

/** The current time, which changes once a minute. */
export function useNow(): Date {
  return useStore(useServices().deviceStore, (device) => device.now);
}

/** The last position that was read, or null without one. */
export function useUserCoordinates(): Coordinates | null {
  return useStore(useServices().deviceStore, ({ position }) =>
    position?.status === 'granted' ? position.coordinates : null,
  );
}

/** Returns the function that reads the position once and shares it with every screen. */
export function useRequestPosition(): () => Promise<PositionResult> {
  const { adapters, deviceStore } = useServices();
  return useCallback(async () => {
    const position = await adapters.location.requestPosition();
    // A fix often times out without signal, and the last one still gives useful distances.
    if (
      position.status !== 'unavailable' ||
      deviceStore.getState().position?.status !== 'granted'
    ) {
      deviceStore.setState({ position });
    }
    return position;
  }, [adapters, deviceStore]);
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PositionResult } from '../adapters';

export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
  /** Advances each minute, and when the app returns to the foreground. */
  now: Date;
  /** Null until the first position request settles. */
  position: PositionResult | null;
}

export type DeviceStore = StoreApi<DeviceState>;

export function createDeviceStore(): DeviceStore {
  return createStore<DeviceState>(() => ({
    isOnline: true,
    isForeground: true,
    now: new Date(),
    position: null,
  }));
}

/** Calls `listener` when the app reconnects, or returns to the foreground while online. */
export function subscribeToResume(deviceStore: DeviceStore, listener: () => void): () => void {
  return deviceStore.subscribe((state, previousState) => {
    const hasReturned = state.isForeground && !previousState.isForeground;
    if (state.isOnline && (!previousState.isOnline || hasReturned)) {
      listener();
    }
  });
}

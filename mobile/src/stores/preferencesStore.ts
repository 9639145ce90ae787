import type { Bounds } from '@wayside/core';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../adapters';
import type { ColorScheme } from '../styles/theme';
import type { DistanceUnit } from '../utils/distanceText';

export interface Preferences {
  theme: ColorScheme | 'system';
  distanceUnit: DistanceUnit;
  /** Where Explore opens when location is denied. */
  lastSearchedBounds: Bounds | null;
  /** Where Explore opens until the position is known. */
  lastViewedBounds: Bounds | null;
  hasOfferedNotifications: boolean;
  /** `publishedAt` of the newest feed item that the user has seen. */
  feedReadAt: string | null;
}

export type PreferencesStore = StoreApi<Preferences>;

/** The preferences that belong to the signed-in user, at their initial values. */
export const INITIAL_USER_PREFERENCES = { hasOfferedNotifications: false, feedReadAt: null };

function createDefaultPreferences(): Preferences {
  const { locale } = Intl.DateTimeFormat().resolvedOptions();
  return {
    theme: 'system',
    distanceUnit: locale.includes('-US') ? 'miles' : 'kilometers',
    lastSearchedBounds: null,
    lastViewedBounds: null,
    ...INITIAL_USER_PREFERENCES,
  };
}

export async function loadPreferencesStore(storage: KeyValueStorage): Promise<PreferencesStore> {
  const store = createStore(
    persist(createDefaultPreferences, {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
}

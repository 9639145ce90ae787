import type { BrowserContextOptions } from '@playwright/test';
import type { Coordinates, Session } from '@wayside/core';
import { SECURE_STORAGE_PREFIX } from '../../dev/preview/adapters/keyValueStorage';
import type { TestUser } from './apiClient';
import { SEEDED_POSITION } from './positions';

export interface AppOptions {
  /** The device's position, or `denied` to refuse the permission. Defaults to `SEEDED_POSITION`. */
  position?: Coordinates | 'denied';
  /** Starts signed in. */
  user?: TestUser;
}

function buildStorageState(origin: string, { token, ...user }: TestUser) {
  const session: Session = { token, user };
  const sessionItem = { name: `${SECURE_STORAGE_PREFIX}session`, value: JSON.stringify(session) };
  return { cookies: [], origins: [{ origin, localStorage: [sessionItem] }] };
}

function buildLocationOptions(position: Coordinates | 'denied') {
  if (position === 'denied') {
    return { permissions: [] };
  }
  return {
    permissions: ['geolocation'],
    geolocation: { latitude: position.lat, longitude: position.lng },
  };
}

export function buildContextOptions(
  previewUrl: string,
  { position = SEEDED_POSITION, user }: AppOptions,
): BrowserContextOptions {
  return {
    ...buildLocationOptions(position),
    storageState: user && buildStorageState(previewUrl, user),
  };
}

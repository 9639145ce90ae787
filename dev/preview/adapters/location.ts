import type { LocationProvider } from '../../../mobile/src/adapters';

const POSITION_TIMEOUT_MS = 10_000;

export const locationProvider: LocationProvider = {
  requestPosition: () =>
    new Promise((resolve) => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) =>
          resolve({
            status: 'granted',
            coordinates: { lat: coords.latitude, lng: coords.longitude },
          }),
        (error) =>
          resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
        { timeout: POSITION_TIMEOUT_MS, maximumAge: Infinity },
      );
    }),
};

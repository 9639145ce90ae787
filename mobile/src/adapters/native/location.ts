import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, PERMISSIONS, request, requestMultiple, RESULTS } from 'react-native-permissions';
import type { LocationProvider, PositionResult } from '../device';

const POSITION_TIMEOUT_MS = 8_000;
const MAX_POSITION_AGE_MS = 30_000;

// The library's own request counts the time in the iOS dialog towards the timeout, and asks an
// Android user who chose approximate location again.
Geolocation.setRNConfiguration({
  skipPermissionRequests: true,
  authorizationLevel: 'whenInUse',
  enableBackgroundLocationUpdates: false,
  // The Play Services provider ignores the timeout.
  locationProvider: 'android',
});

async function requestPermission(): Promise<boolean> {
  if (Platform.OS === 'ios') {
    return (await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)) === RESULTS.GRANTED;
  }
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PERMISSIONS.ANDROID;
  if ((await check(ACCESS_COARSE_LOCATION)) === RESULTS.GRANTED) {
    return true;
  }
  const statuses = await requestMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
  return statuses[ACCESS_COARSE_LOCATION] === RESULTS.GRANTED;
}

function readPosition(options: { enableHighAccuracy: boolean }): Promise<PositionResult> {
  return new Promise((resolve) => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'granted',
          coordinates: { lat: coords.latitude, lng: coords.longitude },
        }),
      (error) =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { ...options, timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
    );
  });
}

export const location: LocationProvider = {
  async requestPosition() {
    if (!(await requestPermission())) {
      return { status: 'denied' };
    }
    // GPS works without a network connection. It fails indoors and with Android's approximate
    // permission, where the network provider works.
    const result = await readPosition({ enableHighAccuracy: true });
    return result.status === 'unavailable' ? readPosition({ enableHighAccuracy: false }) : result;
  },
};

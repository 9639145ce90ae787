import { calculateDistanceMeters, type Coordinates } from '@wayside/core';
import { formatDistance } from '../utils/distanceText';
import { useUserCoordinates } from './useDevice';
import { usePreference } from './usePreference';

/** The distance from the user in their unit, or null when their position is unknown. */
export function useDistanceText(destination: Coordinates): string | null {
  const origin = useUserCoordinates();
  const [distanceUnit] = usePreference('distanceUnit');
  return origin && formatDistance(calculateDistanceMeters(origin, destination), distanceUnit);
}

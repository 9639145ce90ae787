import {
  type Bounds,
  type Coordinates,
  getBoundsCenter,
  getBoundsSpan,
  wrapLongitude,
} from '@wayside/core';
import type { BoundingBox, LatLng, Region } from 'react-native-maps';

export function convertToLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Apple Maps can report a longitude beyond 180 degrees next to the antimeridian. */
export function convertToCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: wrapLongitude(longitude) };
}

export function convertToRegion(bounds: Bounds): Region {
  const { latSpan, lngSpan } = getBoundsSpan(bounds);
  return {
    ...convertToLatLng(getBoundsCenter(bounds)),
    latitudeDelta: latSpan,
    longitudeDelta: lngSpan,
  };
}

export function convertToBounds({ southWest, northEast }: BoundingBox): Bounds {
  const { lat: south, lng: west } = convertToCoordinates(southWest);
  const { lat: north, lng: east } = convertToCoordinates(northEast);
  return [west, south, east, north];
}

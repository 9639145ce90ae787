import { type Coordinates, EARTH_RADIUS_METERS, RADIANS_PER_DEGREE } from './distance';

/** Degrees. `west > east` means that the area crosses the antimeridian. */
export type Bounds = [west: number, south: number, east: number, north: number];

export const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

/** The height and width of an area, in degrees. */
export interface BoundsSpan {
  latSpan: number;
  lngSpan: number;
}

export function wrapLongitude(lng: number): number {
  return Math.abs(lng) <= 180 ? lng : lng - 360 * Math.round(lng / 360);
}

export function getBoundsSpan([west, south, east, north]: Bounds): BoundsSpan {
  return { latSpan: north - south, lngSpan: west <= east ? east - west : east - west + 360 };
}

export function getBoundsCenter(bounds: Bounds): Coordinates {
  const [west, south] = bounds;
  const { latSpan, lngSpan } = getBoundsSpan(bounds);
  return { lat: south + latSpan / 2, lng: wrapLongitude(west + lngSpan / 2) };
}

/** Latitudes are clamped at the poles and longitudes wrap at the antimeridian. */
export function createBounds(center: Coordinates, { latSpan, lngSpan }: BoundsSpan): Bounds {
  const south = Math.max(-90, center.lat - latSpan / 2);
  const north = Math.min(90, center.lat + latSpan / 2);
  if (lngSpan >= 360) {
    return [-180, south, 180, north];
  }
  const west = wrapLongitude(center.lng - lngSpan / 2);
  const east = wrapLongitude(center.lng + lngSpan / 2);
  return [west, south, east, north];
}

export function createBoundsAround(center: Coordinates, radiusMeters: number): Bounds {
  const latSpan = (2 * radiusMeters) / EARTH_RADIUS_METERS / RADIANS_PER_DEGREE;
  const lngSpan = latSpan / Math.cos(center.lat * RADIANS_PER_DEGREE);
  return createBounds(center, { latSpan, lngSpan });
}

/** Returns one area, or two when `bounds` crosses the antimeridian. Each has `west <= east`. */
export function splitAtAntimeridian(bounds: Bounds): Bounds[] {
  const [west, south, east, north] = bounds;
  if (west <= east) {
    return [bounds];
  }
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}

export function isInBounds({ lat, lng }: Coordinates, bounds: Bounds): boolean {
  return splitAtAntimeridian(bounds).some(
    ([west, south, east, north]) => west <= lng && lng <= east && south <= lat && lat <= north,
  );
}

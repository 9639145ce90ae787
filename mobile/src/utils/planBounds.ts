import { type Bounds, type Coordinates, createBounds, wrapLongitude } from '@wayside/core';

/** Leaves room for the markers at the edges. The map is wider than tall, so `lat` needs more. */
const SPAN_FACTORS = { lat: 1.5, lng: 1.3 };
const MIN_SPAN_DEGREES = 0.02;

/** Returns the area that shows all of `points`, which must not be empty. */
export function calculatePlanBounds(points: Coordinates[]): Bounds {
  // Offsets from one point stay contiguous across the antimeridian.
  const originLng = points[0]?.lng ?? 0;
  const lngOffsets = points.map(({ lng }) => wrapLongitude(lng - originLng));
  const latitudes = points.map(({ lat }) => lat);
  const [west, east] = [Math.min(...lngOffsets), Math.max(...lngOffsets)];
  const [south, north] = [Math.min(...latitudes), Math.max(...latitudes)];
  return createBounds(
    { lat: (south + north) / 2, lng: originLng + (west + east) / 2 },
    {
      latSpan: Math.max(MIN_SPAN_DEGREES, (north - south) * SPAN_FACTORS.lat),
      lngSpan: Math.max(MIN_SPAN_DEGREES, (east - west) * SPAN_FACTORS.lng),
    },
  );
}

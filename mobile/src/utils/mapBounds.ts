import {
  type Bounds,
  type Coordinates,
  createBounds,
  getBoundsCenter,
  getBoundsSpan,
  wrapLongitude,
} from '@wayside/core';

/** The contiguous United States and southern Canada. */
export const COUNTRY_BOUNDS: Bounds = [-128, 24, -62, 54];

/** Keeps the enclosed points clear of the controls that float over the map. */
const ENCLOSING_SCALES = { lat: 2, lng: 1.4 };
/** About 170 m, which every map provider can zoom to. */
const MIN_SPAN_DEGREES = 0.0015;
// Fractions of the map's height, from its bottom edge.
const SHEET_TOP_FRACTION = 0.48;
const HEADER_BOTTOM_FRACTION = 0.78;

/** Rounds to about 1 m, so that repeated reports of one camera position share a query key. */
export function roundBounds(bounds: Bounds): Bounds {
  return bounds.map((degrees) => Number(degrees.toFixed(5))) as Bounds;
}

export function getBoundsCorners([west, south, east, north]: Bounds): Coordinates[] {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** Longitudes are measured from `anchor`, so the result may cross the antimeridian. */
export function createEnclosingBounds(
  anchor: Coordinates,
  points: Coordinates[],
  {
    latScale = ENCLOSING_SCALES.lat,
    lngScale = ENCLOSING_SCALES.lng,
    minSpanDegrees = MIN_SPAN_DEGREES,
  } = {},
): Bounds {
  const latitudes = points.map(({ lat }) => lat);
  const lngOffsets = points.map(({ lng }) => wrapLongitude(lng - anchor.lng));
  const south = Math.min(...latitudes);
  const north = Math.max(...latitudes);
  const westOffset = Math.min(...lngOffsets);
  const eastOffset = Math.max(...lngOffsets);
  return createBounds(
    { lat: (south + north) / 2, lng: anchor.lng + (westOffset + eastOffset) / 2 },
    {
      latSpan: Math.max((north - south) * latScale, minSpanDegrees),
      lngSpan: Math.max((eastOffset - westOffset) * lngScale, minSpanDegrees),
    },
  );
}

export function isAtClosestZoom(bounds: Bounds): boolean {
  return getBoundsSpan(bounds).lngSpan < 2 * MIN_SPAN_DEGREES;
}

function getHeightFraction([, south, , north]: Bounds, { lat }: Coordinates): number {
  return (lat - south) / (north - south);
}

export function isUnderHeader(bounds: Bounds, point: Coordinates): boolean {
  return getHeightFraction(bounds, point) > HEADER_BOTTOM_FRACTION;
}

export function isUnderSheet(bounds: Bounds, point: Coordinates): boolean {
  return getHeightFraction(bounds, point) < SHEET_TOP_FRACTION;
}

/** Shifts `bounds` north or south to put `point` midway between the header and the sheet. */
export function shiftIntoView(bounds: Bounds, point: Coordinates): Bounds {
  const { lat, lng } = getBoundsCenter(bounds);
  const span = getBoundsSpan(bounds);
  const targetFraction = (SHEET_TOP_FRACTION + HEADER_BOTTOM_FRACTION) / 2;
  const latOffset = (getHeightFraction(bounds, point) - targetFraction) * span.latSpan;
  return createBounds({ lat: lat + latOffset, lng }, span);
}

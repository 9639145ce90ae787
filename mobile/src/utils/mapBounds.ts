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
const ENCLOSING_SCALE = 1.6;
/** About 170 m, which every map provider can zoom to. */
const MIN_SPAN_DEGREES = 0.0015;
const MOVE_TOLERANCE_FRACTION = 0.05;
/** The share of the map's height, from the bottom, that the summary sheet and buttons can cover. */
const COVERED_FRACTION = 0.45;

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
  { scale = ENCLOSING_SCALE } = {},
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
      latSpan: Math.max((north - south) * scale, MIN_SPAN_DEGREES),
      lngSpan: Math.max((eastOffset - westOffset) * scale, MIN_SPAN_DEGREES),
    },
  );
}

export function isAtClosestZoom(bounds: Bounds): boolean {
  return getBoundsSpan(bounds).lngSpan < 2 * MIN_SPAN_DEGREES;
}

/** True after a pan or zoom, and false after a change of the map's height, as by the banner. */
export function hasCameraMoved(from: Bounds, to: Bounds): boolean {
  const { latSpan, lngSpan } = getBoundsSpan(from);
  const fromCenter = getBoundsCenter(from);
  const toCenter = getBoundsCenter(to);
  const changeFractions = [
    (toCenter.lat - fromCenter.lat) / latSpan,
    wrapLongitude(toCenter.lng - fromCenter.lng) / lngSpan,
    getBoundsSpan(to).lngSpan / lngSpan - 1,
  ];
  return changeFractions.some((fraction) => Math.abs(fraction) > MOVE_TOLERANCE_FRACTION);
}

/** Returns `bounds` shifted to show `point` above the summary sheet, or null if it already is. */
export function shiftAboveSheet(bounds: Bounds, point: Coordinates): Bounds | null {
  const [, south] = bounds;
  const span = getBoundsSpan(bounds);
  return point.lat < south + span.latSpan * COVERED_FRACTION
    ? createBounds({ lat: point.lat, lng: getBoundsCenter(bounds).lng }, span)
    : null;
}

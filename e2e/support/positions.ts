import { type Coordinates, EARTH_RADIUS_METERS, RADIANS_PER_DEGREE } from '@wayside/core';
import { TOWNS } from '../../dev/seed/towns';

/** Surrounded by the seeded stands. */
export const SEEDED_POSITION = TOWNS.Peacham;

// A grid over the Great Plains, which have no large lakes and no seeded stands.
const GRID_ORIGIN = { lat: 35.2, lng: -103.2 };
const GRID_COLUMN_COUNT = 6;

let allocatedCount = 0;

/** Returns a position at least one degree from every position that was returned before. */
export function allocateEmptyPosition(): Coordinates {
  const index = allocatedCount++;
  return {
    lat: GRID_ORIGIN.lat + Math.floor(index / GRID_COLUMN_COUNT),
    lng: GRID_ORIGIN.lng + (index % GRID_COLUMN_COUNT),
  };
}

export function offsetPosition({ lat, lng }: Coordinates, { northMeters = 0, eastMeters = 0 }) {
  const metersPerDegree = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;
  return {
    lat: lat + northMeters / metersPerDegree,
    lng: lng + eastMeters / metersPerDegree / Math.cos(lat * RADIANS_PER_DEGREE),
  };
}

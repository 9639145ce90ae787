import { calculateDistanceMeters, type Coordinates } from './distance';

const ROAD_FACTOR = 1.3;
const DRIVING_METERS_PER_SECOND = 55_000 / 3600;

export interface RouteLeg {
  meters: number;
  seconds: number;
}

export interface RouteTotals {
  totalMeters: number;
  totalSeconds: number;
  /** `legs[index]` leads from stop `index` to stop `index + 1`. */
  legs: RouteLeg[];
}

export function estimateLeg(from: Coordinates, to: Coordinates): RouteLeg {
  const meters = calculateDistanceMeters(from, to) * ROAD_FACTOR;
  return { meters: Math.round(meters), seconds: Math.round(meters / DRIVING_METERS_PER_SECOND) };
}

/** Estimates the one-way drive through `stops` in the given order. */
export function calculateRouteTotals(stops: Coordinates[]): RouteTotals {
  const legs = stops.flatMap((stop, index) => {
    const nextStop = stops[index + 1];
    return nextStop ? [estimateLeg(stop, nextStop)] : [];
  });
  return {
    totalMeters: legs.reduce((sum, leg) => sum + leg.meters, 0),
    totalSeconds: legs.reduce((sum, leg) => sum + leg.seconds, 0),
    legs,
  };
}

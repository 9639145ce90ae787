import {
  type Bounds,
  calculateDistanceMeters,
  type Coordinates,
  createBoundsAround,
  DUPLICATE_RADIUS_METERS,
} from '@wayside/core';
import { areStandNamesSimilar } from '../checks/standName';
import type { NearbyStand } from '../db/nearbyStands';

export interface StandConflicts<Stand> {
  /** The nearest stand with a similar name, an approved one if possible. */
  duplicate: Stand | undefined;
  /** The nearest stand that is hidden as private. */
  privateStand: Stand | undefined;
}

/** Returns the area that contains every stand that can conflict with one at `coordinates`. */
export function getConflictArea(coordinates: Coordinates): Bounds {
  return createBoundsAround(coordinates, DUPLICATE_RADIUS_METERS);
}

/** Returns the `candidates` within `DUPLICATE_RADIUS_METERS` of `origin`, nearest first. */
export function selectNeighbors<Stand extends Coordinates>(
  origin: Coordinates,
  candidates: Stand[],
): Stand[] {
  return candidates
    .map((stand) => ({ stand, meters: calculateDistanceMeters(origin, stand) }))
    .filter(({ meters }) => meters <= DUPLICATE_RADIUS_METERS)
    .sort((a, b) => a.meters - b.meters)
    .map(({ stand }) => stand);
}

export function findConflicts<Stand extends NearbyStand>(
  name: string,
  neighbors: Stand[],
): StandConflicts<Stand> {
  const matches = neighbors.filter((neighbor) => areStandNamesSimilar(name, neighbor.name));
  return {
    duplicate: matches.find((match) => match.status === 'approved') ?? matches[0],
    privateStand: neighbors.find(
      (neighbor) => neighbor.status === 'hidden' && neighbor.isHiddenAsPrivate,
    ),
  };
}

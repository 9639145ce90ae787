import {
  type Bounds,
  type Coordinates,
  splitAtAntimeridian,
  type StandStatus,
} from '@wayside/core';
import { acquireAdvisoryLock } from './locks';
import type { Queryable } from './queryable';

const NEARBY_STAND_COLUMNS = `id, name, lat, lng, status,
  is_hidden_as_private AS "isHiddenAsPrivate", created_at AS "createdAt"`;

export interface NearbyStand extends Coordinates {
  id: string;
  name: string;
  status: StandStatus;
  isHiddenAsPrivate: boolean;
}

export interface StoredNearbyStand extends NearbyStand {
  createdAt: string;
}

/** Serializes duplicate checks, so that each one sees the stands that the previous one approved. */
export function lockDuplicateChecks(db: Queryable): Promise<void> {
  return acquireAdvisoryLock(db, 'duplicate_checks');
}

/** Returns each stand that lies in one of `areas`, whatever its status. */
export function findStandsInAreas(db: Queryable, areas: Bounds[]): Promise<StoredNearbyStand[]> {
  const boxes = areas.flatMap(splitAtAntimeridian).map((bounds) => bounds.join());
  // Approved stands and all others are in separate partial indexes, so each needs its own branch.
  return db.queryRows<StoredNearbyStand>(
    `SELECT DISTINCT stand.* FROM unnest($1::text[]::box[]) AS area, LATERAL (
       SELECT ${NEARBY_STAND_COLUMNS} FROM stands WHERE location <@ area AND status = 'approved'
       UNION ALL
       SELECT ${NEARBY_STAND_COLUMNS} FROM stands WHERE location <@ area AND status <> 'approved'
     ) stand`,
    [boxes],
  );
}

import { type Bounds, type Coordinates, splitAtAntimeridian } from '@wayside/core';
import ngeohash from 'ngeohash';

// A cell is at most 153 m wide and high.
const GEOHASH_LENGTH = 7;

/** An in-memory spatial index that, unlike a k-d tree, accepts new stands between queries. */
export interface StandGrid<Stand> {
  addStand(stand: Stand): void;
  /** Returns the stands of every cell that `area` touches, which include some outside `area`. */
  findCandidates(area: Bounds): Stand[];
}

export function createStandGrid<Stand extends Coordinates & { id: string }>(): StandGrid<Stand> {
  const standsByCell = new Map<string, Map<string, Stand>>();
  return {
    addStand(stand) {
      const cell = ngeohash.encode(stand.lat, stand.lng, GEOHASH_LENGTH);
      const standsById = standsByCell.get(cell) ?? new Map<string, Stand>();
      standsByCell.set(cell, standsById.set(stand.id, stand));
    },

    findCandidates: (area) =>
      splitAtAntimeridian(area)
        .flatMap(([west, south, east, north]) =>
          ngeohash.bboxes(south, west, north, east, GEOHASH_LENGTH),
        )
        .flatMap((cell) => [...(standsByCell.get(cell)?.values() ?? [])]),
  };
}

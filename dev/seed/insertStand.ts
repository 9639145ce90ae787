import type { StandDetail } from '@wayside/core';
import ngeohash from 'ngeohash';
import type { Queryable } from '../../server/src/db/queryable';
import { formatOpenMinutes, formatSeasonDays } from '../../server/src/db/ranges';
import { insertRow } from './insertRow';

type RequiredField = 'name' | 'lat' | 'lng' | 'categories';
type OptionalField =
  | 'address'
  | 'otherGoods'
  | 'hours'
  | 'seasonStart'
  | 'seasonEnd'
  | 'payment'
  | 'selfServe'
  | 'parkingNote'
  | 'accessNote'
  | 'status'
  | 'checkReason';

export interface StandFields
  extends Pick<StandDetail, RequiredField>, Partial<Pick<StandDetail, OptionalField>> {
  createdBy?: string;
  duplicateOfId?: string;
  heldAt?: Date;
  createdAt?: Date;
  updatedAt?: Date;
}

/** Inserts a stand with its derived columns, approved by default, and returns its id. */
export async function insertStand(db: Queryable, stand: StandFields): Promise<string> {
  const { seasonStart = null, seasonEnd = null } = stand;
  const { id } = await insertRow(db, 'stands', {
    name: stand.name,
    lat: stand.lat,
    lng: stand.lng,
    geohash: ngeohash.encode(stand.lat, stand.lng),
    address: stand.address,
    categories: stand.categories,
    other_goods: stand.otherGoods,
    hours: stand.hours,
    open_minutes: formatOpenMinutes(stand.hours),
    season_start: seasonStart,
    season_end: seasonEnd,
    season_days: formatSeasonDays({ seasonStart, seasonEnd }),
    payment: stand.payment,
    self_serve: stand.selfServe,
    parking_note: stand.parkingNote,
    access_note: stand.accessNote,
    status: stand.status ?? 'approved',
    held_at: stand.heldAt,
    check_reason: stand.checkReason,
    duplicate_of_id: stand.duplicateOfId,
    created_by: stand.createdBy,
    created_at: stand.createdAt,
    updated_at: stand.updatedAt,
  });
  return id;
}

import type { NewStand, StandDetail } from '@wayside/core';
import ngeohash from 'ngeohash';
import { insertSubmittedStand, type PreparedStand } from '../db/newStands';
import { findStandDetail } from '../db/standDetail';
import { findSubmittedStand, type SubmittedStand } from '../db/submissions';
import type { Dependencies } from '../dependencies';
import type { Gazetteer } from '../geo/gazetteer';
import { createResourceOnce, type CreationResult } from './creations';

export function prepareStand(gazetteer: Gazetteer, id: string, stand: NewStand): PreparedStand {
  return {
    ...stand,
    id,
    address: stand.address ?? gazetteer.reverseGeocode(stand) ?? '',
    geohash: ngeohash.encode(stand.lat, stand.lng),
  };
}

/** The replay of a stand that has been hidden since returns only its `id` and `status`. */
export function submitStand(
  { database, gazetteer }: Dependencies,
  userId: string,
  stand: NewStand,
): Promise<CreationResult<StandDetail | SubmittedStand>> {
  return database.runAsUser(userId, (db) =>
    createResourceOnce(db, {
      resourceType: 'stand',
      id: stand.id,
      userId,
      insertResource: (id) => insertSubmittedStand(db, prepareStand(gazetteer, id, stand)),
      findResource: async (id) => (await findStandDetail(db, id)) ?? findSubmittedStand(db, id),
    }),
  );
}

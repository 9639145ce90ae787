import type { NewCheckIn } from '@wayside/core';
import { findOwnCheckIn, insertCheckIn, type OwnCheckIn } from '../db/checkIns';
import type { Database } from '../db/database';
import { createResourceOnce, type CreationResult } from './creations';
import { lockApprovedStand } from './standAccess';
import type { WriteContext } from './writeContext';

/** Stores every check-in. The view `recent_check_ins` counts one per user, stand and day. */
export function createCheckIn(
  database: Database,
  { userId, effectiveAt }: WriteContext,
  standId: string,
  checkIn: NewCheckIn,
): Promise<CreationResult<OwnCheckIn>> {
  const { isOpen } = checkIn;
  const categories = isOpen ? checkIn.categories : [];
  return database.runAsUser(userId, (db) =>
    createResourceOnce(db, {
      resourceType: 'check_in',
      id: checkIn.id,
      userId,
      async insertResource(id) {
        const stand = await lockApprovedStand(db, standId);
        await insertCheckIn(db, { id, standId: stand.id, userId, isOpen, categories, effectiveAt });
      },
      findResource: (id) => findOwnCheckIn(db, id),
    }),
  );
}

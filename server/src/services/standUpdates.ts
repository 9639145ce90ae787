import type { NewStandUpdate, StandUpdate } from '@wayside/core';
import type { Database } from '../db/database';
import { lockSurvivingStand } from '../db/locks';
import { deleteStandUpdate, findStandUpdate, insertStandUpdate } from '../db/standUpdates';
import { ApiError, createNotFoundError } from '../errors';
import { createResourceOnce, type CreationResult } from './creations';
import { lockOwnedStand } from './standAccess';
import type { WriteContext } from './writeContext';

/** The update is pending. Its approval by the automatic check refreshes the stand. */
export function postStandUpdate(
  database: Database,
  { userId, effectiveAt }: WriteContext,
  standId: string,
  update: NewStandUpdate,
): Promise<CreationResult<StandUpdate>> {
  return database.runAsUser(userId, (db) =>
    createResourceOnce(db, {
      resourceType: 'update',
      id: update.id,
      userId,
      findResource: (id) => findStandUpdate(db, id),
      async insertResource(id) {
        const stand = await lockOwnedStand(db, standId);
        await insertStandUpdate(db, {
          id,
          standId: stand.id,
          authorId: userId,
          text: update.text,
          effectiveAt,
        });
      },
    }),
  );
}

/** Only the author may delete an update. Succeeds when it is already deleted. */
export function removeStandUpdate(
  database: Database,
  userId: string,
  { standId, updateId }: { standId: string; updateId: string },
): Promise<void> {
  return database.runAsUser(userId, async (db) => {
    const stand = await lockSurvivingStand(db, standId);
    const update = await findStandUpdate(db, updateId);
    if (update === null) {
      return;
    }
    if (update.standId !== stand?.id) {
      throw createNotFoundError('update', updateId);
    }
    if (!update.isAuthor) {
      throw new ApiError('forbidden', `the user is not the author of update ${updateId}`);
    }
    await deleteStandUpdate(db, updateId);
  });
}

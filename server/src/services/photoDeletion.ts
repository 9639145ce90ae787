import { hasCreation } from '../db/creations';
import type { Database } from '../db/database';
import { deleteOwnPhoto, findStoredPhoto } from '../db/photos';
import { ApiError, createNotFoundError } from '../errors';

/** Succeeds also when the user's photo is already deleted, so that a retry is not refused. */
export function deletePhoto(database: Database, userId: string, photoId: string): Promise<void> {
  return database.runAsUser(userId, async (db) => {
    if (await deleteOwnPhoto(db, photoId)) {
      return;
    }
    if (await findStoredPhoto(db, photoId)) {
      throw new ApiError('forbidden', `the user is not the uploader of photo ${photoId}`);
    }
    if (!(await hasCreation(db, { resourceType: 'photo', id: photoId, userId }))) {
      throw createNotFoundError('photo', photoId);
    }
  });
}

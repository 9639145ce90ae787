import type { NewPhoto, Photo, ReviewStatus } from '@wayside/core';
import { PHOTO_JSON } from './projections';
import type { Queryable } from './queryable';

export interface PhotoRow extends NewPhoto {
  id: string;
  storagePath: string;
  width: number;
  height: number;
}

export interface StoredPhoto {
  storagePath: string;
  isPublic: boolean;
}

/** The update or claim that a photo belongs to. */
export interface PhotoParent {
  standId: string;
  status: ReviewStatus;
  isAuthor: boolean;
}

/** Null when the update or claim does not exist or the user may not see it. */
export async function lockPhotoParent(
  db: Queryable,
  { updateId, claimId }: NewPhoto,
): Promise<PhotoParent | null> {
  await db.executeStatement('SELECT lock_photo_parent($1, $2)', [updateId, claimId]);
  return db.queryOptionalRow<PhotoParent>(
    `SELECT stand_id AS "standId", status, author_id = get_current_user_id() AS "isAuthor"
     FROM stand_updates WHERE id = $1
     UNION ALL
     SELECT stand_id, status, user_id = get_current_user_id() FROM claims WHERE id = $2`,
    [updateId, claimId],
  );
}

export async function deletePhotoOfParent(
  db: Queryable,
  { updateId, claimId }: NewPhoto,
): Promise<void> {
  await db.executeStatement('DELETE FROM photos WHERE update_id = $1 OR claim_id = $2', [
    updateId,
    claimId,
  ]);
}

export async function insertPhoto(db: Queryable, photo: PhotoRow): Promise<void> {
  await db.executeStatement(
    `INSERT INTO photos (id, stand_id, update_id, claim_id, storage_path, caption, width, height,
       uploader_id)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, get_current_user_id())`,
    [
      photo.id,
      photo.standId,
      photo.updateId,
      photo.claimId,
      photo.storagePath,
      photo.caption,
      photo.width,
      photo.height,
    ],
  );
}

/** Null when the viewer may not see the photo. */
export async function findPhoto(db: Queryable, photoId: string): Promise<Photo | null> {
  const row = await db.queryOptionalRow<{ photo: Photo }>(
    `SELECT ${PHOTO_JSON} AS photo FROM photos photo WHERE photo.id = $1`,
    [photoId],
  );
  return row?.photo ?? null;
}

/** Null when the viewer may not see the photo. */
export function findStoredPhoto(db: Queryable, photoId: string): Promise<StoredPhoto | null> {
  return db.queryOptionalRow<StoredPhoto>(
    `SELECT storage_path AS "storagePath",
       EXISTS (SELECT FROM public_photos WHERE id = $1) AS "isPublic"
     FROM photos WHERE id = $1`,
    [photoId],
  );
}

/** Returns false when the current user has no such photo. A trigger enqueues the files' deletion. */
export async function deleteOwnPhoto(db: Queryable, photoId: string): Promise<boolean> {
  return (await db.executeStatement('DELETE FROM photos WHERE id = $1', [photoId])) === 1;
}

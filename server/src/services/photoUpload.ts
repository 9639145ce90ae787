import type { NewPhoto, Photo } from '@wayside/core';
import {
  createStoragePath,
  getPhotoKey,
  type MediaStorage,
  PHOTO_VARIANTS,
} from '../adapters/mediaStorage';
import { lockSurvivingStand } from '../db/locks';
import {
  deletePhotoOfParent,
  findPhoto,
  insertPhoto,
  lockPhotoParent,
  type PhotoRow,
} from '../db/photos';
import type { Queryable } from '../db/queryable';
import { findSubmittedStand } from '../db/submissions';
import type { Dependencies } from '../dependencies';
import { ApiError, createNotFoundError } from '../errors';
import type { ConvertedPhoto } from '../images/photoConverter';
import { createResourceOnce, type CreationResult } from './creations';

interface PhotoUpload {
  userId: string;
  fields: NewPhoto;
  readFile: () => Promise<Buffer>;
}

/** Follows merges and returns the id of an approved stand, or of the user's own pending stand. */
async function lockTargetStand(db: Queryable, standId: string): Promise<string> {
  const stand = await lockSurvivingStand(db, standId);
  if (stand?.status === 'approved') {
    return stand.id;
  }
  if (stand?.status === 'pending' && (await findSubmittedStand(db, stand.id))) {
    return stand.id;
  }
  throw createNotFoundError('stand', standId);
}

async function assertParentAcceptsPhoto(
  db: Queryable,
  photo: NewPhoto,
  parentId: string,
): Promise<void> {
  const parentType = photo.claimId ? 'claim' : 'update';
  const parent = await lockPhotoParent(db, photo);
  if (parent === null) {
    throw createNotFoundError(parentType, parentId);
  }
  if (!parent.isAuthor) {
    throw new ApiError('forbidden', `the user is not the author of ${parentType} ${parentId}`);
  }
  if (parentType === 'claim' && parent.status !== 'pending') {
    throw new ApiError('already_decided', `claim ${parentId} is already ${parent.status}`);
  }
  if (parent.standId !== photo.standId) {
    throw new ApiError(
      'validation_failed',
      `standId must be the stand of ${parentType} ${parentId}; received ${photo.standId}`,
    );
  }
}

/** An update or claim has one photo, so a second upload replaces the first. */
async function attachPhoto(db: Queryable, requestedPhoto: PhotoRow): Promise<void> {
  const photo = { ...requestedPhoto, standId: await lockTargetStand(db, requestedPhoto.standId) };
  const parentId = photo.updateId ?? photo.claimId;
  if (parentId) {
    await assertParentAcceptsPhoto(db, photo, parentId);
    await deletePhotoOfParent(db, photo);
  }
  await insertPhoto(db, photo);
}

/** Writes every variant or none. */
async function writePhotoFiles(
  mediaStorage: MediaStorage,
  storagePath: string,
  photo: ConvertedPhoto,
): Promise<void> {
  try {
    for (const variant of PHOTO_VARIANTS) {
      await mediaStorage.writeFile(getPhotoKey(storagePath, variant), photo[variant]);
    }
  } catch (cause) {
    await Promise.allSettled(
      PHOTO_VARIANTS.map((variant) => mediaStorage.deleteFile(getPhotoKey(storagePath, variant))),
    );
    throw new ApiError('service_unavailable', 'the media storage is not writable', { cause });
  }
}

export async function uploadPhoto(
  { database, mediaStorage, photoProcessor }: Dependencies,
  { userId, fields, readFile }: PhotoUpload,
): Promise<CreationResult<Photo>> {
  const convertedPhoto = await photoProcessor.convertPhoto(readFile);
  const { width, height } = convertedPhoto;
  const storagePath = createStoragePath();

  return database.runAsUser(userId, async (db) => {
    const result = await createResourceOnce(db, {
      resourceType: 'photo',
      id: fields.id,
      userId,
      insertResource: (id) => attachPhoto(db, { ...fields, id, storagePath, width, height }),
      findResource: (id) => findPhoto(db, id),
    });
    // Only COMMIT can fail after this. Its outcome is then unknown, so the files stay, and the
    // delete_orphaned_files task removes them if no row refers to them.
    if (!result.isReplay) {
      await writePhotoFiles(mediaStorage, storagePath, convertedPhoto);
    }
    return result;
  });
}

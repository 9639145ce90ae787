import { subHours } from 'date-fns/subHours';
import { getPhotoKey, type MediaStorage, PHOTO_VARIANTS } from '../adapters/mediaStorage';
import { findPhotoStoragePaths } from '../db/cleanup';
import type { Dependencies } from '../dependencies';

// An upload writes its files before its row commits, so a recent file may not have a row yet.
const MIN_ORPHAN_AGE_HOURS = 24;
// Orphans come from interrupted uploads and are rare. A higher ratio indicates the wrong database.
const MAX_ORPHAN_RATIO = 0.5;
// Matches the result of createStoragePath in the key of a variant or of its temporary file.
const STORAGE_PATH_PATTERN = /^[\da-f]{2}\/[\da-f-]{36}(?=\.)/;

interface PhotoFile {
  key: string;
  storagePath: string;
}

export async function deletePhotoFiles(
  mediaStorage: MediaStorage,
  storagePath: string,
): Promise<void> {
  for (const variant of PHOTO_VARIANTS) {
    await mediaStorage.deleteFile(getPhotoKey(storagePath, variant));
  }
}

async function listPhotoFiles(
  mediaStorage: MediaStorage,
  modifiedBefore: Date,
): Promise<PhotoFile[]> {
  const files: PhotoFile[] = [];
  for await (const { key, modifiedAt } of mediaStorage.listFiles()) {
    const storagePath = STORAGE_PATH_PATTERN.exec(key)?.[0];
    if (storagePath !== undefined && modifiedAt < modifiedBefore) {
      files.push({ key, storagePath });
    }
  }
  return files;
}

/** Deletes the photo files that no row of `photos` refers to. */
export async function deleteOrphanedFiles({
  database,
  logger,
  mediaStorage,
}: Dependencies): Promise<void> {
  const files = await listPhotoFiles(mediaStorage, subHours(new Date(), MIN_ORPHAN_AGE_HOURS));
  const referencedPaths = await findPhotoStoragePaths(database.privileged);
  const orphans = files.filter((file) => !referencedPaths.has(file.storagePath));

  if (orphans.length > files.length * MAX_ORPHAN_RATIO) {
    logger.error(
      { orphanCount: orphans.length, fileCount: files.length },
      'no file was deleted, because most photo files in MEDIA_DIRECTORY have no row in DATABASE_URL',
    );
    return;
  }
  for (const { key } of orphans) {
    await mediaStorage.deleteFile(key);
  }
}

import type { Photo, StandDetail, StandUpdate } from '@wayside/core';
import { hasId, prependIfAbsent } from '../../offline/overlays/collections';
import type { PhotoUpload, QueueEntry } from '../../offline/writes';

/** The fields that a photo and an update share. */
export type StandContent = Pick<
  Photo,
  'id' | 'status' | 'heldAt' | 'checkReason' | 'authorName' | 'isAuthor' | 'createdAt'
>;

/** A queued or draft photo, whose file is in `FileStorage`. */
interface UnsentPhoto extends StandContent {
  caption: string | null;
  fileName: string;
}

export type StandPhoto = Photo | UnsentPhoto;

function getUnsentPhotos(
  entries: QueueEntry[],
  predicate: (upload: PhotoUpload) => boolean,
): UnsentPhoto[] {
  return entries.flatMap(({ write, queuedAt }) => {
    if (write.type !== 'upload_photo' || !predicate(write)) {
      return [];
    }
    return {
      id: write.photo.id,
      caption: write.photo.caption ?? null,
      fileName: write.fileName,
      status: 'pending',
      heldAt: null,
      checkReason: null,
      authorName: null,
      isAuthor: true,
      createdAt: queuedAt,
    };
  });
}

/** Returns the stand's gallery with the unsent photos among `entries`, newest first. */
export function getGalleryPhotos(stand: StandDetail, entries: QueueEntry[]): StandPhoto[] {
  const unsentPhotos = getUnsentPhotos(
    entries,
    (upload) => upload.stand.id === stand.id && !upload.photo.updateId && !upload.photo.claimId,
  );
  return unsentPhotos.reduce<StandPhoto[]>(prependIfAbsent, stand.photos);
}

export function findUpdatePhoto(
  update: StandUpdate,
  entries: QueueEntry[],
): StandPhoto | undefined {
  return update.photo ?? getUnsentPhotos(entries, ({ photo }) => photo.updateId === update.id)[0];
}

/** Returns the photos to swipe through from `photoId`: those of the updates, or the gallery. */
export function getViewerPhotos(
  stand: StandDetail,
  entries: QueueEntry[],
  photoId: string,
): StandPhoto[] {
  const updatePhotos = stand.updates.flatMap((update) => findUpdatePhoto(update, entries) ?? []);
  return hasId(updatePhotos, photoId) ? updatePhotos : getGalleryPhotos(stand, entries);
}

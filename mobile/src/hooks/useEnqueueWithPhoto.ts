import { useCallback } from 'react';
import { useAdapters } from '../context/ServicesContext';
import type { JsonWrite, PhotoUpload, StandReference } from '../offline/writes';
import type { PickedPhoto } from '../utils/pickedPhoto';
import { useShowToast } from './useToast';
import { STORAGE_FAILURE_TEXT, useEnqueueWrites } from './useWriteQueue';

/** Without `updateId` or `claimId`, the photo belongs to the stand's gallery. */
interface PhotoTarget {
  stand: StandReference;
  updateId?: string;
  claimId?: string;
}

type EnqueueWithPhoto = (
  writes: JsonWrite[],
  photo: PickedPhoto | null,
  target: PhotoTarget,
) => Promise<boolean>;

/** Like `useEnqueueWrites`, for `writes` and an optional photo. It queues all of them or none. */
export function useEnqueueWithPhoto(): EnqueueWithPhoto {
  const { createUuid, fileStorage } = useAdapters();
  const enqueueWrites = useEnqueueWrites();
  const showToast = useShowToast();
  return useCallback(
    async (writes, photo, { stand, updateId, claimId }) => {
      if (photo === null) {
        return enqueueWrites(...writes);
      }
      const id = createUuid();
      const upload: PhotoUpload = {
        type: 'upload_photo',
        stand: { id: stand.id, name: stand.name },
        photo: { id, caption: photo.caption, updateId, claimId },
        fileName: `${id}.jpg`,
      };
      let isQueued = false;
      try {
        // The system can empty the temporary directory before the upload starts.
        await fileStorage.saveFile(photo.uri, upload.fileName);
        isQueued = await enqueueWrites(...writes, upload);
      } catch {
        showToast({ message: STORAGE_FAILURE_TEXT });
      }
      if (!isQueued) {
        // The user has already been told that storage failed.
        await fileStorage.deleteFile(upload.fileName).catch(() => {});
      }
      return isQueued;
    },
    [createUuid, fileStorage, enqueueWrites, showToast],
  );
}

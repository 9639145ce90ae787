import { useAdapters } from '../context/ServicesContext';
import type { StandReference } from '../offline/writes';
import { useShowToast } from './useToast';
import { useUnsentContentEntry } from './useUnsentContent';
import {
  STORAGE_FAILURE_TEXT,
  useEnqueueWrites,
  useUnsentEntries,
  useWriteQueue,
} from './useWriteQueue';

/**
 * Returns the function that asks for confirmation and then deletes the user's photo or update.
 * Unsent content leaves the queue and is deleted too, because an earlier attempt may have arrived.
 */
export function useDeleteContent(
  { id, name }: StandReference,
  contentType: 'photo' | 'update',
  contentId: string,
): () => Promise<void> {
  const { dialogs } = useAdapters();
  const enqueueWrites = useEnqueueWrites();
  const showToast = useShowToast();
  const removeEntry = useWriteQueue((queue) => queue.removeEntry);
  const unsentEntry = useUnsentContentEntry(contentId);
  const [attachmentEntry] = useUnsentEntries(
    (write) => write.type === 'upload_photo' && write.photo.updateId === contentId,
  );

  async function deleteContent(): Promise<void> {
    const stand = { id, name };
    if (attachmentEntry) {
      await removeEntry(attachmentEntry);
    }
    if (unsentEntry) {
      await removeEntry(unsentEntry);
    }
    if (contentType === 'photo') {
      await enqueueWrites({ type: 'delete_photo', stand, photoId: contentId });
    } else {
      await enqueueWrites({ type: 'delete_update', stand, updateId: contentId });
    }
  }

  return async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Delete this ${contentType}?`,
      message: 'This can’t be undone.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteContent().catch(() => showToast({ message: STORAGE_FAILURE_TEXT }));
    }
  };
}

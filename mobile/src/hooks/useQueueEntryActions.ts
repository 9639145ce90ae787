import { useAdapters } from '../context/ServicesContext';
import type { QueueEntry } from '../offline/writes';
import { getTypedFields } from '../utils/typedText';
import { useShowToast } from './useToast';
import { STORAGE_FAILURE_TEXT, useWriteQueue } from './useWriteQueue';

interface QueueEntryActions {
  retryUpload: () => Promise<void>;
  /** Asks first when the entry holds a photo or typed text. */
  discardEntry: () => Promise<void>;
}

export function useQueueEntryActions(entry: QueueEntry): QueueEntryActions {
  const { dialogs } = useAdapters();
  const showToast = useShowToast();
  const retryDraft = useWriteQueue((queue) => queue.retryDraft);
  const removeEntry = useWriteQueue((queue) => queue.removeEntry);

  function showStorageFailure(): void {
    showToast({ message: STORAGE_FAILURE_TEXT });
  }

  async function discardEntry(): Promise<void> {
    const isPhoto = entry.write.type === 'upload_photo';
    const hasContent = isPhoto || getTypedFields(entry.write).length > 0;
    const isConfirmed =
      !hasContent ||
      (await dialogs.requestConfirmation({
        title: isPhoto ? 'Discard this photo?' : 'Discard what you typed?',
        message: 'It hasn’t been sent, and Wayside won’t keep a copy.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep it',
        isDestructive: true,
      }));
    if (isConfirmed) {
      await removeEntry(entry).catch(showStorageFailure);
    }
  }

  return { retryUpload: () => retryDraft(entry.id).catch(showStorageFailure), discardEntry };
}

import type { QueueEntry } from '../offline/writes';
import { useUnsentEntries } from './useWriteQueue';

export function useUnsentUploads(): QueueEntry[] {
  return useUnsentEntries((write) => write.type === 'upload_photo');
}

/** The entry that creates the photo or update with this `contentId`, until it is sent. */
export function useUnsentContentEntry(contentId: string): QueueEntry | undefined {
  return useUnsentEntries(
    (write) =>
      (write.type === 'upload_photo' && write.photo.id === contentId) ||
      (write.type === 'create_update' && write.update.id === contentId),
  )[0];
}

import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../context/ServicesContext';
import type { QueueState } from '../offline/queueStore';
import type { QueueEntry, Write } from '../offline/writes';
import { useViewerId } from './useSession';
import { useShowToast } from './useToast';

export const STORAGE_FAILURE_TEXT =
  'Couldn’t save this on your phone. Free up some storage and try again.';

/** Selects from the current user's queue. The selection is compared shallowly. */
export function useWriteQueue<Selection>(selector: (queue: QueueState) => Selection): Selection {
  const queueStore = useServices().writeQueues.getQueueStore(useViewerId());
  return useStore(queueStore, useShallow(selector));
}

/** The waiting entries and drafts whose write satisfies `predicate`, oldest first. */
export function useUnsentEntries(predicate: (write: Write) => boolean): QueueEntry[] {
  return useWriteQueue(({ entries }) =>
    entries.filter(({ status, write }) => status !== 'rejected' && predicate(write)),
  );
}

/**
 * Returns the function that queues writes for whoever is signed in when it is called. It resolves
 * to true once they are persisted. Otherwise it tells the user and resolves to false.
 */
export function useEnqueueWrites(): (...writes: Write[]) => Promise<boolean> {
  const { sessionStore, writeQueues } = useServices();
  const showToast = useShowToast();
  return useCallback(
    async (...writes) => {
      const { user } = sessionStore.getState();
      if (user === null) {
        throw new Error('enqueueWrites requires a user; wrap the action in runSignedIn');
      }
      try {
        await writeQueues.getQueueStore(user.id).getState().enqueueWrites(writes);
        return true;
      } catch {
        showToast({ message: STORAGE_FAILURE_TEXT });
        return false;
      }
    },
    [sessionStore, writeQueues, showToast],
  );
}

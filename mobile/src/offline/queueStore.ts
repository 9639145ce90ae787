import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../adapters';
import { readQueueEntries, writeQueueEntries } from './queueStorage';
import type { QueueEntry, Write } from './writes';

export type QueueAdapters = Pick<Adapters, 'createUuid' | 'fileStorage' | 'keyValueStorage'>;

/** One user's write queue. Each action resolves, and `entries` changes, only once it is persisted. */
export interface QueueState {
  /** Oldest first. */
  entries: QueueEntry[];
  uploadProgress: { entryId: string; fraction: number } | null;
  loadEntries: () => Promise<void>;
  /** Appends all of `writes` or none. */
  enqueueWrites: (writes: Write[]) => Promise<void>;
  updateEntry: (entryId: string, changes: Partial<QueueEntry>) => Promise<void>;
  retryDraft: (entryId: string) => Promise<void>;
  removeEntry: (entry: QueueEntry) => Promise<void>;
}

export type QueueStore = StoreApi<QueueState>;

// Each replace_plan holds the whole plan, so a day of offline edits needs only the last.
function isSupersededBy({ write, status }: QueueEntry, nextWrite: Write): boolean {
  return (
    status === 'waiting' &&
    write.type === 'replace_plan' &&
    nextWrite.type === 'replace_plan' &&
    write.date === nextWrite.date
  );
}

export function createQueueStore(userId: string, adapters: QueueAdapters): QueueStore {
  const { createUuid, fileStorage, keyValueStorage } = adapters;
  const mutex = new Mutex();
  let isLoaded = false;

  function createEntry(write: Write): QueueEntry {
    const queuedAt = new Date().toISOString();
    return { id: createUuid(), write, queuedAt, status: 'waiting', failedUploadCount: 0 };
  }

  return createStore<QueueState>((set, get) => {
    async function loadOnce(): Promise<void> {
      if (!isLoaded) {
        set({ entries: await readQueueEntries(keyValueStorage, userId) });
        isLoaded = true;
      }
    }

    function changeEntries(transform: (entries: QueueEntry[]) => QueueEntry[]): Promise<void> {
      return mutex.runExclusive(async () => {
        await loadOnce();
        const entries = transform(get().entries);
        await writeQueueEntries(keyValueStorage, userId, entries);
        set({ entries });
      });
    }

    return {
      entries: [],
      uploadProgress: null,

      loadEntries: () => mutex.runExclusive(loadOnce),

      enqueueWrites: (writes) =>
        changeEntries((entries) => [
          ...entries.filter((entry) => !writes.some((write) => isSupersededBy(entry, write))),
          ...writes.map(createEntry),
        ]),

      updateEntry: (entryId, changes) =>
        changeEntries((entries) =>
          entries.map((entry) => (entry.id === entryId ? { ...entry, ...changes } : entry)),
        ),

      retryDraft: (entryId) =>
        get().updateEntry(entryId, { status: 'waiting', failedUploadCount: 0 }),

      async removeEntry({ id, write }) {
        await changeEntries((entries) => entries.filter((entry) => entry.id !== id));
        if (write.type === 'upload_photo') {
          await fileStorage.deleteFile(write.fileName);
        }
      },
    };
  });
}

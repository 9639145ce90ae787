import { randomUUID } from 'node:crypto';
import { writeQueueEntries } from '../../src/offline/queueStorage';
import { createFakeAdapters } from '../support/fakeAdapters';

/** Returns adapters whose storage holds one queue entry of `user`, with its file. */
export async function createAdaptersWithEntry(user, write, entryFields = {}) {
  const adapters = createFakeAdapters();
  const entry = {
    id: randomUUID(),
    write,
    queuedAt: new Date().toISOString(),
    status: 'waiting',
    failedUploadCount: 0,
    ...entryFields,
  };
  await writeQueueEntries(adapters.keyValueStorage, user.id, [entry]);
  if (write.fileName) {
    await adapters.fileStorage.saveFile('file:///cache/compressed.jpg', write.fileName);
  }
  return adapters;
}

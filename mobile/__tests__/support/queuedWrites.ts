import { randomUUID } from 'node:crypto';
import { writeQueueEntries } from '../../src/offline/queueStorage';
import { createFakeAdapters } from './fakeAdapters';
import { NOW } from './fixedClock';

export function buildStandWrite(fields = {}) {
  const stand = { id: randomUUID(), name: 'Birch Hollow Farm', lat: 44, lng: -72, ...fields };
  return { type: 'create_stand', stand: { categories: ['eggs'], ...stand } };
}

export function buildPhotoUpload(stand = buildStandWrite().stand) {
  const photo = { id: randomUUID() };
  return { type: 'upload_photo', stand, photo, fileName: `${photo.id}.jpg` };
}

/** Returns adapters whose storage holds `writes` as the queue of `user`, with their files. */
export async function createAdaptersWithQueue(user, writes, entryFields = {}) {
  const adapters = createFakeAdapters();
  const entries = writes.map((write) => ({
    id: randomUUID(),
    write,
    queuedAt: NOW.toISOString(),
    status: 'waiting',
    failedUploadCount: 0,
    ...entryFields,
  }));
  await writeQueueEntries(adapters.keyValueStorage, user.id, entries);
  for (const { fileName } of writes.filter(({ type }) => type === 'upload_photo')) {
    await adapters.fileStorage.saveFile('file:///cache/compressed.jpg', fileName);
  }
  return adapters;
}

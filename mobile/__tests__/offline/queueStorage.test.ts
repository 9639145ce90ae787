import { getQueueKey, QUERY_CACHE_KEY } from '../../src/offline/storageKeys';
import { flushQueryCache } from '../support/fixedClock';
import { buildStandWrite } from '../support/queuedWrites';
import { startTestServices } from '../support/testServices';

let app;
let storage;

beforeEach(async () => {
  app = await startTestServices();
  storage = app.adapters.keyValueStorage;
  app.adapters.connectivity.setOnline(false);
  await flushQueryCache();
});

test('opens a queue stored in format version 1', async () => {
  const entry = {
    id: 'b7a1f8e2-52c4-4d0b-9f0e-3c1a2b3c4d5e',
    write: { type: 'patch_user', patch: { displayName: 'Robin' } },
    queuedAt: '2027-01-02T15:00:00.000Z',
    status: 'waiting',
    failedUploadCount: 0,
  };
  await storage.setItem(
    `write-queue:${app.viewerId}`,
    JSON.stringify({ version: 1, entries: [entry] }),
  );

  app = await app.restartApp();

  expect(app.getEntries()).toEqual([entry]);
});

test('keeps the queue when the read cache is corrupt', async () => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  await app.enqueueWrites(buildStandWrite());
  await storage.setItem(QUERY_CACHE_KEY, '{"clientState":');

  app = await app.restartApp();

  expect(app.getEntries()).toHaveLength(1);
});

test('removes the read cache to store a write when storage is full', async () => {
  await storage.setItem(QUERY_CACHE_KEY, '{}');
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('database or disk is full'));

  await app.enqueueWrites(buildStandWrite());

  expect(app.getEntries()).toHaveLength(1);
  expect(await storage.getItem(QUERY_CACHE_KEY)).toBeNull();
});

test('rejects a write that cannot be persisted and leaves it out of the queue', async () => {
  jest.spyOn(storage, 'setItem').mockRejectedValue(new Error('database or disk is full'));

  await expect(app.enqueueWrites(buildStandWrite())).rejects.toThrow('full');

  expect(app.getEntries()).toEqual([]);
});

test('keeps both of two writes that are enqueued concurrently', async () => {
  const { enqueueWrites } = app.queueStore.getState();
  await Promise.all([enqueueWrites([buildStandWrite()]), enqueueWrites([buildStandWrite()])]);

  app = await app.restartApp();

  expect(app.getEntries()).toHaveLength(2);
});

test('keeps an unreadable queue under another key', async () => {
  await storage.setItem(getQueueKey(app.viewerId), '{"version":1,"entr');

  app = await app.restartApp();
  await app.enqueueWrites(buildStandWrite());

  expect(await storage.getItem(`${getQueueKey(app.viewerId)}:unreadable`)).toBe(
    '{"version":1,"entr',
  );
});

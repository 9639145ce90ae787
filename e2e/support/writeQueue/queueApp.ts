import { randomUUID } from 'node:crypto';
import { startQueueSender } from '../../../mobile/src/offline/queueSender';
import { createQueueStore } from '../../../mobile/src/offline/queueStore';
import { createDeviceStore } from '../../../mobile/src/stores/deviceStore';
import { loadSessionStore } from '../../../mobile/src/stores/sessionStore';

function createKeyValueStorage(items = new Map()) {
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => items.set(key, value),
    removeItem: async (key) => items.delete(key),
  };
}

function createFileUploader(files) {
  return {
    async uploadFile({ url, fileName, fields, headers, signal }) {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append('file', new Blob([files.get(fileName)]), fileName);
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      const retryAfter = response.headers.get('Retry-After');
      return { status: response.status, retryAfter, bodyText: await response.text() };
    },
  };
}

/** The app's write queue without its screens. Each queued photo has `photoContent`. */
export async function createQueueApp({ token, ...user }, photoContent) {
  const deviceStore = createDeviceStore();
  const sessionStore = await loadSessionStore(createKeyValueStorage());
  await sessionStore.getState().startSession({ token, user });
  let storedItems = new Map();
  let queueStore;
  let stopSender = () => {};

  return {
    /** Works on a copy of the storage, so that the previous instance can no longer change it. */
    async restartApp(apiBaseUrl) {
      stopSender();
      storedItems = new Map(storedItems);
      const keyValueStorage = createKeyValueStorage(storedItems);
      queueStore = createQueueStore(user.id, {
        createUuid: randomUUID,
        keyValueStorage,
        fileStorage: { deleteFile: keyValueStorage.removeItem },
      });
      stopSender = startQueueSender({
        userId: user.id,
        queueStore,
        adapters: { apiBaseUrl, fileUploader: createFileUploader(storedItems) },
        deviceStore,
        sessionStore,
        onSent: async () => {},
        onRejected: () => {},
      });
      await queueStore.getState().loadEntries();
    },

    enqueueWrites(writes) {
      for (const { fileName } of writes.filter(({ type }) => type === 'upload_photo')) {
        storedItems.set(fileName, photoContent);
      }
      return queueStore.getState().enqueueWrites(writes);
    },

    /** Returns to the foreground, which ends a backoff, and taps Retry on each draft. */
    async resumeSending() {
      deviceStore.setState({ isForeground: false });
      deviceStore.setState({ isForeground: true });
      const { entries, retryDraft } = queueStore.getState();
      for (const { id } of entries.filter(({ status }) => status === 'draft')) {
        await retryDraft(id);
      }
    },

    getEntries: () => queueStore.getState().entries,
    listStoredKeys: () => [...storedItems.keys()],
    stopApp: () => stopSender(),
  };
}

import type { FileStorage } from '../../../mobile/src/adapters';

/** Keeps files in Cache Storage. `getFileUri` is synchronous, so every file is loaded up front. */
export async function openFileStorage(): Promise<FileStorage> {
  const cache = await caches.open('files');
  const objectUrlsByKey = new Map<string, string>();

  async function loadFile(key: string): Promise<void> {
    const response = await cache.match(key);
    if (response) {
      objectUrlsByKey.set(key, URL.createObjectURL(await response.blob()));
    }
  }

  const storedRequests = await cache.keys();
  await Promise.all(storedRequests.map((request) => loadFile(request.url)));

  return {
    async saveFile(sourceUri, fileName) {
      const source = await fetch(sourceUri);
      await cache.put(getCacheKey(fileName), new Response(await source.blob()));
      await loadFile(getCacheKey(fileName));
    },
    // As on a phone, a missing file has a URI that fails to load.
    getFileUri: (fileName) => objectUrlsByKey.get(getCacheKey(fileName)) ?? `blob:${fileName}`,
    async deleteFile(fileName) {
      objectUrlsByKey.delete(getCacheKey(fileName));
      await cache.delete(getCacheKey(fileName));
    },
  };
}

function getCacheKey(fileName: string): string {
  return `${window.location.origin}/files/${encodeURIComponent(fileName)}`;
}

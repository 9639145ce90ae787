import { randomUUID } from 'node:crypto';
import { type FileHandle, open, unlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Readable } from 'node:stream';
import type { StorageEngine } from 'multer';

const OWNER_ONLY_MODE = 0o600;

async function writeUnlinkedFile(stream: Readable): Promise<FileHandle> {
  const filePath = path.join(tmpdir(), `wayside-upload-${randomUUID()}`);
  const handle = await open(filePath, 'wx+', OWNER_ONLY_MODE);
  try {
    await unlink(filePath);
    // If a write error destroyed the stream, multer would report an abort instead of that error.
    await writeFile(handle, stream.iterator({ destroyOnReturn: false }));
    return handle;
  } catch (error) {
    await handle.close();
    throw error;
  }
}

/**
 * Stores an upload in a temporary file without a name, at `request.file.handle`. The operating
 * system frees it when the handle closes, so even a killed process leaves no original photo.
 */
export const unlinkedFileStorage: StorageEngine = {
  _handleFile(_request, file, callback) {
    writeUnlinkedFile(file.stream).then((handle) => callback(null, { handle }), callback);
  },

  _removeFile(_request, file, callback) {
    file.handle.close().then(() => callback(null), callback);
  },
};

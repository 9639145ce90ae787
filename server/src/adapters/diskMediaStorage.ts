import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import type { MediaStorage } from './mediaStorage';

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return null;
}

export function createDiskMediaStorage(mediaDirectory: string): MediaStorage {
  return {
    async writeFile(key, data) {
      const filePath = path.join(mediaDirectory, key);
      await fs.mkdir(path.dirname(filePath), { recursive: true });
      const temporaryPath = `${filePath}.${randomUUID()}`;
      try {
        await fs.writeFile(temporaryPath, data, { flush: true });
        await fs.rename(temporaryPath, filePath);
      } finally {
        await fs.rm(temporaryPath, { force: true });
      }
    },

    readFile: (key) => fs.readFile(path.join(mediaDirectory, key)).catch(ignoreMissingFile),

    async deleteFile(key) {
      await fs.rm(path.join(mediaDirectory, key), { force: true });
    },

    async *listFiles() {
      await fs.mkdir(mediaDirectory, { recursive: true });
      for (const relativePath of await fs.readdir(mediaDirectory, { recursive: true })) {
        // An upload or a job can rename or delete a file after the directory was read.
        const stats = await fs
          .stat(path.join(mediaDirectory, relativePath))
          .catch(ignoreMissingFile);
        if (stats?.isFile()) {
          yield { key: relativePath.replaceAll(path.sep, '/'), modifiedAt: stats.mtime };
        }
      }
    },
  };
}

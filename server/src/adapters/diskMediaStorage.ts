import fs from 'node:fs/promises';
import path from 'node:path';
import writeFileAtomic from 'write-file-atomic';
import type { MediaStorage } from './mediaStorage';

export function createDiskMediaStorage(mediaDirectory: string): MediaStorage {
  return {
    async writeFile(key, data) {
      const filePath = path.join(mediaDirectory, key);
      await fs.mkdir(path.dirname(filePath), { recursive: true });
      await writeFileAtomic(filePath, data);
    },

    async readFile(key) {
      try {
        return await fs.readFile(path.join(mediaDirectory, key));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === 'ENOENT') {
          return null;
        }
        throw error;
      }
    },

    async deleteFile(key) {
      await fs.rm(path.join(mediaDirectory, key), { force: true });
    },

    async *listFiles() {
      await fs.mkdir(mediaDirectory, { recursive: true });
      for (const relativePath of await fs.readdir(mediaDirectory, { recursive: true })) {
        const stats = await fs.stat(path.join(mediaDirectory, relativePath));
        if (stats.isFile()) {
          yield { key: relativePath.replaceAll(path.sep, '/'), modifiedAt: stats.mtime };
        }
      }
    },
  };
}

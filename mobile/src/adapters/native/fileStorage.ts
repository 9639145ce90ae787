import { File, Paths } from 'expo-file-system';
import type { FileStorage } from '../photos';

export function getStoredFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

export const fileStorage: FileStorage = {
  async saveFile(sourceUri, fileName) {
    await new File(sourceUri).copy(getStoredFile(fileName), { overwrite: true });
  },

  getFileUri: (fileName) => getStoredFile(fileName).uri,

  // File.delete is synchronous. The executor converts an exception into a rejection.
  deleteFile: (fileName) =>
    new Promise((resolve) => {
      const file = getStoredFile(fileName);
      if (file.exists) {
        file.delete();
      }
      resolve();
    }),
};

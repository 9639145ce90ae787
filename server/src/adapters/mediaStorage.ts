import { randomUUID } from 'node:crypto';

export const PHOTO_VARIANTS = ['image', 'thumbnail'] as const;
export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];

export interface StoredFile {
  key: string;
  modifiedAt: Date;
}

/** Keys are relative paths with `/` separators. */
export interface MediaStorage {
  /** Atomic: a reader sees the whole file or none. */
  writeFile(key: string, data: Buffer): Promise<void>;
  /** Resolves to null when the file does not exist. */
  readFile(key: string): Promise<Buffer | null>;
  /** Does nothing when the file does not exist. */
  deleteFile(key: string): Promise<void>;
  listFiles(): AsyncIterable<StoredFile>;
}

/** Returns a value for `photos.storage_path`. The prefix spreads files over 256 directories. */
export function createStoragePath(): string {
  const fileId = randomUUID();
  return `${fileId.slice(0, 2)}/${fileId}`;
}

export function getPhotoKey(storagePath: string, variant: PhotoVariant): string {
  return `${storagePath}.${variant}.jpg`;
}

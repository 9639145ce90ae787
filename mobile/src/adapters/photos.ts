import type { ImageStyle, StyleProp } from 'react-native';

export interface PhotoViewProps {
  uri: string;
  /** Request headers of a non-public photo. A photo loaded with headers is never cached. */
  headers?: Record<string, string>;
  contentFit: 'cover' | 'contain';
  accessibilityLabel: string;
  onError?: () => void;
  style?: StyleProp<ImageStyle>;
  testID?: string;
}

/** The disk cache behind `PhotoView`. */
export interface PhotoCache {
  prefetchPhotos: (urls: string[]) => Promise<void>;
  /** Removes at least `urls`; an implementation may remove other photos too. */
  evictPhotos: (urls: string[]) => Promise<void>;
}

export type ImageSource = 'camera' | 'library';

export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export type ImagePickResult =
  /** `image` is the unresized original in a temporary directory. */
  | { status: 'picked'; image: LocalImage; byteCount: number }
  | { status: 'cancelled' }
  | { status: 'denied' }
  | { status: 'failed' };

export interface ImagePicker {
  pickImage: (source: ImageSource) => Promise<ImagePickResult>;
}

export interface ImageCompressor {
  /** Returns a temporary, upright JPEG whose longer side is at most `maxSidePixels`. */
  compressImage: (image: LocalImage, maxSidePixels: number) => Promise<LocalImage>;
}

/**
 * Files that survive a restart. They are addressed by name, because the absolute path of the app's
 * directory changes when iOS updates the app.
 */
export interface FileStorage {
  saveFile: (sourceUri: string, fileName: string) => Promise<void>;
  getFileUri: (fileName: string) => string;
  /** Does nothing when the file is missing. */
  deleteFile: (fileName: string) => Promise<void>;
}

export interface UploadRequest {
  url: string;
  /** A JPEG in `FileStorage`, sent as the multipart field `file`. */
  fileName: string;
  fields: Record<string, string>;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `fraction` is between 0 and 1. */
  onProgress: (fraction: number) => void;
}

export interface HttpResponse {
  status: number;
  /** Value of the `Retry-After` header. */
  retryAfter: string | null;
  bodyText: string;
}

export interface FileUploader {
  /** Resolves for every HTTP status. Rejects on a network failure or when `signal` aborts. */
  uploadFile: (request: UploadRequest) => Promise<HttpResponse>;
}

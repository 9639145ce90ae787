import {
  type ErrorCode,
  MAX_PHOTO_BYTES,
  MIN_PHOTO_SIDE_PIXELS,
  STORED_PHOTO_SIDE_PIXELS,
} from '@wayside/core';
import type { LocalImage } from '../adapters';

/** A compressed JPEG in a temporary directory, which the user has previewed. */
export interface PickedPhoto extends LocalImage {
  caption: string | null;
}

/** Returns the code with which the API would refuse the original, or null if it is acceptable. */
export function findSizeError({ width, height }: LocalImage, byteCount: number): ErrorCode | null {
  if (byteCount > MAX_PHOTO_BYTES) {
    return 'payload_too_large';
  }
  return Math.min(width, height) < MIN_PHOTO_SIDE_PIXELS ? 'image_too_small' : null;
}

/** The longer side's limit for compression. It is raised when the shorter side would be too small. */
export function calculateMaxSidePixels({ width, height }: LocalImage): number {
  const minLongerSide = (MIN_PHOTO_SIDE_PIXELS * Math.max(width, height)) / Math.min(width, height);
  return Math.max(STORED_PHOTO_SIDE_PIXELS, Math.ceil(minLongerSide));
}

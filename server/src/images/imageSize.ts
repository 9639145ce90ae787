import { MIN_PHOTO_SIDE_PIXELS } from '@wayside/core';
import { ApiError } from '../errors';

export interface ImageSize {
  width: number;
  height: number;
}

export function assertImageSize({ width, height }: ImageSize, maxPixelCount: number): void {
  if (Math.min(width, height) < MIN_PHOTO_SIDE_PIXELS) {
    throw new ApiError(
      'image_too_small',
      `the short side must be at least ${MIN_PHOTO_SIDE_PIXELS} pixels; received ${width} x ${height}`,
    );
  }
  if (width * height > maxPixelCount) {
    throw new ApiError(
      'image_too_many_pixels',
      `the pixel count must be at most ${maxPixelCount} for this encoding; received ${width} x ${height}`,
    );
  }
}

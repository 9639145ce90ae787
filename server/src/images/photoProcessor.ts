import type { CheckResult } from '../checks/checkResult';
import { checkPhotoWithClassifier } from '../checks/photoSafety';
import { createPhotoClassifier } from './photoClassifier';
import { type ConvertedPhoto, createPhotoConverter } from './photoConverter';

export interface PhotoProcessor {
  /**
   * Converts a JPEG, PNG, WebP or HEIC file to an upright image and thumbnail without metadata.
   * Rejects with the ApiError `unsupported_image_type`, `image_corrupt`, `image_too_small` or
   * `image_too_many_pixels`. `readFile` is called when the conversion starts, so that a waiting
   * upload uses no memory.
   */
  convertPhoto(readFile: () => Promise<Buffer>): Promise<ConvertedPhoto>;
  /** Classifies a converted image. Rejects when the classifier crashes or times out. */
  checkPhotoSafety(image: Buffer): Promise<CheckResult>;
  /** Ends the worker threads. A call that is waiting for one of them rejects. */
  close(): Promise<void>;
}

export function createPhotoProcessor(): PhotoProcessor {
  const converter = createPhotoConverter();
  const classifier = createPhotoClassifier();

  return {
    convertPhoto: (readFile) => converter.convertPhoto(readFile),
    checkPhotoSafety: (image) =>
      checkPhotoWithClassifier((modelName) => classifier.classifyPhoto(image, modelName)),
    async close() {
      await Promise.all([converter.close(), classifier.close()]);
    },
  };
}

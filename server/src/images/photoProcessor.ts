import type { CheckResult } from '../checks/checkResult';
import { checkPhotoScores, hasRejectionScore } from '../checks/photoSafety';
import { createPhotoClassifier } from './photoClassifier';
import { type ConvertedPhoto, createPhotoConverter } from './photoConverter';

export interface PhotoProcessor {
  /**
   * Converts a JPEG, PNG, WebP or HEIC file to an upright image and thumbnail without metadata.
   * Rejects with the ApiError `unsupported_image_type`, `image_corrupt`, `image_too_small` or
   * `image_too_many_pixels`.
   */
  convertPhoto(filePath: string): Promise<ConvertedPhoto>;
  /** Classifies a converted image. Rejects when the classifier crashes or times out. */
  checkPhotoSafety(image: Buffer): Promise<CheckResult>;
  /** Ends the worker threads. A call that is waiting for one of them rejects. */
  close(): Promise<void>;
}

export function createPhotoProcessor(): PhotoProcessor {
  const converter = createPhotoConverter();
  const classifier = createPhotoClassifier();

  return {
    convertPhoto: (filePath) => converter.convertPhoto(filePath),
    async checkPhotoSafety(image) {
      const firstScores = await classifier.classifyPhoto(image, 'MobileNetV2');
      const secondScores = hasRejectionScore(firstScores)
        ? await classifier.classifyPhoto(image, 'MobileNetV2Mid')
        : null;
      return checkPhotoScores(firstScores, secondScores);
    },
    async close() {
      await Promise.all([converter.close(), classifier.close()]);
    },
  };
}

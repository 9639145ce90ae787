import sharp from 'sharp';
import type { ModelName, PhotoScores } from '../checks/photoSafety';
import type * as classifierTasks from './classifierWorker';
import { createWorkerThread } from './workerThread';

const MODEL_INPUT_SIDE_PIXELS = 224;
const CLASSIFICATION_TIMEOUT_MS = 45_000;
const IDLE_TIMEOUT_MS = 10 * 60_000;

export interface PhotoClassifier {
  classifyPhoto(image: Buffer, modelName: ModelName): Promise<PhotoScores>;
  close(): Promise<void>;
}

export function createPhotoClassifier(): PhotoClassifier {
  const thread = createWorkerThread<typeof classifierTasks>({
    filename: require.resolve('./classifierWorker'),
    taskTimeoutMs: CLASSIFICATION_TIMEOUT_MS,
    idleTimeoutMs: IDLE_TIMEOUT_MS,
  });

  return {
    async classifyPhoto(image, modelName) {
      const sidePixels = MODEL_INPUT_SIDE_PIXELS;
      const pixels = await sharp(image)
        .resize(sidePixels, sidePixels, { fit: 'fill' })
        .removeAlpha()
        .raw()
        .toBuffer();
      return thread.runTask('classifyPixels', { modelName, pixels, sidePixels });
    },
    close: () => thread.close(),
  };
}

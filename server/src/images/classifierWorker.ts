import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';
import type { NSFWJS, PredictionType } from 'nsfwjs';
import type { ModelName, PhotoScores } from '../checks/photoSafety';

interface ClassificationTask {
  modelName: ModelName;
  /** RGB bytes of a square image. */
  pixels: Uint8Array;
  sidePixels: number;
}

const modelsByName = new Map<ModelName, NSFWJS>();

// nsfwjs announces each model on stdout, which must contain only the server's JSON log lines.
console.info = () => undefined;

async function loadModel(modelName: ModelName): Promise<NSFWJS> {
  await tf.setBackend('wasm');
  // The ES module build loads its weights several times faster than the CommonJS build.
  const nsfwjs = await import('nsfwjs');
  // That build's type declarations do not resolve, so the type comes from the CommonJS build.
  const model = (await nsfwjs.load(modelName)) as NSFWJS;
  modelsByName.set(modelName, model);
  return model;
}

function getProbability(
  predictions: PredictionType[],
  className: PredictionType['className'],
): number {
  const probability = predictions.find((entry) => entry.className === className)?.probability;
  if (probability === undefined || Number.isNaN(probability)) {
    throw new Error(`probability of class ${className} must be a number; received ${probability}`);
  }
  return probability;
}

export async function classifyPixels({
  modelName,
  pixels,
  sidePixels,
}: ClassificationTask): Promise<PhotoScores> {
  const model = modelsByName.get(modelName) ?? (await loadModel(modelName));
  const tensor = tf.tensor3d(pixels, [sidePixels, sidePixels, 3], 'int32');
  const predictions = await model.classify(tensor).finally(() => tensor.dispose());
  return {
    porn: getProbability(predictions, 'Porn'),
    hentai: getProbability(predictions, 'Hentai'),
    sexy: getProbability(predictions, 'Sexy'),
  };
}

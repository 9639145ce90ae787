import { STORED_PHOTO_SIDE_PIXELS } from '@wayside/core';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../errors';
import type * as heicTasks from './heicWorker';
import { assertImageSize, type ImageSize } from './imageSize';
import { detectImageType } from './imageType';
import { createWorkerThread, type WorkerThread } from './workerThread';

const THUMBNAIL_SIDE_PIXELS = 400;
const JPEG_QUALITY = 82;
const HEIC_TIMEOUT_MS = 45_000;
// Short, so that the HEIC decoder's memory is released before another large image is decoded.
const HEIC_IDLE_TIMEOUT_MS = 50;

// A baseline JPEG shrinks while it is decoded. Other encodings can need the whole image in memory,
// and the HEIC decoder holds several copies of it.
const MAX_BASELINE_JPEG_PIXELS = 210_000_000;
const MAX_BUFFERED_PIXELS = 52_000_000;
const MAX_HEIC_PIXELS = 26_000_000;

/** `image` and `thumbnail` are JPEG files. `width` and `height` are those of `image`. */
export interface ConvertedPhoto extends ImageSize {
  image: Buffer;
  thumbnail: Buffer;
}

export interface PhotoConverter {
  convertPhoto(readFile: () => Promise<Buffer>): Promise<ConvertedPhoto>;
  close(): Promise<void>;
}

function throwCorruptImageError({ message }: { message: string }): never {
  throw new ApiError('image_corrupt', `file could not be decoded: ${message.split('\n')[0]}`);
}

async function openImage(fileContent: Buffer): Promise<Sharp> {
  // assertImageSize replaces sharp's pixel limit, whose error does not name the size.
  const source = sharp(fileContent, { autoOrient: true, limitInputPixels: false });
  const metadata = await source.metadata().catch(throwCorruptImageError);
  const isBaselineJpeg = metadata.format === 'jpeg' && !metadata.isProgressive;
  const maxPixelCount = isBaselineJpeg ? MAX_BASELINE_JPEG_PIXELS : MAX_BUFFERED_PIXELS;
  assertImageSize(metadata.autoOrient, maxPixelCount);
  return source;
}

// sharp's prebuilt binary has no HEVC decoder.
async function openHeicImage(
  heicThread: WorkerThread<typeof heicTasks>,
  fileContent: Buffer,
): Promise<Sharp> {
  const size = await heicThread.runTask('readHeicSize', fileContent);
  if (!size) {
    throwCorruptImageError({ message: 'the HEIC container has no readable image' });
  }
  assertImageSize(size, MAX_HEIC_PIXELS);
  const pixels = await heicThread.runTask('readHeicPixels', fileContent);
  if (!pixels) {
    throwCorruptImageError({
      message: `invalid HEIC data for ${size.width} x ${size.height} pixels`,
    });
  }
  return sharp(Buffer.from(pixels), { raw: { ...size, channels: 4 } });
}

// sharp converts to sRGB and writes no metadata unless it is asked to keep some.
function encodeJpeg(source: Sharp, maxSidePixels: number): Sharp {
  return source
    .resize(maxSidePixels, maxSidePixels, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY });
}

async function encodePhoto(source: Sharp): Promise<ConvertedPhoto> {
  const { data: image, info } = await encodeJpeg(source, STORED_PHOTO_SIDE_PIXELS)
    .toBuffer({ resolveWithObject: true })
    .catch(throwCorruptImageError);
  const thumbnail = await encodeJpeg(sharp(image), THUMBNAIL_SIDE_PIXELS).toBuffer();
  return { image, thumbnail, width: info.width, height: info.height };
}

/** Converts one photo at a time on one core, which bounds memory during a burst of uploads. */
export function createPhotoConverter(): PhotoConverter {
  sharp.cache(false);
  sharp.concurrency(1);
  const runExclusively = pLimit(1);
  const heicThread = createWorkerThread<typeof heicTasks>({
    filename: require.resolve('./heicWorker'),
    taskTimeoutMs: HEIC_TIMEOUT_MS,
    idleTimeoutMs: HEIC_IDLE_TIMEOUT_MS,
  });

  async function convertFile(readFile: () => Promise<Buffer>): Promise<ConvertedPhoto> {
    const fileContent = await readFile();
    const source =
      detectImageType(fileContent) === 'HEIC'
        ? await openHeicImage(heicThread, fileContent)
        : await openImage(fileContent);
    return encodePhoto(source);
  }

  return {
    convertPhoto: (readFile) => runExclusively(convertFile, readFile),
    close: () => heicThread.close(),
  };
}

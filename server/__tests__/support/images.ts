import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

interface ImageOptions {
  width?: number;
  height?: number;
}

interface JpegOptions extends ImageOptions {
  /** EXIF orientation, 1 to 8. `width` and `height` are the size before it is applied. */
  orientation?: number;
  hasGps?: boolean;
  isProgressive?: boolean;
}

const GPS_EXIF = {
  IFD0: { Make: 'Test camera' },
  IFD3: {
    GPSLatitudeRef: 'N',
    GPSLatitude: '44/1 19/1 41/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '72/1 10/1 8/1',
  },
};

/** The left half is red and the right half blue, which makes a rotation observable. */
function drawImage({ width = 800, height = 600 }: ImageOptions) {
  const leftWidth = Math.floor(width / 2);
  return sharp({ create: { width: leftWidth, height, channels: 3, background: 'red' } }).extend({
    right: width - leftWidth,
    background: 'blue',
  });
}

export function createJpeg({
  orientation,
  hasGps,
  isProgressive = false,
  ...size
}: JpegOptions = {}) {
  const image = drawImage(size).jpeg({ progressive: isProgressive });
  if (orientation) {
    image.withMetadata({ orientation });
  }
  if (hasGps) {
    image.withExif(GPS_EXIF);
  }
  return image.toBuffer();
}

export function createPng(size: ImageOptions = {}) {
  return drawImage(size).png().toBuffer();
}

export function createWebp(size: ImageOptions = {}) {
  return drawImage(size).webp().toBuffer();
}

export function createGif(size: ImageOptions = {}) {
  return drawImage(size).gif().toBuffer();
}

export function createTransparentPng(size: ImageOptions = {}) {
  return drawImage(size).ensureAlpha(0).png().toBuffer();
}

export function createSvg() {
  return Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600"/>');
}

/** Its header is intact, so only decoding the pixels fails. */
export async function createTruncatedJpeg() {
  const jpeg = await createJpeg();
  return jpeg.subarray(0, Math.floor(jpeg.length / 2));
}

/** A small file whose frame header declares `width` and `height`. */
export async function createOversizedJpeg({
  width = 20_000,
  height = 20_000,
  isProgressive = false,
} = {}) {
  const jpeg = await createJpeg({ isProgressive });
  const frameOffset = jpeg.indexOf(isProgressive ? 'ffc2' : 'ffc0', 0, 'hex');
  jpeg.writeUInt16BE(height, frameOffset + 5);
  jpeg.writeUInt16BE(width, frameOffset + 7);
  return jpeg;
}

/** sharp cannot encode HEIC, so these images are committed files. */
export function readHeicFixture(name: 'redBlue640x480' | 'red64x64' = 'redBlue640x480') {
  return readFile(path.join(__dirname, '../images/fixtures', `${name}.heic`));
}

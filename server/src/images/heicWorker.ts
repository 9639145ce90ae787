import decodeHeic from 'heic-decode';
import { move } from 'piscina';
import type { ImageSize } from './imageSize';

// libheif describes a corrupt file on stdout, which must contain only the server's JSON log lines.
console.log = () => undefined;

/** Returns the upright size without decoding pixels, or null when the file is corrupt. */
export async function readHeicSize(buffer: Uint8Array): Promise<ImageSize | null> {
  const images = await decodeHeic.all({ buffer }).catch(() => null);
  const image = images?.[0];
  images?.dispose();
  return image ? { width: image.width, height: image.height } : null;
}

/** Returns the upright RGBA pixels, or null when the file is corrupt. */
export async function readHeicPixels(buffer: Uint8Array): Promise<ArrayBuffer | null> {
  const image = await decodeHeic({ buffer }).catch(() => null);
  // move() transfers the buffer; copying it would block the main thread.
  return image && (move(image.data.buffer as ArrayBuffer) as ArrayBuffer);
}

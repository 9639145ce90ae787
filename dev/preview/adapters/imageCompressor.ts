import type { ImageCompressor } from '../../../mobile/src/adapters';

const JPEG_QUALITY = 0.8;

export const imageCompressor: ImageCompressor = {
  async compressImage(image, maxSidePixels) {
    const source = await fetch(image.uri);
    const bitmap = await createImageBitmap(await source.blob());
    const scale = Math.min(1, maxSidePixels / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);

    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
    return { uri: URL.createObjectURL(jpeg), width, height };
  },
};

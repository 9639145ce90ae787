import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';
import type { ImageCompressor } from '../photos';

const JPEG_QUALITY = 0.8;

export const imageCompressor: ImageCompressor = {
  async compressImage(image, maxSidePixels) {
    const context = ImageManipulator.manipulate(image.uri);
    let uprightImage: ImageRef | undefined;
    let resizedImage: ImageRef | undefined;
    try {
      // Decoding applies the EXIF orientation, which can swap image.width and image.height.
      uprightImage = await context.renderAsync();
      if (Math.max(uprightImage.width, uprightImage.height) > maxSidePixels) {
        const isLandscape = uprightImage.width >= uprightImage.height;
        context.resize(isLandscape ? { width: maxSidePixels } : { height: maxSidePixels });
        resizedImage = await context.renderAsync();
      }
      const { uri, width, height } = await (resizedImage ?? uprightImage).saveAsync({
        format: SaveFormat.JPEG,
        compress: JPEG_QUALITY,
      });
      return { uri, width, height };
    } finally {
      // Each object holds a native bitmap until it is released or garbage-collected.
      resizedImage?.release();
      uprightImage?.release();
      context.release();
    }
  },
};

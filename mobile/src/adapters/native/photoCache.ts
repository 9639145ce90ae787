import { Image } from 'expo-image';
import type { PhotoCache } from '../photos';

export const photoCache: PhotoCache = {
  async prefetchPhotos(urls) {
    // The native promise settles in a per-URL callback, so it never settles for an empty list.
    if (urls.length > 0) {
      await Image.prefetch(urls, 'disk');
    }
  },

  async evictPhotos(urls) {
    // expo-image cannot remove a single entry.
    if (urls.length > 0) {
      await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
    }
  },
};

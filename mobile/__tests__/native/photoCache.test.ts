import { Image } from 'expo-image';
import { photoCache } from '../../src/adapters/native/photoCache';

jest.mock('expo-image', () => ({
  Image: {
    prefetch: jest.fn(async () => true),
    clearDiskCache: jest.fn(async () => true),
    clearMemoryCache: jest.fn(async () => true),
  },
}));

const URLS = ['https://api.wayside.example/photos/1/image'];

beforeEach(() => jest.clearAllMocks());

test('prefetches photos to the disk', async () => {
  await photoCache.prefetchPhotos(URLS);

  expect(Image.prefetch).toHaveBeenCalledWith(URLS, 'disk');
});

test('does not prefetch an empty list', async () => {
  await photoCache.prefetchPhotos([]);

  expect(Image.prefetch).not.toHaveBeenCalled();
});

test('evicts photos from the disk and from memory', async () => {
  await photoCache.evictPhotos(URLS);

  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});

test('keeps the cache when there is nothing to evict', async () => {
  await photoCache.evictPhotos([]);

  expect(Image.clearDiskCache).not.toHaveBeenCalled();
});

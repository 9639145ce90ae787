import { ImageManipulator } from 'expo-image-manipulator';
import { imageCompressor } from '../../src/adapters/native/imageCompressor';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const IMAGE = { uri: 'file:///original.heic', width: 4000, height: 3000 };

/** Returns the set of native objects that have not been released. */
function mockDecodedImage({ saveError, ...decodedSize }) {
  const liveObjects = new Set();
  let size = decodedSize;

  function createSharedObject(members) {
    const sharedObject = { ...members, release: () => liveObjects.delete(sharedObject) };
    liveObjects.add(sharedObject);
    return sharedObject;
  }

  function createImageRef(renderedSize) {
    return createSharedObject({
      ...renderedSize,
      saveAsync: async ({ format }) =>
        saveError
          ? Promise.reject(saveError)
          : { uri: `file:///output.${format}`, ...renderedSize },
    });
  }

  ImageManipulator.manipulate.mockReturnValue(
    createSharedObject({
      resize({ width, height }) {
        const scale = width ? width / size.width : height / size.height;
        size = { width: size.width * scale, height: size.height * scale };
      },
      renderAsync: async () => createImageRef(size),
    }),
  );
  return liveObjects;
}

test('scales a landscape photo to a JPEG of the maximum width', async () => {
  mockDecodedImage({ width: 4000, height: 3000 });

  const result = await imageCompressor.compressImage(IMAGE, 1600);

  expect(result).toEqual({ uri: 'file:///output.jpeg', width: 1600, height: 1200 });
});

test('limits the height when the EXIF orientation swaps the sides', async () => {
  mockDecodedImage({ width: 3000, height: 4000 });

  const result = await imageCompressor.compressImage(IMAGE, 1600);

  expect(result).toMatchObject({ width: 1200, height: 1600 });
});

test('converts a small photo without enlarging it', async () => {
  mockDecodedImage({ width: 800, height: 600 });

  const result = await imageCompressor.compressImage({ ...IMAGE, width: 800, height: 600 }, 1600);

  expect(result).toEqual({ uri: 'file:///output.jpeg', width: 800, height: 600 });
});

test('releases the native bitmaps when saving fails', async () => {
  const saveError = new Error('No space left on device');
  const liveObjects = mockDecodedImage({ width: 4000, height: 3000, saveError });

  await expect(imageCompressor.compressImage(IMAGE, 1600)).rejects.toBe(saveError);

  expect(liveObjects.size).toBe(0);
});

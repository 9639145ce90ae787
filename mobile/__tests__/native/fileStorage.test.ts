import { fileStorage } from '../../src/adapters/native/fileStorage';
import { contentsByUri } from './mocks/expoFileSystem';

jest.mock('expo-file-system', () => require('./mocks/expoFileSystem'));

const SOURCE_URI = 'file:///cache/compressed.jpg';
const STORED_URI = 'file:///documents/photo.jpg';

beforeEach(() => {
  contentsByUri.clear();
  contentsByUri.set(SOURCE_URI, 'new bytes');
});

test('copies a file into the document directory', async () => {
  await fileStorage.saveFile(SOURCE_URI, 'photo.jpg');

  expect(contentsByUri.get(STORED_URI)).toBe('new bytes');
});

test('replaces a file with the same name', async () => {
  contentsByUri.set(STORED_URI, 'old bytes');

  await fileStorage.saveFile(SOURCE_URI, 'photo.jpg');

  expect(contentsByUri.get(STORED_URI)).toBe('new bytes');
});

test('rejects when the source is missing', async () => {
  await expect(fileStorage.saveFile('file:///missing.jpg', 'photo.jpg')).rejects.toThrow(
    'does not exist',
  );
});

test('resolves a file name to its URI', () => {
  expect(fileStorage.getFileUri('photo.jpg')).toBe(STORED_URI);
});

test('deletes a stored file', async () => {
  contentsByUri.set(STORED_URI, 'old bytes');

  await fileStorage.deleteFile('photo.jpg');

  expect(contentsByUri.has(STORED_URI)).toBe(false);
});

test('ignores the deletion of a missing file', async () => {
  await expect(fileStorage.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

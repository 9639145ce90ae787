import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDiskMediaStorage } from '../../src/adapters/diskMediaStorage';

const FILE_CONTENT = Buffer.from('photo');

let mediaDirectory;
let storage;

beforeEach(async () => {
  mediaDirectory = await mkdtemp(path.join(tmpdir(), 'wayside-media-'));
  storage = createDiskMediaStorage(mediaDirectory);
});

afterEach(() => rm(mediaDirectory, { recursive: true }));

test('reads a file that was written to a new subdirectory', async () => {
  await storage.writeFile('ab/1.jpg', FILE_CONTENT);

  expect(await storage.readFile('ab/1.jpg')).toEqual(FILE_CONTENT);
});

test('reads a deleted file as null', async () => {
  await storage.writeFile('ab/1.jpg', FILE_CONTENT);

  await storage.deleteFile('ab/1.jpg');

  expect(await storage.readFile('ab/1.jpg')).toBeNull();
});

test('ignores the deletion of a missing file', async () => {
  await expect(storage.deleteFile('ab/1.jpg')).resolves.toBeUndefined();
});

test('omits a file that is deleted during the listing', async () => {
  const keys = ['ab/1.jpg', 'ab/2.jpg'];
  await Promise.all(keys.map((key) => storage.writeFile(key, FILE_CONTENT)));
  const listedKeys = [];

  for await (const file of storage.listFiles()) {
    listedKeys.push(file.key);
    await Promise.all(keys.map((key) => storage.deleteFile(key)));
  }

  expect(listedKeys).toEqual([expect.stringMatching(/^ab\/[12]\.jpg$/)]);
});

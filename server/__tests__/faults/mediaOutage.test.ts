import { randomBytes } from 'node:crypto';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import sharp from 'sharp';
import { countRows, listMediaKeys } from '../support/storedData';
import { dependencies, queryRows } from '../support/testServer';
import { setUpDeployment } from './support/deployment';
import { preparePhotoUpload } from './support/writes';

// 50 or 100 KB, depending on the shell's block size.
const MAX_FILE_BLOCKS = 100;

const { server, waitForJobs } = setUpDeployment();

/** Repeats one row of noise, so that the PNG is under 50 KB and its JPEG is over 100 KB. */
function createStripedPng() {
  const raw = { width: 1600, height: 1200, channels: 3 };
  const row = randomBytes(raw.width * raw.channels);
  return sharp(Buffer.alloc(row.length * raw.height, row), { raw })
    .png({ adaptiveFiltering: true })
    .toBuffer();
}

/** A file at the directory's path fails for every user, whereas root ignores permission bits. */
async function runWithoutMediaDirectory(operation) {
  const { mediaDirectory } = dependencies.config;
  await mkdir(mediaDirectory, { recursive: true });
  await rename(mediaDirectory, `${mediaDirectory}.moved`);
  await writeFile(mediaDirectory, '');
  try {
    return await operation();
  } finally {
    await rm(mediaDirectory);
    await rename(`${mediaDirectory}.moved`, mediaDirectory);
  }
}

test('an upload gets 503 while the directory is not writable, and its retry succeeds', async () => {
  const upload = await preparePhotoUpload();

  const response = await runWithoutMediaDirectory(() => upload.sendRequest(server));
  const retryResponse = await upload.sendRequest(server);

  expect([response.status, retryResponse.status]).toEqual([503, 201]);
  await waitForJobs();
  expect(await queryRows('SELECT status FROM photos')).toEqual([{ status: 'approved' }]);
});

test('a stored photo gets 503 while the directory is not readable', async () => {
  const upload = await preparePhotoUpload();
  await upload.sendRequest(server);
  await waitForJobs();

  const response = await runWithoutMediaDirectory(() => upload.fetchImage(server));

  expect(response.status).toBe(503);
});

// At the file size limit, as on a full disk, write() stores part of its data and reports no error.
describe('an upload that fills the disk', () => {
  beforeAll(async () => {
    await server.stopServer();
    await server.startServer({ maxFileBlocks: MAX_FILE_BLOCKS });
  });

  afterAll(() => server.stopServer());

  test.each([
    ['media storage', createStripedPng],
    ['temporary directory', () => Buffer.alloc(1024 * 1024)],
  ])('of the %s gets 503 and leaves no row or partial file', async (location, createFile) => {
    const upload = await preparePhotoUpload({ file: await createFile() });

    const { status, body } = await upload.sendRequest(server);

    expect([status, body.error?.message]).toEqual([503, `the ${location} is not writable`]);
    expect(await countRows('photos')).toBe(0);
    expect(await listMediaKeys()).toEqual([]);
  });
});

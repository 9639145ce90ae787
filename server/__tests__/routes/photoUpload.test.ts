import { randomUUID } from 'node:crypto';
import { MAX_PHOTO_BYTES } from '@wayside/core';
import sharp from 'sharp';
import {
  consumePhotoQuota,
  createHiddenStand,
  createMergedStand,
  createTestClaim,
  createTestModerator,
  createTestStand,
  createTestUpdate,
  createTestUser,
} from '../support/builders';
import {
  createJpeg,
  createOversizedJpeg,
  createPng,
  createSvg,
  createTruncatedJpeg,
  createWebp,
  readHeicFixture,
} from '../support/images';
import { getSortedStatuses, postPhoto, postStand } from '../support/requests';
import { countRows, listMediaKeys } from '../support/storedData';
import {
  dependencies,
  queryRows,
  requestAs,
  requestAsGuest,
  setUpTestServer,
} from '../support/testServer';

setUpTestServer();

let user;
let stand;

beforeEach(async () => {
  user = await createTestUser();
  stand = await createTestStand();
});

function uploadPhoto(fields = {}) {
  return postPhoto(user, { standId: stand.id, ...fields });
}

/** Uploads `file`, and returns the metadata of the image that the API then serves. */
async function readServedMetadata(file) {
  const { body: photo } = await uploadPhoto({ file });
  const { body: image } = await requestAs(user).get(photo.url);
  return sharp(image).metadata();
}

async function countStoredData() {
  return { rowCount: await countRows('photos'), fileCount: (await listMediaKeys()).length };
}

describe('POST /photos', () => {
  test('returns the pending photo', async () => {
    const { status, body: photo } = await uploadPhoto({ caption: 'Crème fraîche 🍓' });

    expect(status).toBe(201);
    expect(photo).toMatchObject({
      standId: stand.id,
      status: 'pending',
      caption: 'Crème fraîche 🍓',
      url: `/photos/${photo.id}/image`,
      thumbnailUrl: `/photos/${photo.id}/thumbnail`,
    });
  });

  test.each([
    ['PNG', createPng],
    ['WebP', createWebp],
    ['HEIC', readHeicFixture],
  ])('accepts a %s file named .jpg', async (_, createFile) => {
    expect((await uploadPhoto({ file: await createFile() })).status).toBe(201);
  });

  test('accepts a file of exactly 20 MB', async () => {
    const file = Buffer.concat([await createJpeg()], MAX_PHOTO_BYTES);

    expect((await uploadPhoto({ file })).status).toBe(201);
  });

  test('applies the EXIF orientation to the served image', async () => {
    const file = await createJpeg({ width: 800, height: 600, orientation: 6 });

    expect(await readServedMetadata(file)).toMatchObject({ width: 600, height: 800 });
  });

  test('serves the image without EXIF metadata', async () => {
    const file = await createJpeg({ orientation: 6, hasGps: true });

    expect(await readServedMetadata(file)).not.toHaveProperty('exif');
  });

  test.each([
    ['an accepted', createJpeg],
    ['a refused', createSvg],
  ])('closes the temporary file of %s upload', async (_, createFile) => {
    const convertPhoto = jest.spyOn(dependencies.photoProcessor, 'convertPhoto');

    await uploadPhoto({ file: await createFile() });

    const [readFile] = convertPhoto.mock.lastCall;
    await expect(async () => readFile()).rejects.toThrow();
  });

  test('stores one image and one thumbnail for a replayed id', async () => {
    const id = randomUUID();

    const responses = await Promise.all([uploadPhoto({ id }), uploadPhoto({ id })]);

    expect(getSortedStatuses(responses)).toEqual([200, 201]);
    expect(await countStoredData()).toEqual({ rowCount: 1, fileCount: 2 });
  });

  test('returns 409 for the id of another user’s photo', async () => {
    const { body: photo } = await postPhoto(await createTestUser(), { standId: stand.id });

    expect((await uploadPhoto({ id: photo.id })).status).toBe(409);
  });

  test('refuses the 51st photo in a day', async () => {
    await consumePhotoQuota(user, 50);

    expect((await uploadPhoto()).body.error.code).toBe('quota_exceeded');
  });
});

describe('POST /photos with invalid input', () => {
  test.each([
    ['a text file', 415, 'unsupported_image_type', () => Buffer.from('Eggs, $4 a dozen')],
    ['an empty file', 415, 'unsupported_image_type', () => Buffer.alloc(0)],
    ['an SVG', 415, 'unsupported_image_type', createSvg],
    ['a truncated JPEG', 422, 'image_corrupt', createTruncatedJpeg],
    ['a side of 399 pixels', 422, 'image_too_small', () => createJpeg({ height: 399 })],
    ['too many pixels', 422, 'image_too_many_pixels', createOversizedJpeg],
    ['more than 20 MB', 413, 'payload_too_large', () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
  ])('refuses %s with %i %s and stores nothing', async (_, status, code, createFile) => {
    const response = await uploadPhoto({ file: await createFile() });

    expect([response.status, response.body.error.code]).toEqual([status, code]);
    expect(await countStoredData()).toEqual({ rowCount: 0, fileCount: 0 });
  });

  test.each([
    ['a NUL character', 'Eggs\0'],
    ['141 characters', 'a'.repeat(141)],
    ['100,000 characters', 'a'.repeat(100_000)],
    ['two values', ['Eggs', 'Honey']],
  ])('returns 400 for a caption with %s', async (_, caption) => {
    const response = await uploadPhoto({ caption });

    expect(response.body.error).toEqual({
      code: 'validation_failed',
      message: expect.stringContaining('caption'),
    });
  });

  test('returns 400 without a file', async () => {
    await requestAs(user)
      .post('/photos')
      .field({ standId: stand.id })
      .expect(400, /file is required/);
  });

  test('returns 400 for a JSON body', async () => {
    await requestAs(user)
      .post('/photos')
      .send({ standId: stand.id })
      .expect(400, /file is required/);
  });

  test.each(['multipart/form-data', 'multipart/form-data; boundary=part'])(
    'returns 400 for an incomplete body of type %s',
    async (type) => {
      await requestAs(user)
        .post('/photos')
        .type(type)
        .send('--part\r\n')
        .expect(400, /malformed_request/);
    },
  );

  test('returns 401 to a guest before it parses the body', async () => {
    await requestAsGuest()
      .post('/photos')
      .type('multipart/form-data')
      .send('--part\r\n')
      .expect(401);
  });
});

describe('POST /photos with failing media storage', () => {
  test('stores nothing when the disk fills after the first file', async () => {
    const { mediaStorage } = dependencies;
    const writeToDisk = mediaStorage.writeFile;
    jest
      .spyOn(mediaStorage, 'writeFile')
      .mockImplementationOnce(writeToDisk)
      .mockRejectedValue(new Error('ENOSPC'));

    expect((await uploadPhoto()).status).toBe(503);
    expect(await countStoredData()).toEqual({ rowCount: 0, fileCount: 0 });
  });
});

describe('the stand of POST /photos', () => {
  test('may be the uploader’s pending stand', async () => {
    const { body: pendingStand } = await postStand(user);

    expect((await uploadPhoto({ standId: pendingStand.id })).status).toBe(201);
  });

  test.each([
    ['visitor', createTestUser],
    ['moderator', createTestModerator],
  ])('is not found when it is pending and another %s uploads', async (_, createUser) => {
    const { body: pendingStand } = await postStand(user);

    expect((await postPhoto(await createUser(), { standId: pendingStand.id })).status).toBe(404);
  });

  test('is not found when it is hidden', async () => {
    const hiddenStand = await createHiddenStand({ createdBy: user.id });

    expect((await uploadPhoto({ standId: hiddenStand.id })).status).toBe(404);
  });

  test('resolves to the target of a merge', async () => {
    const mergedStand = await createMergedStand(stand);

    expect((await uploadPhoto({ standId: mergedStand.id })).body.standId).toBe(stand.id);
  });
});

describe('POST /photos with updateId', () => {
  test('sets the photoId of the update', async () => {
    const update = await createTestUpdate(stand, user);

    const { body: photo } = await uploadPhoto({ updateId: update.id });

    const response = await requestAs(user).get(`/stands/${stand.id}`);
    expect(response.body).toMatchObject({ photos: [], updates: [{ photoId: photo.id }] });
  });

  test('replaces the previous photo', async () => {
    const update = await createTestUpdate(stand, user);
    await uploadPhoto({ updateId: update.id });

    const { body: photo } = await uploadPhoto({ updateId: update.id });

    expect(await queryRows('SELECT id FROM photos')).toEqual([{ id: photo.id }]);
  });

  test('returns 403 for another user’s update', async () => {
    const update = await createTestUpdate(stand, await createTestUser());

    expect((await uploadPhoto({ updateId: update.id })).status).toBe(403);
  });

  test('returns 404 for an unknown update', async () => {
    expect((await uploadPhoto({ updateId: randomUUID() })).status).toBe(404);
  });

  test('returns 400 for an update of another stand', async () => {
    const update = await createTestUpdate(await createTestStand(), user);

    expect((await uploadPhoto({ updateId: update.id })).status).toBe(400);
  });
});

describe('POST /photos with claimId', () => {
  test('attaches the proof photo to a pending claim', async () => {
    const claim = await createTestClaim(stand, user);

    await uploadPhoto({ claimId: claim.id });

    expect(await queryRows('SELECT claim_id FROM photos')).toEqual([{ claim_id: claim.id }]);
  });

  test('does not keep the photo of a decided claim', async () => {
    const claim = await createTestClaim(stand, user, { status: 'approved' });

    const response = await uploadPhoto({ claimId: claim.id });

    expect(response.body.error.code).toBe('already_decided');
    expect(await countStoredData()).toEqual({ rowCount: 0, fileCount: 0 });
  });

  test('returns 404 for another user’s claim', async () => {
    const claim = await createTestClaim(stand, await createTestUser());

    expect((await uploadPhoto({ claimId: claim.id })).status).toBe(404);
  });
});

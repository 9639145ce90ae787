import { randomUUID } from 'node:crypto';
import { getPhotoKey } from '../../src/adapters/mediaStorage';
import {
  createHiddenStand,
  createTestClaim,
  createTestModerator,
  createTestPhoto,
  createTestStand,
  createTestUpdate,
  createTestUser,
} from '../support/builders';
import { postPhoto } from '../support/requests';
import { countRows } from '../support/storedData';
import {
  dependencies,
  queryRows,
  requestAs,
  requestAsGuest,
  setUpTestServer,
} from '../support/testServer';

setUpTestServer();

let uploader;
let stand;

beforeEach(async () => {
  uploader = await createTestUser();
  stand = await createTestStand();
});

function getImagePath(photo) {
  return `/photos/${photo.id}/image`;
}

describe('a public photo', () => {
  test.each(['image', 'thumbnail'])('has its %s served to a guest', async (variant) => {
    const photo = await createTestPhoto(stand, uploader);

    await requestAsGuest()
      .get(`/photos/${photo.id}/${variant}`)
      .expect('Content-Type', 'image/jpeg')
      .expect(200, Buffer.from(variant));
  });

  test('must be revalidated by a cache', async () => {
    const photo = await createTestPhoto(stand, uploader);

    await requestAsGuest().get(getImagePath(photo)).expect('Cache-Control', 'public, no-cache');
  });

  test.each([
    [304, 'approved'],
    [404, 'hidden'],
  ])('revalidates with %i when its stand is %s', async (expectedStatus, standStatus) => {
    const photo = await createTestPhoto(stand, uploader);
    const { headers } = await requestAsGuest().get(getImagePath(photo));
    await queryRows('UPDATE stands SET status = $1', [standStatus]);

    await requestAsGuest()
      .get(getImagePath(photo))
      .set('If-None-Match', headers.etag)
      .expect(expectedStatus);
  });

  test('is not found when its file is missing', async () => {
    const photo = await createTestPhoto(stand, uploader);
    await dependencies.mediaStorage.deleteFile(getPhotoKey(photo.storagePath, 'image'));

    await requestAsGuest().get(getImagePath(photo)).expect(404);
  });
});

describe.each([
  ['a pending photo', async () => ({ status: 'pending' })],
  ['a rejected photo', async () => ({ status: 'rejected' })],
  ['a proof photo', async () => ({ claimId: (await createTestClaim(stand, uploader)).id })],
  ['a photo of a hidden stand', async () => ({ standId: (await createHiddenStand()).id })],
  [
    'a photo of a pending update',
    async () => ({ updateId: (await createTestUpdate(stand, uploader, { status: 'pending' })).id }),
  ],
])('%s', (_, createFields) => {
  let imagePath;

  beforeEach(async () => {
    imagePath = getImagePath(await createTestPhoto(stand, uploader, await createFields()));
  });

  test('is served to its uploader with no-store', async () => {
    await requestAs(uploader).get(imagePath).expect(200).expect('Cache-Control', 'no-store');
  });

  test('is served to a moderator', async () => {
    await requestAs(await createTestModerator())
      .get(imagePath)
      .expect(200);
  });

  test('is not found for another user', async () => {
    await requestAs(await createTestUser())
      .get(imagePath)
      .expect(404);
  });

  test('is not found for a guest', async () => {
    await requestAsGuest().get(imagePath).expect(404);
  });
});

describe('DELETE /photos/:id', () => {
  test('deletes the user’s own photo', async () => {
    const photo = await createTestPhoto(stand, uploader);

    await requestAs(uploader).delete(`/photos/${photo.id}`).expect(204);

    await requestAs(uploader).get(getImagePath(photo)).expect(404);
  });

  test('returns 204 when repeated', async () => {
    const { body: photo } = await postPhoto(uploader, { standId: stand.id });
    await requestAs(uploader).delete(`/photos/${photo.id}`);

    await requestAs(uploader).delete(`/photos/${photo.id}`).expect(204);
  });

  test('is not undone by a replayed upload', async () => {
    const { body: photo } = await postPhoto(uploader, { standId: stand.id });
    await requestAs(uploader).delete(`/photos/${photo.id}`).expect(204);

    await postPhoto(uploader, { id: photo.id, standId: stand.id });

    expect(await countRows('photos')).toBe(0);
  });

  test('returns 403 for another user’s photo', async () => {
    const photo = await createTestPhoto(stand, await createTestUser());

    await requestAs(uploader).delete(`/photos/${photo.id}`).expect(403);
  });

  test('returns 404 for another user’s pending photo', async () => {
    const photo = await createTestPhoto(stand, await createTestUser(), { status: 'pending' });

    await requestAs(uploader).delete(`/photos/${photo.id}`).expect(404);
  });

  test('returns 404 for an unknown id', async () => {
    await requestAs(uploader).delete(`/photos/${randomUUID()}`).expect(404);
  });
});

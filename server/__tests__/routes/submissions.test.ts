import { randomUUID } from 'node:crypto';
import {
  createHiddenStand,
  createTestClaim,
  createTestPhoto,
  createTestStand,
  createTestUser,
  PEACHAM,
} from '../support/builders';
import { fetchSubmissions, getSortedStatuses, postStand } from '../support/requests';
import { countRows } from '../support/storedData';
import {
  queryRows,
  requestAs,
  requestAsGuest,
  runJobs,
  setUpTestServer,
} from '../support/testServer';

setUpTestServer();

let user;

beforeEach(async () => {
  user = await createTestUser();
});

describe('POST /stands', () => {
  test('returns the pending stand with its fields', async () => {
    const fields = {
      address: '12 Mill Road',
      otherGoods: `Wool'); DROP TABLE stands; --`,
      hours: { 6: [{ open: '09:00', close: '12:00' }] },
      accessNote: 'Use the side gate.',
    };

    const response = await postStand(user, fields).expect(201);

    expect(response.body).toMatchObject({ ...fields, ...PEACHAM, status: 'pending' });
  });

  test.each([undefined, null, '  '])('fills the address %j from the gazetteer', async (address) => {
    const response = await postStand(user, { address });

    expect(response.body.address).toBe('Near Peacham, VT');
  });

  test('ignores a status in the body', async () => {
    const { body: stand } = await postStand(user, { status: 'approved' });

    await requestAsGuest().get(`/stands/${stand.id}`).expect(404);
  });

  test('returns 401 for a guest', async () => {
    await requestAsGuest().post('/stands').send({}).expect(401);
  });

  test.each([
    ['categories', []],
    ['categories', ['tractors']],
    ['name', 'A'],
    ['name', 'A'.repeat(81)],
    ['name', 'Miller\0s'],
    ['accessNote', 'Side\0gate'],
    ['lat', 91],
    ['lng', '-72'],
    ['id', 'stand-1'],
  ])('refuses the %s %j without creating a row', async (field, value) => {
    const response = await postStand(user, { [field]: value }).expect(400);

    expect(response.body.error.message).toContain(field);
    expect(await countRows('stands')).toBe(0);
  });

  test('returns 400 for malformed JSON', async () => {
    const response = await requestAs(user)
      .post('/stands')
      .type('json')
      .send('{"name":')
      .expect(400);

    expect(response.body.error.code).toBe('malformed_request');
  });

  test('creates one stand for a retry after a lost response', async () => {
    const id = randomUUID();
    await postStand(user, { id });
    await runJobs();

    await postStand(user, { id }).expect(200);

    expect(await queryRows('SELECT id, status FROM stands')).toEqual([{ id, status: 'approved' }]);
  });

  test('creates one stand for parallel requests with one id', async () => {
    const id = randomUUID();

    const responses = await Promise.all([1, 2, 3].map(() => postStand(user, { id })));

    expect(getSortedStatuses(responses)).toEqual([200, 200, 201]);
  });

  test('replays a rejected stand', async () => {
    const fields = { id: randomUUID(), lat: 0, lng: 0 };
    await postStand(user, fields);
    await runJobs();

    const response = await postStand(user, fields).expect(200);

    expect(response.body.status).toBe('rejected');
  });

  test('replays a merged stand as its target', async () => {
    const target = await createTestStand();
    const { body: stand } = await postStand(user);
    await queryRows(`UPDATE stands SET status = 'merged', merged_into = $2 WHERE id = $1`, [
      stand.id,
      target.id,
    ]);

    const response = await postStand(user, { id: stand.id }).expect(200);

    expect(response.body.id).toBe(target.id);
  });

  test('replays a hidden stand as only its id and status', async () => {
    const { body: stand } = await postStand(user);
    await queryRows(`UPDATE stands SET status = 'hidden'`);

    await postStand(user, { id: stand.id }).expect(200, { id: stand.id, status: 'hidden' });
  });

  test('returns 409 for the id of another user’s stand', async () => {
    const { body: stand } = await postStand(await createTestUser());

    await postStand(user, { id: stand.id }).expect(409);
  });

  test('returns 409 for the id of an imported stand', async () => {
    const stand = await createTestStand();

    await postStand(user, { id: stand.id }).expect(409);
  });
});

describe('GET /me/submissions', () => {
  test('lists stands, photos and claims newest first', async () => {
    const stand = await createTestStand({ createdBy: user.id, createdAt: '2026-06-01' });
    const photo = await createTestPhoto(stand, user, { createdAt: '2026-06-03' });
    const claim = await createTestClaim(stand, user, { createdAt: '2026-06-02' });
    const standFields = { standId: stand.id, standName: stand.name };

    expect((await fetchSubmissions(user)).items).toMatchObject([
      {
        submissionType: 'photo',
        id: photo.id,
        thumbnailUrl: `/photos/${photo.id}/thumbnail`,
        ...standFields,
      },
      { submissionType: 'claim', id: claim.id, status: 'pending', ...standFields },
      { submissionType: 'stand', id: stand.id, status: 'approved', ...standFields },
    ]);
  });

  test('omits the submissions of other users', async () => {
    const otherUser = await createTestUser();
    const stand = await createTestStand({ createdBy: otherUser.id });
    await createTestPhoto(stand, otherUser);
    await createTestClaim(stand, otherUser);

    expect(await fetchSubmissions(user)).toEqual({ items: [], nextCursor: null });
  });

  test('includes the summary of a pending stand', async () => {
    await postStand(user);

    expect((await fetchSubmissions(user)).items).toMatchObject([{ pendingStand: PEACHAM }]);
  });

  test('includes the reason of a rejection', async () => {
    const decision = { status: 'rejected', checkReason: 'This is a supermarket.' };
    await createTestStand({ createdBy: user.id, ...decision });

    expect((await fetchSubmissions(user)).items).toMatchObject([decision]);
  });

  test('lists a hidden stand with only its status', async () => {
    const stand = await createHiddenStand({ createdBy: user.id, checkReason: 'Private home.' });

    expect((await fetchSubmissions(user)).items).toEqual([
      {
        submissionType: 'stand',
        id: stand.id,
        standId: stand.id,
        status: 'hidden',
        standName: null,
        heldAt: null,
        checkReason: null,
        thumbnailUrl: null,
        pendingStand: null,
        createdAt: expect.any(String),
      },
    ]);
  });

  test('points a merged stand to its target', async () => {
    const target = await createTestStand({ name: 'Hilltop Orchard' });
    await createTestStand({ createdBy: user.id, status: 'merged', mergedInto: target.id });

    expect((await fetchSubmissions(user)).items).toMatchObject([
      { status: 'merged', standId: target.id, standName: target.name },
    ]);
  });

  test('pages through items that share a timestamp', async () => {
    const fields = { createdBy: user.id, createdAt: '2026-06-01' };
    const stands = await Promise.all([1, 2, 3].map(() => createTestStand(fields)));

    const firstPage = await fetchSubmissions(user, { limit: 2 });
    const lastPage = await fetchSubmissions(user, { limit: 2, cursor: firstPage.nextCursor });

    const listedIds = [...firstPage.items, ...lastPage.items].map((item) => item.id);
    expect(listedIds.sort()).toEqual(stands.map((stand) => stand.id).sort());
    expect(lastPage.nextCursor).toBeNull();
  });
});

import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns';
import {
  createOwnedStand,
  createTestPhoto,
  createTestUpdate,
  createTestUser,
  insertRow,
} from '../support/builders';
import { fetchStand, getSortedStatuses } from '../support/requests';
import { queryRows, requestAs, setUpTestServer } from '../support/testServer';

setUpTestServer();

let user;
let stand;
let owner;
let update;

beforeEach(async () => {
  user = await createTestUser();
  ({ stand, owner } = await createOwnedStand());
  update = await createTestUpdate(stand, owner);
});

function postBlock(fields = {}, caller = user) {
  return requestAs(caller)
    .post('/blocks')
    .send({ targetType: 'update', targetId: update.id, ...fields });
}

describe('POST /blocks', () => {
  test("returns the author's display name and no user id", async () => {
    const id = randomUUID();

    const response = await postBlock({ id }).expect(201);

    expect(response.body).toEqual({ id, displayName: 'Hazel', createdAt: expect.any(String) });
  });

  test("hides the photos and updates of a photo's author", async () => {
    const photo = await createTestPhoto(stand, owner);

    await postBlock({ targetType: 'photo', targetId: photo.id });

    expect(await fetchStand(stand, user)).toMatchObject({ photos: [], updates: [] });
  });

  test('returns the existing block when the author is already blocked', async () => {
    const { body: block } = await postBlock();

    await postBlock({ id: randomUUID() }).expect(200, block);
  });

  test('returns 200 for a replay after the target was deleted', async () => {
    const { body: block } = await postBlock();
    await queryRows('DELETE FROM stand_updates');

    await postBlock({ id: block.id }).expect(200, block);
  });

  test('creates one block from concurrent requests', async () => {
    const responses = await Promise.all([postBlock(), postBlock(), postBlock()]);

    expect(getSortedStatuses(responses)).toEqual([200, 200, 201]);
  });

  test("returns 409 for the id of another user's block", async () => {
    const { body: block } = await postBlock({}, await createTestUser());

    await postBlock({ id: block.id }).expect(409);
  });

  test("returns 400 for the caller's own update", async () => {
    await postBlock({}, owner).expect(400);
  });

  test('returns 404 for a photo that the caller may not see', async () => {
    const photo = await createTestPhoto(stand, owner, { status: 'pending' });

    await postBlock({ targetType: 'photo', targetId: photo.id }).expect(404);
  });
});

describe('GET /blocks', () => {
  test('pages from the newest block', async () => {
    await insertRow('blocks', {
      userId: user.id,
      blockedUserId: (await createTestUser({ displayName: 'Sam' })).id,
      createdAt: subHours(new Date(), 1),
    });
    const { body: block } = await postBlock();

    const { body: firstPage } = await requestAs(user).get('/blocks?limit=1');
    const { body: lastPage } = await requestAs(user).get(`/blocks?cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toEqual([block]);
    expect(lastPage).toMatchObject({ items: [{ displayName: 'Sam' }], nextCursor: null });
  });

  test('does not show a block to the blocked user', async () => {
    await postBlock();

    await requestAs(owner).get('/blocks').expect(200, { items: [], nextCursor: null });
  });
});

describe('DELETE /blocks/:id', () => {
  test("shows the author's updates again", async () => {
    const { body: block } = await postBlock();

    await requestAs(user).delete(`/blocks/${block.id}`).expect(204);

    expect((await fetchStand(stand, user)).updates).toMatchObject([{ id: update.id }]);
  });

  test('returns 204 for a replay', async () => {
    const { body: block } = await postBlock();
    await requestAs(user).delete(`/blocks/${block.id}`);

    await requestAs(user).delete(`/blocks/${block.id}`).expect(204);
  });

  test("returns 404 for another user's block", async () => {
    const { body: block } = await postBlock();

    await requestAs(owner).delete(`/blocks/${block.id}`).expect(404);
  });
});

import { subDays, subMinutes } from 'date-fns';
import {
  createHiddenStand,
  createOwnedStand,
  createTestPhoto,
  createTestStand,
  createTestUpdate,
  createTestUser,
  insertRow,
} from '../support/builders';
import { fetchIdsOfAllPages } from '../support/requests';
import { queryRows, requestAs, setUpTestServer } from '../support/testServer';

setUpTestServer();

let follower;
let stand;
let owner;

async function followStand(followedStand) {
  await insertRow('follows', { userId: follower.id, standId: followedStand.id });
  return followedStand;
}

async function fetchFeed(query = {}) {
  return (await requestAs(follower).get('/feed').query(query).expect(200)).body;
}

function fetchFeedIds(limit) {
  return fetchIdsOfAllPages(requestAs(follower), '/feed', { limit });
}

beforeEach(async () => {
  follower = await createTestUser();
  ({ stand, owner } = await createOwnedStand());
  await followStand(stand);
});

describe('GET /feed', () => {
  test("returns an update with its stand's name and publication time", async () => {
    const update = await createTestUpdate(stand, owner, {
      effectiveAt: '2026-06-05T10:00:00.000Z',
      publishedAt: '2026-06-05T12:30:00.250Z',
    });

    expect(await fetchFeed()).toEqual({
      items: [
        {
          id: update.id,
          standId: stand.id,
          standName: stand.name,
          text: update.text,
          photoId: null,
          photo: null,
          status: 'approved',
          heldAt: null,
          checkReason: null,
          authorName: owner.displayName,
          isAuthor: false,
          createdAt: update.effectiveAt,
          publishedAt: update.publishedAt,
        },
      ],
      nextCursor: null,
    });
  });

  test('preserves quotes, braces and backslashes in names and text', async () => {
    const text = '"Jo\'s" {eggs} \\ $& 🥚}';
    await createTestUpdate(await followStand(await createTestStand({ name: text })), owner, {
      text,
    });

    expect((await fetchFeed()).items).toMatchObject([{ standName: text, text }]);
  });

  test('orders a delayed update by its publication time', async () => {
    const now = new Date();
    const earlierUpdate = await createTestUpdate(stand, owner, { publishedAt: subMinutes(now, 5) });
    const delayedUpdate = await createTestUpdate(stand, owner, { effectiveAt: subDays(now, 2) });

    expect(await fetchFeedIds(10)).toEqual([delayedUpdate.id, earlierUpdate.id]);
  });

  test.each([1, 2, 3, 5, 20])(
    'returns every update once, in order, with limit %i',
    async (limit) => {
      const now = new Date();
      const ageMinutesByStand = [[1, 2, 3, 4, 9], [4, 4], [4], [5, 8], [6], [7, 9], []];
      for (const ages of ageMinutesByStand) {
        const followedStand = await followStand(await createTestStand());
        for (const ageMinutes of ages) {
          await createTestUpdate(followedStand, owner, {
            publishedAt: subMinutes(now, ageMinutes),
          });
        }
      }

      const rows = await queryRows(
        'SELECT id FROM stand_updates ORDER BY published_at DESC, id DESC',
      );
      expect(await fetchFeedIds(limit)).toEqual(rows.map((row) => row.id));
    },
  );

  test('includes an approved photo', async () => {
    const update = await createTestUpdate(stand, owner);
    const photo = await createTestPhoto(stand, owner, { updateId: update.id });

    expect((await fetchFeed()).items).toMatchObject([
      { photoId: photo.id, photo: { id: photo.id } },
    ]);
  });

  test('returns the text without its pending photo', async () => {
    const update = await createTestUpdate(stand, owner);
    await createTestPhoto(stand, owner, { updateId: update.id, status: 'pending' });

    expect((await fetchFeed()).items).toMatchObject([
      { id: update.id, photoId: null, photo: null },
    ]);
  });

  test.each(['pending', 'rejected'])('omits a published update that is now %s', async (status) => {
    await createTestUpdate(stand, owner, { status, publishedAt: new Date() });

    expect(await fetchFeed()).toEqual({ items: [], nextCursor: null });
  });

  test('omits a stand that only another user follows', async () => {
    const otherStand = await createTestStand();
    await insertRow('follows', { userId: owner.id, standId: otherStand.id });
    await createTestUpdate(otherStand, owner);

    expect((await fetchFeed()).items).toEqual([]);
  });

  test('fills the page past many updates of a stand that the user does not follow', async () => {
    const oldUpdate = await createTestUpdate(stand, owner, { publishedAt: subDays(new Date(), 1) });
    const otherStand = await createTestStand();
    await Promise.all(Array.from({ length: 30 }, () => createTestUpdate(otherStand, owner)));
    const newUpdate = await createTestUpdate(stand, owner);

    expect((await fetchFeed()).items).toMatchObject([{ id: newUpdate.id }, { id: oldUpdate.id }]);
  });

  test('fills the page past the updates of hidden stands', async () => {
    const update = await createTestUpdate(stand, owner, { publishedAt: subDays(new Date(), 1) });
    await createTestUpdate(await followStand(await createHiddenStand()), owner);
    await createTestUpdate(await followStand(await createHiddenStand()), owner);

    expect(await fetchFeed({ limit: 1 })).toMatchObject({
      items: [{ id: update.id }],
      nextCursor: null,
    });
  });

  test('fills the page past the updates of a blocked author', async () => {
    const coOwner = await createTestUser();
    const update = await createTestUpdate(stand, coOwner, { publishedAt: subDays(new Date(), 1) });
    await createTestUpdate(stand, owner);
    await createTestUpdate(stand, owner);
    await insertRow('blocks', { userId: follower.id, blockedUserId: owner.id });

    expect(await fetchFeed({ limit: 1 })).toMatchObject({
      items: [{ id: update.id }],
      nextCursor: null,
    });
  });

  test("ignores another user's block", async () => {
    await createTestUpdate(stand, owner);
    await insertRow('blocks', { userId: (await createTestUser()).id, blockedUserId: owner.id });

    expect((await fetchFeed()).items).toHaveLength(1);
  });
});

import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns';
import {
  createHiddenStand,
  createMergedStand,
  createTestStand,
  createTestUser,
  insertRow,
} from '../support/builders';
import { queryRows, requestAs, setUpTestServer } from '../support/testServer';

setUpTestServer();

describe.each(['favorites', 'follows'])('/%s', (listName) => {
  let user;
  let stand;

  beforeEach(async () => {
    user = await createTestUser();
    stand = await createTestStand();
  });

  function insertEntry(listedStand, fields = {}) {
    return insertRow(listName, { userId: user.id, standId: listedStand.id, ...fields });
  }

  async function fetchPage(query = {}) {
    return (await requestAs(user).get(`/${listName}`).query(query).expect(200)).body;
  }

  test('lists the summary of an added stand', async () => {
    await requestAs(user).put(`/${listName}/${stand.id}`).expect(204);

    expect(await fetchPage()).toMatchObject({
      items: [{ id: stand.id, name: stand.name }],
      nextCursor: null,
    });
  });

  test('keeps one entry when a stand is added again', async () => {
    await insertEntry(stand);

    await requestAs(user).put(`/${listName}/${stand.id}`).expect(204);

    expect((await fetchPage()).items).toHaveLength(1);
  });

  test('adds the target of a merged stand', async () => {
    const duplicate = await createMergedStand(stand);

    await requestAs(user).put(`/${listName}/${duplicate.id}`).expect(204);

    expect((await fetchPage()).items).toMatchObject([{ id: stand.id }]);
  });

  test('returns 404 when a hidden stand is added', async () => {
    const hiddenStand = await createHiddenStand();

    await requestAs(user).put(`/${listName}/${hiddenStand.id}`).expect(404);
  });

  test("removes only the caller's entry", async () => {
    const otherUser = await createTestUser();
    await insertEntry(stand);
    await insertEntry(stand, { userId: otherUser.id });

    await requestAs(user).delete(`/${listName}/${stand.id}`).expect(204);

    expect(await queryRows(`SELECT user_id FROM ${listName}`)).toEqual([{ user_id: otherUser.id }]);
  });

  test('removes the target of a merged stand', async () => {
    const duplicate = await createMergedStand(stand);
    await insertEntry(stand);

    await requestAs(user).delete(`/${listName}/${duplicate.id}`).expect(204);

    expect((await fetchPage()).items).toEqual([]);
  });

  test('removes a hidden stand', async () => {
    const hiddenStand = await createHiddenStand();
    await insertEntry(hiddenStand);

    await requestAs(user).delete(`/${listName}/${hiddenStand.id}`).expect(204);

    expect(await queryRows(`SELECT FROM ${listName}`)).toEqual([]);
  });

  test('returns 204 when the removed stand is not in the list', async () => {
    await requestAs(user).delete(`/${listName}/${randomUUID()}`).expect(204);
  });

  test('omits a hidden stand', async () => {
    await insertEntry(await createHiddenStand());

    expect(await fetchPage()).toEqual({ items: [], nextCursor: null });
  });

  test("omits another user's entry", async () => {
    await insertEntry(stand, { userId: (await createTestUser()).id });

    expect((await fetchPage()).items).toEqual([]);
  });

  test('pages from the most recently added stand', async () => {
    const olderStand = await createTestStand();
    await insertEntry(olderStand, { createdAt: subHours(new Date(), 1) });
    await insertEntry(stand);

    const firstPage = await fetchPage({ limit: 1 });
    const secondPage = await fetchPage({ limit: 1, cursor: firstPage.nextCursor });

    expect(firstPage.items).toMatchObject([{ id: stand.id }]);
    expect(secondPage).toMatchObject({ items: [{ id: olderStand.id }], nextCursor: null });
  });
});

import { randomUUID } from 'node:crypto';
import {
  createMergedStand,
  createOwnedStand,
  createTestPhoto,
  createTestStand,
  createTestUpdate,
  createTestUser,
} from '../support/builders';
import { getAgeHours, TWO_DAY_DELAY_HEADERS } from '../support/dates';
import { fetchStand } from '../support/requests';
import { readRow } from '../support/storedData';
import { requestAs, runJobs, setUpTestServer } from '../support/testServer';

const TEXT = 'Strawberries are in.';

setUpTestServer();

let stand;
let owner;
let updatesPath;

beforeEach(async () => {
  ({ stand, owner } = await createOwnedStand());
  updatesPath = `/stands/${stand.id}/updates`;
});

describe('POST /stands/:id/updates', () => {
  test('creates a pending update', async () => {
    const response = await requestAs(owner).post(updatesPath).send({ text: TEXT }).expect(201);

    expect(response.body).toMatchObject({ text: TEXT, status: 'pending', isAuthor: true });
  });

  test('publishes the update after its automatic check', async () => {
    await requestAs(owner).post(updatesPath).send({ text: TEXT });

    await runJobs();

    expect((await fetchStand(stand)).updates).toMatchObject([{ text: TEXT }]);
  });

  test('refreshes the stand only to when a delayed update was written', async () => {
    await requestAs(owner).post(updatesPath).set(TWO_DAY_DELAY_HEADERS).send({ text: TEXT });

    await runJobs();

    expect(getAgeHours((await fetchStand(stand)).lastUpdateAt)).toBe(48);
  });

  test('returns 200 for a replay', async () => {
    const update = { id: randomUUID(), text: TEXT };
    await requestAs(owner).post(updatesPath).send(update);

    await requestAs(owner).post(updatesPath).send(update).expect(200);
  });

  test('posts to the target of a merged stand', async () => {
    const mergedStand = await createMergedStand(stand);

    const response = await requestAs(owner)
      .post(`/stands/${mergedStand.id}/updates`)
      .send({ text: TEXT });

    expect(response.body.standId).toBe(stand.id);
  });

  test.each([0, 501])('returns 400 for a text of %i characters', async (length) => {
    await requestAs(owner)
      .post(updatesPath)
      .send({ text: 'a'.repeat(length) })
      .expect(400);
  });
});

describe('DELETE /stands/:id/updates/:updateId', () => {
  test('removes the update', async () => {
    const update = await createTestUpdate(stand, owner);

    await requestAs(owner).delete(`${updatesPath}/${update.id}`).expect(204);

    expect((await fetchStand(stand)).updates).toEqual([]);
  });

  test('removes the photo of the update', async () => {
    const update = await createTestUpdate(stand, owner);
    const photo = await createTestPhoto(stand, owner, { updateId: update.id });

    await requestAs(owner).delete(`${updatesPath}/${update.id}`);

    expect(await readRow('photos', photo.id)).toBeUndefined();
  });

  test('returns 204 for a retry', async () => {
    const update = await createTestUpdate(stand, owner);
    await requestAs(owner).delete(`${updatesPath}/${update.id}`);

    await requestAs(owner).delete(`${updatesPath}/${update.id}`).expect(204);
  });

  test('returns 403 for another author’s update', async () => {
    const update = await createTestUpdate(stand, await createTestUser());

    await requestAs(owner).delete(`${updatesPath}/${update.id}`).expect(403);
  });

  test('returns 404 for an update of another stand', async () => {
    const update = await createTestUpdate(await createTestStand(), owner);

    await requestAs(owner).delete(`${updatesPath}/${update.id}`).expect(404);
  });
});

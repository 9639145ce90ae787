import { randomUUID } from 'node:crypto';
import { createHiddenStand, createMergedStand, createTestStand } from '../support/builders';
import { requestAsGuest, setUpTestServer } from '../support/testServer';

setUpTestServer();

function postAvailability(standIds) {
  return requestAsGuest().post('/stands/availability').send({ standIds });
}

describe('POST /stands/availability', () => {
  test('omits an approved stand', async () => {
    const stand = await createTestStand();

    const response = await postAvailability([stand.id]);

    expect(response.body).toEqual({ unlistedStandIds: [] });
  });

  test.each([
    ['hidden', () => createHiddenStand()],
    ['merged', async () => createMergedStand(await createTestStand())],
    ['unknown', () => ({ id: randomUUID() })],
  ])('returns the id of a stand that is %s', async (_status, createStand) => {
    const stand = await createStand();

    const response = await postAvailability([stand.id]);

    expect(response.body).toEqual({ unlistedStandIds: [stand.id] });
  });

  test('returns 400 for more than 2,000 ids', async () => {
    await postAvailability(Array.from({ length: 2001 }, () => randomUUID())).expect(400);
  });
});

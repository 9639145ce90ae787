import {
  createOwnedStand,
  createTestClaim,
  createTestGoodsItem,
  createTestModerator,
  createTestPhoto,
  createTestUpdate,
  createTestUser,
} from '../support/builders';
import { createOpenReport, HELD } from '../support/moderation';
import { requestAs, setUpTestServer } from '../support/testServer';

// PostgreSQL ends a deadlock by aborting one transaction, whose request then gets 503.

setUpTestServer();

/** supertest sends a request only when it is awaited, so these start together in Promise.all. */
async function buildOwnerRequests({ stand, owner }) {
  const path = `/stands/${stand.id}`;
  const [editedItem, deletedItem] = await Promise.all([1, 2].map(() => createTestGoodsItem(stand)));
  return [
    requestAs(owner).patch(path).send({ selfServe: true }),
    requestAs(owner).patch(`${path}/goods/${editedItem.id}`).send({ inStock: false }),
    requestAs(owner).post(`${path}/confirm`),
    requestAs(owner).delete(`${path}/goods/${deletedItem.id}`),
    requestAs(owner).post(`${path}/goods`).send({ name: 'Corn', category: 'produce' }),
  ];
}

async function buildModerationRequests({ stand, owner }, otherStand) {
  const moderator = await createTestModerator();
  const visitor = await createTestUser();
  const claim = await createTestClaim(stand, visitor);
  const update = await createTestUpdate(stand, owner, HELD);
  const photo = await createTestPhoto(stand, owner);
  const report = await createOpenReport(stand, {
    targetType: 'photo',
    targetId: photo.id,
    reason: 'private',
  });
  return [
    requestAs(visitor).post('/reports').send({
      targetType: 'stand',
      targetId: stand.id,
      reason: 'duplicate',
      duplicateOfId: otherStand.id,
    }),
    requestAs(moderator).post(`/moderation/claims/${claim.id}/approve`),
    requestAs(moderator)
      .post(`/moderation/stands/${stand.id}/merge`)
      .send({ targetStandId: otherStand.id }),
    requestAs(moderator).post(`/moderation/updates/${update.id}/approve`),
    requestAs(moderator).post(`/moderation/reports/${report.id}/approve`),
    requestAs(owner).delete(`/photos/${photo.id}`),
    requestAs(owner).delete(`/stands/${stand.id}/updates/${update.id}`),
  ];
}

test('simultaneous edits of one stand all succeed', async () => {
  const requests = await buildOwnerRequests(await createOwnedStand());

  const responses = await Promise.all(requests);

  expect(responses.filter((response) => !response.ok)).toHaveLength(0);
});

test('merges do not deadlock with edits, reports and decisions on both stands', async () => {
  const [first, second] = [await createOwnedStand(), await createOwnedStand()];
  const requests = [
    ...(await buildOwnerRequests(first)),
    ...(await buildModerationRequests(first, second.stand)),
    ...(await buildModerationRequests(second, first.stand)),
    ...(await buildOwnerRequests(second)),
  ];

  const responses = await Promise.all(requests);

  expect(responses.filter((response) => response.serverError)).toHaveLength(0);
});

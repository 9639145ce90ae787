import { randomUUID } from 'node:crypto';
import { createOwnedStand, createTestModerator } from '../support/builders';
import { applyDecision, fetchQueue, REASON, sendDecision } from '../support/moderation';
import { getSortedStatuses } from '../support/requests';
import { requestAs, setUpTestServer } from '../support/testServer';

setUpTestServer();

let stand;
let owner;

beforeEach(async () => {
  ({ stand, owner } = await createOwnedStand());
});

test('refuses a suspended user’s write', async () => {
  await applyDecision(`users/${owner.id}/suspend`);

  const response = await requestAs(owner).post(`/stands/${stand.id}/confirm`);

  expect(response.body.error.code).toBe('account_suspended');
});

test('lists a suspended user with the reason', async () => {
  await applyDecision(`users/${owner.id}/suspend`);

  expect(await fetchQueue('suspended')).toMatchObject([{ id: owner.id, suspensionReason: REASON }]);
});

test('accepts a reinstated user’s write', async () => {
  await applyDecision(`users/${owner.id}/suspend`);

  await applyDecision(`users/${owner.id}/reinstate`);

  await requestAs(owner).post(`/stands/${stand.id}/confirm`).expect(200);
});

test('returns 409 for one of two simultaneous suspensions', async () => {
  const responses = await Promise.all([1, 2].map(() => sendDecision(`users/${owner.id}/suspend`)));

  expect(getSortedStatuses(responses)).toEqual([204, 409]);
});

test('returns 409 for reinstating an active user', async () => {
  expect((await sendDecision(`users/${owner.id}/reinstate`)).status).toBe(409);
});

test.each(['suspend', 'reinstate'])('returns 404 for %s of an unknown user', async (action) => {
  expect((await sendDecision(`users/${randomUUID()}/${action}`)).status).toBe(404);
});

test('returns 403 when a moderator suspends their own account', async () => {
  const moderator = await createTestModerator();

  await requestAs(moderator)
    .post(`/moderation/users/${moderator.id}/suspend`)
    .send({ reason: REASON })
    .expect(403);
});

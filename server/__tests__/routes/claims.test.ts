import { randomUUID } from 'node:crypto';
import {
  createMergedStand,
  createOwnedStand,
  createTestClaim,
  createTestPhoto,
  createTestStand,
  createTestUser,
} from '../support/builders';
import { applyDecision, REASON, sendDecision } from '../support/moderation';
import { fetchStand, fetchSubmissions } from '../support/requests';
import { readRow } from '../support/storedData';
import { requestAs, setUpTestServer } from '../support/testServer';

setUpTestServer();

let stand;
let claimant;

beforeEach(async () => {
  stand = await createTestStand();
  claimant = await createTestUser();
});

function sendClaim(user, fields = {}) {
  return requestAs(user)
    .post('/claims')
    .send({ standId: stand.id, statement: 'I run this stand.', ...fields });
}

function sendOwnerEdit(user, standId = stand.id) {
  return requestAs(user).patch(`/stands/${standId}`).send({ selfServe: true });
}

describe('POST /claims', () => {
  test('creates a pending claim', async () => {
    const response = await sendClaim(claimant).expect(201);

    expect(response.body).toMatchObject({
      standId: stand.id,
      status: 'pending',
      proofPhotoId: null,
    });
  });

  test('grants no ownership', async () => {
    await sendClaim(claimant).expect(201);

    await sendOwnerEdit(claimant).expect(403);
  });

  test('returns 200 for a replay', async () => {
    const id = randomUUID();
    await sendClaim(claimant, { id });

    await sendClaim(claimant, { id }).expect(200);
  });

  test('refuses a second pending claim on the stand', async () => {
    await sendClaim(claimant);

    const response = await sendClaim(claimant);

    expect(response.body.error.code).toBe('already_claimed');
  });

  test('accepts a new claim after a rejection', async () => {
    await createTestClaim(stand, claimant, { status: 'rejected' });

    await sendClaim(claimant).expect(201);
  });

  test('refuses an owner’s claim', async () => {
    const owned = await createOwnedStand();

    const response = await sendClaim(owned.owner, { standId: owned.stand.id });

    expect(response.body.error.code).toBe('already_owner');
  });

  test('returns 404 for the caller’s own pending stand', async () => {
    const pendingStand = await createTestStand({ status: 'pending', createdBy: claimant.id });

    await sendClaim(claimant, { standId: pendingStand.id }).expect(404);
  });

  test('claims the target of a merged stand', async () => {
    const mergedStand = await createMergedStand(stand);

    const response = await sendClaim(claimant, { standId: mergedStand.id });

    expect(response.body.standId).toBe(stand.id);
  });

  test('refuses the eleventh claim in a day', async () => {
    for (let claimCount = 0; claimCount < 10; claimCount++) {
      await sendClaim(claimant, { standId: (await createTestStand()).id }).expect(201);
    }

    const response = await sendClaim(claimant);

    expect(response.body.error.code).toBe('quota_exceeded');
  });
});

describe('a decision on a claim', () => {
  test('lets an approved claimant edit the stand', async () => {
    const claim = await createTestClaim(stand, claimant);

    await applyDecision(`claims/${claim.id}/approve`);

    await sendOwnerEdit(claimant).expect(200);
  });

  test('keeps the existing owner when a second claim is approved', async () => {
    const owned = await createOwnedStand();
    const claim = await createTestClaim(owned.stand, claimant);

    await applyDecision(`claims/${claim.id}/approve`);

    await sendOwnerEdit(owned.owner, owned.stand.id).expect(200);
  });

  test('grants no ownership to a rejected claimant', async () => {
    const claim = await createTestClaim(stand, claimant);

    await applyDecision(`claims/${claim.id}/reject`);

    expect((await fetchStand(stand)).hasOwner).toBe(false);
  });

  test('shows the reason for a rejection to the claimant', async () => {
    const claim = await createTestClaim(stand, claimant);

    await applyDecision(`claims/${claim.id}/reject`);

    expect((await fetchSubmissions(claimant)).items).toMatchObject([
      { status: 'rejected', checkReason: REASON },
    ]);
  });

  test.each(['approve', 'reject'])('deletes the proof photo on %s', async (action) => {
    const claim = await createTestClaim(stand, claimant);
    const photo = await createTestPhoto(stand, claimant, { claimId: claim.id });

    await applyDecision(`claims/${claim.id}/${action}`);

    expect(await readRow('photos', photo.id)).toBeUndefined();
  });
});

describe('POST /moderation/stands/:id/revoke-owner', () => {
  beforeEach(async () => {
    const claim = await createTestClaim(stand, claimant);
    await applyDecision(`claims/${claim.id}/approve`);
  });

  function sendRevocation() {
    return sendDecision(`stands/${stand.id}/revoke-owner`, { userId: claimant.id, reason: REASON });
  }

  test('ends the right to edit', async () => {
    await sendRevocation();

    await sendOwnerEdit(claimant).expect(403);
  });

  test('shows the reason to the former owner', async () => {
    await sendRevocation();

    expect((await fetchSubmissions(claimant)).items).toMatchObject([
      { status: 'rejected', checkReason: REASON },
    ]);
  });

  test('returns 409 when the user is no longer an owner', async () => {
    await sendRevocation();

    expect((await sendRevocation()).status).toBe(409);
  });
});

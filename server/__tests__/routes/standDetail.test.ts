import { randomUUID } from 'node:crypto';
import { subDays, subHours } from 'date-fns';
import {
  createHiddenStand,
  createMergedStand,
  createOwnedStand,
  createTestCheckIn,
  createTestClaim,
  createTestGoodsItem,
  createTestPhoto,
  createTestStand,
  createTestUpdate,
  createTestUser,
} from '../support/builders';
import { requestAs, requestAsGuest, setUpTestServer } from '../support/testServer';

setUpTestServer();

describe('GET /stands/:id', () => {
  test('returns the visit details', async () => {
    const details = { payment: ['cash'], selfServe: true, parkingNote: 'Gravel pull-off' };
    const stand = await createTestStand(details);

    const response = await requestAsGuest().get(`/stands/${stand.id}`);

    expect(response.body).toMatchObject({ id: stand.id, status: 'approved', ...details });
  });

  test('returns goods items in creation order with their stock flags', async () => {
    const stand = await createTestStand();
    await createTestGoodsItem(stand, { name: 'Duck eggs', inStock: false });
    await createTestGoodsItem(stand, { name: 'Brown eggs' });

    const response = await requestAsGuest().get(`/stands/${stand.id}`);

    expect(response.body.goods).toMatchObject([
      { name: 'Duck eggs', inStock: false },
      { name: 'Brown eggs', inStock: true },
    ]);
  });

  test('returns the last 5 updates, newest first', async () => {
    const { stand, owner } = await createOwnedStand();
    for (const ageHours of [3, 1, 6, 2, 5, 4]) {
      const effectiveAt = subHours(new Date(), ageHours);
      await createTestUpdate(stand, owner, { text: `${ageHours}h`, effectiveAt });
    }

    const response = await requestAsGuest().get(`/stands/${stand.id}`);

    expect(response.body.updates.map(({ text }) => text)).toEqual(['1h', '2h', '3h', '4h', '5h']);
  });

  test('omits a pending photo for another user', async () => {
    const stand = await createTestStand();
    await createTestPhoto(stand, await createTestUser(), { status: 'pending' });

    const response = await requestAs(await createTestUser()).get(`/stands/${stand.id}`);

    expect(response.body.photos).toEqual([]);
  });

  test('includes a pending photo for its uploader', async () => {
    const stand = await createTestStand();
    const uploader = await createTestUser();
    await createTestPhoto(stand, uploader, { status: 'pending' });

    const response = await requestAs(uploader).get(`/stands/${stand.id}`);

    expect(response.body.photos).toMatchObject([{ status: 'pending', isAuthor: true }]);
  });

  test('omits a proof photo from the gallery', async () => {
    const stand = await createTestStand();
    const claimant = await createTestUser();
    const claim = await createTestClaim(stand, claimant);
    await createTestPhoto(stand, claimant, { claimId: claim.id });

    const response = await requestAs(claimant).get(`/stands/${stand.id}`);

    expect(response.body.photos).toEqual([]);
  });

  test('returns an update without its pending photo', async () => {
    const { stand, owner } = await createOwnedStand();
    const update = await createTestUpdate(stand, owner);
    await createTestPhoto(stand, owner, { updateId: update.id, status: 'pending' });

    const response = await requestAsGuest().get(`/stands/${stand.id}`);

    expect(response.body.updates).toMatchObject([{ id: update.id, photoId: null, photo: null }]);
  });

  test('returns a rejected update with its reason to its author', async () => {
    const { stand, owner } = await createOwnedStand();
    const rejection = { status: 'rejected', checkReason: 'This is spam.' };
    await createTestUpdate(stand, owner, rejection);

    const response = await requestAs(owner).get(`/stands/${stand.id}`);

    expect(response.body.updates).toMatchObject([rejection]);
  });

  test('marks the earlier of one visitor’s two closed check-ins as repeated', async () => {
    const stand = await createTestStand();
    const visitor = await createTestUser();
    await createTestCheckIn(stand, visitor, { isOpen: false });
    await createTestCheckIn(stand, visitor, { isOpen: false, effectiveAt: subDays(new Date(), 2) });

    const response = await requestAsGuest().get(`/stands/${stand.id}`);

    expect(response.body.recentCheckIns.map(({ isRepeated }) => isRepeated)).toEqual([
      undefined,
      true,
    ]);
  });

  test('omits a check-in older than 14 days', async () => {
    const stand = await createTestStand();
    await createTestCheckIn(stand, await createTestUser(), {
      effectiveAt: subDays(new Date(), 15),
    });

    const response = await requestAsGuest().get(`/stands/${stand.id}`);

    expect(response.body.recentCheckIns).toEqual([]);
  });

  test('contains no user id or email', async () => {
    const submitter = await createTestUser();
    const { stand, owner } = await createOwnedStand({ createdBy: submitter.id });
    await createTestUpdate(stand, owner);
    await createTestPhoto(stand, submitter);
    await createTestCheckIn(stand, submitter);

    const response = await requestAsGuest().get(`/stands/${stand.id}`).expect(200);

    expect(response.text).not.toMatch(new RegExp(`${submitter.id}|${owner.id}|@`));
  });

  test('sets isOwner for an owner', async () => {
    const { stand, owner } = await createOwnedStand();

    const response = await requestAs(owner).get(`/stands/${stand.id}`);

    expect(response.body.isOwner).toBe(true);
  });

  test('returns the target stand for a merged id', async () => {
    const targetStand = await createTestStand();
    const mergedStand = await createMergedStand(targetStand);

    const response = await requestAsGuest().get(`/stands/${mergedStand.id}`);

    expect(response.body.id).toBe(targetStand.id);
  });

  test('returns a pending stand to its submitter', async () => {
    const submitter = await createTestUser();
    const stand = await createTestStand({ status: 'pending', createdBy: submitter.id });

    const response = await requestAs(submitter).get(`/stands/${stand.id}`);

    expect(response.body.status).toBe('pending');
  });

  test('returns 404 for a pending stand of another user', async () => {
    const submitter = await createTestUser();
    const stand = await createTestStand({ status: 'pending', createdBy: submitter.id });

    await requestAs(await createTestUser())
      .get(`/stands/${stand.id}`)
      .expect(404);
  });

  test('returns 404 for a hidden stand to its submitter', async () => {
    const submitter = await createTestUser();
    const stand = await createHiddenStand({ createdBy: submitter.id });

    await requestAs(submitter).get(`/stands/${stand.id}`).expect(404);
  });

  test('returns 404 for an unknown id', async () => {
    await requestAsGuest().get(`/stands/${randomUUID()}`).expect(404);
  });

  test('returns 400 that names a malformed id', async () => {
    const response = await requestAsGuest().get('/stands/42').expect(400);

    expect(response.body.error.message).toBe('id must be a UUID; received "42"');
  });
});

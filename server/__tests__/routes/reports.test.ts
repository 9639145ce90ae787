import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns';
import {
  createMergedStand,
  createTestClaim,
  createTestPhoto,
  createTestReport,
  createTestStand,
  createTestUser,
} from '../support/builders';
import {
  applyDecision,
  createContent,
  fetchQueue,
  HELD,
  postReportAsNewUser,
  sendDecision,
} from '../support/moderation';
import { postReport } from '../support/requests';
import { requestAs, setUpTestServer } from '../support/testServer';

setUpTestServer();

let stand;
let reporter;

beforeEach(async () => {
  stand = await createTestStand();
  reporter = await createTestUser();
});

function postOwnReport(fields = {}) {
  return postReport(reporter, { targetId: stand.id, ...fields });
}

describe('POST /reports', () => {
  test.each(['stand', 'photo', 'update'])('creates an open report on a %s', async (type) => {
    const content = await createContent(type);

    const response = await postOwnReport({ ...content.target, note: 'Out of date.' }).expect(201);

    expect(response.body).toMatchObject({
      ...content.target,
      standId: content.stand.id,
      note: 'Out of date.',
      status: 'open',
    });
  });

  test.each(['stand', 'photo', 'update'])('returns 404 for a held %s', async (type) => {
    const content = await createContent(type, HELD);

    await postOwnReport(content.target).expect(404);
  });

  test.each(['stand', 'photo', 'update'])('returns 404 for an unknown %s', async (targetType) => {
    await postOwnReport({ targetType, targetId: randomUUID() }).expect(404);
  });

  test('returns 404 for a proof photo', async () => {
    const claimant = await createTestUser();
    const claim = await createTestClaim(stand, claimant);
    const photo = await createTestPhoto(stand, claimant, { claimId: claim.id });

    await postOwnReport({ targetType: 'photo', targetId: photo.id }).expect(404);
  });

  test('refuses a second open report on the target', async () => {
    await postOwnReport();

    const response = await postOwnReport({ reason: 'unsafe' });

    expect(response.body.error.code).toBe('already_reported');
  });

  test('accepts a new report after a dismissal', async () => {
    await createTestReport(stand, reporter, { status: 'dismissed' });

    await postOwnReport().expect(201);
  });

  test('returns 200 for a replay after the stand was hidden', async () => {
    const id = randomUUID();
    await postOwnReport({ id });
    await applyDecision(`stands/${stand.id}/hide`);

    await postOwnReport({ id }).expect(200);
  });

  test('refuses the id of another user’s report', async () => {
    const { body: otherReport } = await postReportAsNewUser({ targetId: stand.id });

    const response = await postOwnReport({ id: otherReport.id });

    expect(response.body.error.code).toBe('id_conflict');
  });

  test('reports the target of a merged stand', async () => {
    const mergedStand = await createMergedStand(stand);

    const response = await postOwnReport({ targetId: mergedStand.id });

    expect(response.body).toMatchObject({ targetId: stand.id, standId: stand.id });
  });
});

describe('a duplicate report', () => {
  test('stores the other stand', async () => {
    const otherStand = await createTestStand();

    const response = await postOwnReport({ reason: 'duplicate', duplicateOfId: otherStand.id });

    expect(response.body.duplicateOfId).toBe(otherStand.id);
  });

  test('returns 400 without the other stand', async () => {
    await postOwnReport({ reason: 'duplicate' }).expect(400);
  });

  test('returns 400 when the other stand is the target', async () => {
    await postOwnReport({ reason: 'duplicate', duplicateOfId: stand.id }).expect(400);
  });

  test('returns 404 when the other stand is unknown', async () => {
    await postOwnReport({ reason: 'duplicate', duplicateOfId: randomUUID() }).expect(404);
  });

  test('is resolved at once when the two stands are already merged', async () => {
    const mergedStand = await createMergedStand(stand);

    const response = await postOwnReport({ reason: 'duplicate', duplicateOfId: mergedStand.id });

    expect(response.body.status).toBe('resolved');
  });
});

describe('GET /me/reports', () => {
  test('returns only the caller’s reports', async () => {
    const report = await createTestReport(stand, reporter);
    await postReportAsNewUser({ targetId: stand.id });

    const response = await requestAs(reporter).get('/me/reports');

    expect(response.body.items).toMatchObject([{ id: report.id, standName: stand.name }]);
  });

  test.each([
    ['approve', 'resolved'],
    ['reject', 'dismissed'],
  ])('shows the outcome of %s as %s', async (action, status) => {
    const report = await createTestReport(stand, reporter);
    await applyDecision(`reports/${report.id}/${action}`);

    const response = await requestAs(reporter).get('/me/reports');

    expect(response.body.items).toMatchObject([{ status }]);
  });

  test('pages from newest to oldest', async () => {
    const olderReport = await createTestReport(stand, reporter, {
      createdAt: subHours(new Date(), 1),
    });
    await createTestReport(await createTestStand(), reporter);
    const { nextCursor } = (await requestAs(reporter).get('/me/reports?limit=1')).body;

    const response = await requestAs(reporter).get(`/me/reports?cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ id: olderReport.id }], nextCursor: null });
  });
});

describe('deleting reported content', () => {
  test('removes the reports on a photo from the queue', async () => {
    const photo = await createContent('photo');
    await postOwnReport(photo.target).expect(201);

    await requestAs(photo.author).delete(`/photos/${photo.id}`);

    expect(await fetchQueue('reports')).toEqual([]);
  });

  test('removes the reports on an update from the queue', async () => {
    const update = await createContent('update');
    await postOwnReport(update.target).expect(201);

    await requestAs(update.author).delete(`/stands/${update.stand.id}/updates/${update.id}`);

    expect(await fetchQueue('reports')).toEqual([]);
  });

  test('returns 409 for a later decision on the report', async () => {
    const photo = await createContent('photo');
    const { body: report } = await postOwnReport(photo.target);
    await requestAs(photo.author).delete(`/photos/${photo.id}`);

    const response = await sendDecision(`reports/${report.id}/approve`);

    expect(response.status).toBe(409);
  });
});

import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns';
import {
  createHiddenStand,
  createMergedStand,
  createOwnedStand,
  createTestClaim,
  createTestModerator,
  createTestPhoto,
  createTestStand,
  createTestUser,
} from '../support/builders';
import {
  createContent,
  createOpenReport,
  fetchQueue,
  HELD,
  reportContent,
} from '../support/moderation';
import { requestAs, setUpTestServer } from '../support/testServer';

setUpTestServer();

let moderator;

beforeEach(async () => {
  moderator = await createTestModerator();
});

describe.each([
  ['held', (heldAt) => createTestStand({ ...HELD, heldAt })],
  [
    'claims',
    async (createdAt) => createTestClaim(await createTestStand(), moderator, { createdAt }),
  ],
  ['reports', async (createdAt) => createOpenReport(await createTestStand(), { createdAt })],
  ['hidden', (hiddenAt) => createHiddenStand({ hiddenAt })],
  ['suspended', (suspendedAt) => createTestUser({ suspendedAt, suspensionReason: 'Spam.' })],
])('the %s list', (name, createItem) => {
  const path = `/moderation/${name}`;

  test('pages through items with equal timestamps without a gap or a repeat', async () => {
    const timestamp = new Date();
    const items = await Promise.all([1, 2, 3].map(() => createItem(timestamp)));

    const { body: firstPage } = await requestAs(moderator).get(path).query({ limit: 2 });
    const { body: lastPage } = await requestAs(moderator)
      .get(path)
      .query({ cursor: firstPage.nextCursor });

    const ids = [...firstPage.items, ...lastPage.items].map((item) => item.id);
    expect(ids.sort()).toEqual(items.map((item) => item.id).sort());
  });

  test('is counted by GET /moderation/counts', async () => {
    await createItem(new Date());

    const response = await requestAs(moderator).get('/moderation/counts');

    expect(response.body).toEqual({
      held: 0,
      claims: 0,
      reports: 0,
      hidden: 0,
      suspended: 0,
      [name]: 1,
    });
  });

  test('returns 400 for a malformed cursor', async () => {
    await requestAs(moderator).get(path).query({ cursor: 'abc' }).expect(400);
  });
});

describe('GET /moderation/held', () => {
  test.each(['stand', 'photo', 'update'])(
    'returns a %s with its reason and author',
    async (type) => {
      const content = await createContent(type, HELD);

      expect(await fetchQueue('held')).toMatchObject([
        {
          id: content.id,
          itemType: type,
          checkReason: HELD.checkReason,
          author: { id: content.author.id },
          stand: { id: content.stand.id },
          [type]: { id: content.id },
        },
      ]);
    },
  );

  test('orders items of all types oldest first', async () => {
    await createContent('stand', { ...HELD, heldAt: subHours(new Date(), 2) });
    await createContent('photo', { ...HELD, heldAt: subHours(new Date(), 1) });
    await createContent('update', { ...HELD, heldAt: subHours(new Date(), 3) });

    const items = await fetchQueue('held');

    expect(items.map((item) => item.itemType)).toEqual(['update', 'stand', 'photo']);
  });

  test('omits an item whose automatic check has not run', async () => {
    await createTestStand({ status: 'pending' });

    expect(await fetchQueue('held')).toEqual([]);
  });

  test('returns the stand that a held stand may duplicate', async () => {
    const original = await createTestStand({ address: '4 Orchard Lane' });
    await createTestStand({ ...HELD, duplicateOfId: original.id });

    expect(await fetchQueue('held')).toMatchObject([
      { duplicateOf: { id: original.id, address: '4 Orchard Lane' } },
    ]);
  });

  test('follows a merge of the stand that a held stand may duplicate', async () => {
    const target = await createTestStand();
    await createTestStand({ ...HELD, duplicateOfId: (await createMergedStand(target)).id });

    expect(await fetchQueue('held')).toMatchObject([{ duplicateOf: { id: target.id } }]);
  });
});

describe('GET /moderation/claims', () => {
  test('returns a claim with its claimant, proof photo and the current owners', async () => {
    const { stand, owner } = await createOwnedStand();
    const claimant = await createTestUser();
    const claim = await createTestClaim(stand, claimant);
    const photo = await createTestPhoto(stand, claimant, { claimId: claim.id });

    expect(await fetchQueue('claims')).toMatchObject([
      {
        statement: claim.statement,
        claimant: { id: claimant.id },
        proofPhotoId: photo.id,
        proofPhoto: { id: photo.id },
        stand: { owners: [{ id: owner.id }] },
      },
    ]);
  });
});

describe('GET /moderation/reports', () => {
  test('orders private and unsafe reports first, then oldest first', async () => {
    const ageHoursByReason = { private: 1, unsafe: 2, incorrect: 3, inappropriate: 4 };
    for (const [reason, ageHours] of Object.entries(ageHoursByReason)) {
      await createOpenReport(await createTestStand(), {
        reason,
        createdAt: subHours(new Date(), ageHours),
      });
    }

    const items = await fetchQueue('reports');

    expect(items.map((item) => item.reason)).toEqual([
      'unsafe',
      'private',
      'inappropriate',
      'incorrect',
    ]);
  });

  test.each(['stand', 'photo', 'update'])('returns a reported %s with its author', async (type) => {
    const content = await createContent(type);
    await reportContent(content, ['inappropriate']);

    expect(await fetchQueue('reports')).toMatchObject([
      { [type]: { id: content.id }, author: { id: content.author.id } },
    ]);
  });

  test('counts the open reports on the same target', async () => {
    await reportContent(await createContent('stand'), ['incorrect', 'unsafe']);

    expect(await fetchQueue('reports')).toMatchObject([
      { openReportCount: 2 },
      { openReportCount: 2 },
    ]);
  });

  test('returns both stands of a duplicate report', async () => {
    const [stand, otherStand] = [await createTestStand(), await createTestStand()];
    await createOpenReport(stand, { reason: 'duplicate', duplicateOfId: otherStand.id });

    expect(await fetchQueue('reports')).toMatchObject([
      { stand: { id: stand.id }, duplicateOf: { id: otherStand.id } },
    ]);
  });

  test('does not identify the reporter', async () => {
    const report = await createOpenReport(await createTestStand());

    const [item] = await fetchQueue('reports');

    expect(JSON.stringify(item)).not.toContain(report.reporterId);
  });
});

describe('GET /moderation/stands/:id', () => {
  test('returns the owners without their emails', async () => {
    const { stand, owner } = await createOwnedStand();

    const response = await requestAs(moderator).get(`/moderation/stands/${stand.id}`);

    expect(response.body.owners).toEqual([
      { id: owner.id, displayName: 'Hazel', isSuspended: false },
    ]);
  });

  test('returns text with JSON syntax unchanged', async () => {
    const texts = { name: 'Eggs "}, {\\', address: '{"status": 1}' };
    const stand = await createHiddenStand(texts);

    const response = await requestAs(moderator).get(`/moderation/stands/${stand.id}`);

    expect(response.body).toMatchObject({ ...texts, status: 'hidden' });
  });

  test('returns 404 for an unknown stand', async () => {
    await requestAs(moderator).get(`/moderation/stands/${randomUUID()}`).expect(404);
  });
});

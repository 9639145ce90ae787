import { randomUUID } from 'node:crypto';
import {
  createHiddenStand,
  createTestClaim,
  createTestModerator,
  createTestStand,
  createTestUser,
} from '../support/builders';
import {
  applyDecision,
  createContent,
  createOpenReport,
  fetchQueue,
  HELD,
  REASON,
  reportContent,
  sendDecision,
} from '../support/moderation';
import { fetchStand, fetchSubmissions, getSortedStatuses } from '../support/requests';
import { countRows, readRow } from '../support/storedData';
import { queryRows, requestAs, setUpTestServer } from '../support/testServer';

setUpTestServer();

describe.each([
  ['stands', () => createContent('stand', HELD)],
  ['photos', () => createContent('photo', HELD)],
  ['updates', () => createContent('update', HELD)],
  ['claims', async () => createTestClaim(await createTestStand(), await createTestUser())],
  ['reports', async () => createOpenReport(await createTestStand())],
])('a decision on %s', (collection, createItem) => {
  async function sendSimultaneousDecisions() {
    const { id } = await createItem();
    return Promise.all([
      sendDecision(`${collection}/${id}/approve`),
      sendDecision(`${collection}/${id}/reject`),
    ]);
  }

  test('returns 409 to one of two simultaneous moderators', async () => {
    expect(getSortedStatuses(await sendSimultaneousDecisions())).toEqual([204, 409]);
  });

  test('is recorded once for two simultaneous moderators', async () => {
    await sendSimultaneousDecisions();

    expect(await countRows('moderation_decisions')).toBe(1);
  });

  test('is recorded with its moderator, reason and time', async () => {
    const { id } = await createItem();
    const moderator = await createTestModerator();

    await requestAs(moderator)
      .post(`/moderation/${collection}/${id}/reject`)
      .send({ reason: REASON });

    expect(await queryRows('SELECT * FROM moderation_decisions')).toMatchObject([
      {
        moderator_id: moderator.id,
        subject_id: id,
        action: 'reject',
        reason: REASON,
        created_at: expect.any(String),
      },
    ]);
  });

  test('returns 400 for a rejection with a blank reason', async () => {
    const { id } = await createItem();

    expect((await sendDecision(`${collection}/${id}/reject`, { reason: ' ' })).status).toBe(400);
  });

  test('returns 404 for an unknown id', async () => {
    expect((await sendDecision(`${collection}/${randomUUID()}/approve`)).status).toBe(404);
  });
});

describe('a decision on a held item', () => {
  test.each(['stand', 'photo', 'update'])('approves a %s', async (type) => {
    const { id, table } = await createContent(type, HELD);

    await applyDecision(`${type}s/${id}/approve`);

    expect(await readRow(table, id)).toMatchObject({
      status: 'approved',
      held_at: null,
      check_reason: null,
    });
  });

  test.each(['stand', 'photo', 'update'])('rejects a %s', async (type) => {
    const { id, table } = await createContent(type, HELD);

    await applyDecision(`${type}s/${id}/reject`);

    expect(await readRow(table, id)).toMatchObject({
      status: 'rejected',
      held_at: null,
      check_reason: REASON,
    });
  });

  test.each(['stand', 'photo'])('shows the reason to the submitter of a %s', async (type) => {
    const { id, author } = await createContent(type, HELD);
    await applyDecision(`${type}s/${id}/reject`);

    expect((await fetchSubmissions(author)).items).toMatchObject([{ id, checkReason: REASON }]);
  });

  test('cannot approve an item before its automatic check', async () => {
    const { id } = await createContent('photo', { status: 'pending' });

    expect((await sendDecision(`photos/${id}/approve`)).status).toBe(409);
  });
});

describe('approving a report', () => {
  test.each([
    ['unsafe', 'stand', 'hidden'],
    ['private', 'stand', 'hidden'],
    ['inappropriate', 'stand', 'hidden'],
    ['private', 'photo', 'rejected'],
    ['inappropriate', 'update', 'rejected'],
    ['incorrect', 'stand', 'approved'],
    ['incorrect', 'photo', 'approved'],
  ])('with the reason %s leaves a %s %s', async (reason, type, status) => {
    const content = await createContent(type);
    const [report] = await reportContent(content, [reason]);

    await applyDecision(`reports/${report.id}/approve`);

    expect(await readRow(content.table, content.id)).toMatchObject({ status });
  });

  test.each([
    ['private', true],
    ['unsafe', false],
  ])('with the reason %s sets is_hidden_as_private to %s', async (reason, expectedValue) => {
    const stand = await createTestStand();
    const report = await createOpenReport(stand, { reason });

    await applyDecision(`reports/${report.id}/approve`);

    expect((await readRow('stands', stand.id)).is_hidden_as_private).toBe(expectedValue);
  });

  test('does not remove the target after the report was dismissed', async () => {
    const stand = await createTestStand();
    const report = await createOpenReport(stand, { reason: 'unsafe' });
    await applyDecision(`reports/${report.id}/reject`);

    await sendDecision(`reports/${report.id}/approve`);

    expect((await fetchStand(stand)).status).toBe('approved');
  });
});

describe('Hide and Restore', () => {
  test('lists a hidden stand with the moderator’s reason', async () => {
    const stand = await createTestStand();

    await applyDecision(`stands/${stand.id}/hide`);

    expect(await fetchQueue('hidden')).toMatchObject([
      { id: stand.id, hiddenBy: 'moderator', hiddenReason: REASON },
    ]);
  });

  test('returns 409 for a second Hide', async () => {
    const stand = await createHiddenStand();

    expect((await sendDecision(`stands/${stand.id}/hide`)).status).toBe(409);
  });

  test('restores the stand unchanged, freshness included', async () => {
    const stand = await createTestStand({ updatedAt: '2026-01-01T00:00:00Z' });
    const expectedStand = await fetchStand(stand);
    await applyDecision(`stands/${stand.id}/hide`);

    await applyDecision(`stands/${stand.id}/restore`);

    expect(await fetchStand(stand)).toEqual(expectedStand);
  });

  test.each(['approved', 'pending', 'rejected'])(
    'returns 409 for Restore of a stand that is %s',
    async (status) => {
      const stand = await createTestStand({ status });

      expect((await sendDecision(`stands/${stand.id}/restore`)).status).toBe(409);
    },
  );

  test('records both decisions', async () => {
    const stand = await createTestStand();

    await applyDecision(`stands/${stand.id}/hide`);
    await applyDecision(`stands/${stand.id}/restore`);

    expect(await queryRows('SELECT action FROM moderation_decisions ORDER BY id')).toEqual([
      { action: 'hide' },
      { action: 'restore' },
    ]);
  });
});

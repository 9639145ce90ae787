import {
  applyDecision,
  createContent,
  fetchQueue,
  postReportAsNewUser,
  reportContent,
} from '../support/moderation';
import { fetchStand } from '../support/requests';
import { readRow } from '../support/storedData';
import { queryRows, setUpTestServer } from '../support/testServer';

const THREE_INCORRECT = ['incorrect', 'incorrect', 'incorrect'];

setUpTestServer();

async function readStatus(content) {
  return (await readRow(content.table, content.id)).status;
}

describe.each([
  ['stand', 'hidden', 'hidden'],
  ['photo', 'pending', 'rejected'],
  ['update', 'pending', 'rejected'],
])('a reported %s', (type, hiddenStatus, removedStatus) => {
  let content;

  beforeEach(async () => {
    content = await createContent(type);
  });

  test('stays approved with two open reports', async () => {
    await reportContent(content, ['unsafe', 'private']);

    expect(await readStatus(content)).toBe('approved');
  });

  test('stays approved when two of its three reporters have deleted their accounts', async () => {
    await reportContent(content, ['incorrect', 'incorrect']);
    await queryRows('DELETE FROM users WHERE id IN (SELECT reporter_id FROM reports)');

    await reportContent(content, ['incorrect']);

    expect(await readStatus(content)).toBe('approved');
  });

  test('stays hidden for a private report that arrived after it was hidden', async () => {
    const [first, second] = await reportContent(content, [...THREE_INCORRECT, 'private']);

    await applyDecision(`reports/${first.id}/reject`);
    await applyDecision(`reports/${second.id}/reject`);

    expect(await readStatus(content)).toBe(hiddenStatus);
  });

  test('is hidden by three simultaneous reports', async () => {
    await Promise.all(
      [1, 2, 3].map(() => postReportAsNewUser({ ...content.target, reason: 'unsafe' })),
    );

    expect(await readStatus(content)).toBe(hiddenStatus);
  });

  test('does not count a dismissed report', async () => {
    const [report] = await reportContent(content, ['incorrect', 'incorrect']);
    await applyDecision(`reports/${report.id}/reject`);

    await reportContent(content, ['incorrect']);

    expect(await readStatus(content)).toBe('approved');
  });

  test.each(['approve', 'reject'])(
    'is restored when %s leaves two open reports',
    async (action) => {
      const [report] = await reportContent(content, THREE_INCORRECT);

      await applyDecision(`reports/${report.id}/${action}`);

      expect(await readRow(content.table, content.id)).toMatchObject({
        status: 'approved',
        held_at: null,
        check_reason: null,
      });
    },
  );

  test.each(['private', 'unsafe'])('stays hidden while a %s report is open', async (reason) => {
    const [report] = await reportContent(content, ['incorrect', 'incorrect', reason]);

    await applyDecision(`reports/${report.id}/reject`);

    expect(await readStatus(content)).toBe(hiddenStatus);
  });

  test('stays removed by an approved report when the others are dismissed', async () => {
    const [approvedReport, ...otherReports] = await reportContent(content, [
      'inappropriate',
      'incorrect',
      'incorrect',
    ]);
    await applyDecision(`reports/${approvedReport.id}/approve`);

    for (const report of otherReports) {
      await applyDecision(`reports/${report.id}/reject`);
    }

    expect(await readStatus(content)).toBe(removedStatus);
  });
});

describe.each(['photo', 'update'])('a %s that reports withdrew', (type) => {
  let content;
  let reports;

  beforeEach(async () => {
    content = await createContent(type);
    reports = await reportContent(content, THREE_INCORRECT);
  });

  test('leaves its stand public without it', async () => {
    expect(await fetchStand(content.stand)).toMatchObject({
      status: 'approved',
      photos: [],
      updates: [],
    });
  });

  test('is in the held queue', async () => {
    expect(await fetchQueue('held')).toMatchObject([{ id: content.id, itemType: type }]);
  });

  test.each([
    ['dismissed', 'approve'],
    ['resolved', 'reject'],
  ])('has its reports %s on %s', async (status, action) => {
    await applyDecision(`${type}s/${content.id}/${action}`);

    const rows = await Promise.all(reports.map((report) => readRow('reports', report.id)));
    expect(rows).toMatchObject([{ status }, { status }, { status }]);
  });
});

describe('a stand that reports hid', () => {
  let content;
  let reports;

  beforeEach(async () => {
    content = await createContent('stand');
    reports = await reportContent(content, THREE_INCORRECT);
  });

  test('is in the hidden list', async () => {
    expect(await fetchQueue('hidden')).toMatchObject([{ id: content.id, hiddenBy: 'reports' }]);
  });

  test('is not restored automatically once a moderator has hidden it too', async () => {
    await applyDecision(`stands/${content.id}/hide`);

    await applyDecision(`reports/${reports[0].id}/reject`);

    expect(await readStatus(content)).toBe('hidden');
  });

  test('has its reports dismissed by Restore', async () => {
    await applyDecision(`stands/${content.id}/restore`);

    expect(await readRow('reports', reports[0].id)).toMatchObject({ status: 'dismissed' });
  });

  test('is not hidden again by one report after Restore', async () => {
    await applyDecision(`stands/${content.id}/restore`);

    await reportContent(content, ['incorrect']);

    expect(await readStatus(content)).toBe('approved');
  });
});

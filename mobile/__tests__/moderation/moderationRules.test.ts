import { shareItemsById } from '../../src/utils/moderation/itemSharing';
import {
  buildHeldItemVerdicts,
  buildReportVerdicts,
} from '../../src/utils/moderation/queueVerdicts';
import { buildPage } from '../support/builders';
import {
  buildHeldStand,
  buildHiddenStand,
  buildMember,
  buildModerationStand,
  buildQueuedReport,
} from '../support/moderationBuilders';

test.each([
  ['stand', 'stands'],
  ['photo', 'photos'],
  ['update', 'updates'],
])('a held %s is decided in the %s collection', (itemType, expectedCollection) => {
  const { approval } = buildHeldItemVerdicts({ ...buildHeldStand(), itemType });

  expect(approval.request.collection).toBe(expectedCollection);
});

describe('buildReportVerdicts', () => {
  const ownedStand = buildModerationStand({ owners: [buildMember()] });

  test.each([
    ['Hides the stand', { reason: 'private' }],
    ['Removes the photo for good', { reason: 'inappropriate', targetType: 'photo' }],
    ['Shows the note to the owners', { stand: ownedStand, note: 'Closes at 5.' }],
    ['no owner to tell', { note: 'Closes at 5.' }],
  ])('states the approval’s consequence "%s"', (expectedText, fields) => {
    const { approval } = buildReportVerdicts(buildQueuedReport(fields));

    expect(approval.consequence).toContain(expectedText);
  });

  test.each([
    ['unsafe', 'stand', true],
    ['unsafe', 'photo', false],
    ['incorrect', 'stand', false],
  ])('approval of an %s %s report unlists the stand: %s', (reason, targetType, isUnlisted) => {
    const { approval } = buildReportVerdicts(buildQueuedReport({ reason, targetType }));

    expect(Boolean(approval.affectedStand.isUnlisted)).toBe(isUnlisted);
  });

  test('warns that a dismissal can republish an automatically hidden stand', () => {
    const report = buildQueuedReport({ stand: buildHiddenStand({ hiddenBy: 'reports' }) });

    expect(buildReportVerdicts(report).rejection.consequence).toContain('may become public again');
  });
});

describe('shareItemsById', () => {
  function buildPagedData(...pages) {
    return { pages: pages.map((items) => buildPage(items)), pageParams: [] };
  }

  test('keeps the identity of an item that moves to another page', () => {
    const item = { id: 'b' };

    const data = shareItemsById(
      buildPagedData([{ id: 'a' }], [item]),
      buildPagedData([{ id: 'b' }]),
    );

    expect(data.pages[0].items[0]).toBe(item);
  });

  test('takes the new fields of a changed item', () => {
    const data = shareItemsById(
      buildPagedData([{ id: 'a', count: 1 }]),
      buildPagedData([{ id: 'a', count: 2 }]),
    );

    expect(data.pages[0].items).toEqual([{ id: 'a', count: 2 }]);
  });
});

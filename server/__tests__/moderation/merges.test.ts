import { randomUUID } from 'node:crypto';
import {
  createHiddenStand,
  createMergedStand,
  createTestStand,
  createTestUser,
} from '../support/builders';
import { fetchQueue, HELD, postReportAsNewUser, sendDecision } from '../support/moderation';
import { fetchStand, getSortedStatuses, postPhoto } from '../support/requests';
import { queryRows, setUpTestServer } from '../support/testServer';

setUpTestServer();

let duplicate;
let target;
let user;

beforeEach(async () => {
  duplicate = await createTestStand({ name: 'Birch Hollow', parkingNote: 'By the barn' });
  target = await createTestStand();
  user = await createTestUser();
});

function sendMerge(fromStand = duplicate, toStand = target) {
  return sendDecision(`stands/${fromStand.id}/merge`, { targetStandId: toStand.id });
}

async function mergeStands(fromStand = duplicate) {
  expect((await sendMerge(fromStand)).status).toBe(204);
}

describe('the merged stand', () => {
  test('resolves to the target', async () => {
    await mergeStands();

    expect((await fetchStand(duplicate)).id).toBe(target.id);
  });

  test('leaves the fields of the target unchanged', async () => {
    const expectedStand = await fetchStand(target);

    await mergeStands();

    expect(await fetchStand(target)).toEqual(expectedStand);
  });

  test('redirects earlier merges to the target', async () => {
    const earlierDuplicate = await createMergedStand(duplicate);

    await mergeStands();

    expect((await fetchStand(earlierDuplicate)).id).toBe(target.id);
  });

  test('can be a held stand', async () => {
    await mergeStands(await createTestStand(HELD));

    expect(await fetchQueue('held')).toEqual([]);
  });

  test('can be a stand that three duplicate reports hid', async () => {
    const report = { targetId: duplicate.id, reason: 'duplicate', duplicateOfId: target.id };
    await Promise.all([1, 2, 3].map(() => postReportAsNewUser(report)));

    await mergeStands();

    expect(await fetchQueue('hidden')).toEqual([]);
  });

  test('redirects a queued photo to the target', async () => {
    await mergeStands();

    const response = await postPhoto(user, { standId: duplicate.id });

    expect(response.body.standId).toBe(target.id);
  });

  test('is recorded with its target', async () => {
    await mergeStands();

    expect(await queryRows('SELECT * FROM moderation_decisions')).toMatchObject([
      { action: 'merge', subject_id: duplicate.id, related_id: target.id },
    ]);
  });
});

describe('a refused merge', () => {
  test.each([
    ['the duplicate itself', () => duplicate],
    ['hidden', () => createHiddenStand()],
    ['held', () => createTestStand(HELD)],
    ['merged', () => createMergedStand(target)],
  ])('has a target that is %s', async (_, createTarget) => {
    const response = await sendMerge(duplicate, await createTarget());

    expect(response.body.error.code).toBe('invalid_merge_target');
  });

  test('has an unknown target', async () => {
    expect((await sendMerge(duplicate, { id: randomUUID() })).status).toBe(404);
  });

  test.each([
    ['merged', () => createMergedStand(target)],
    ['rejected', () => createTestStand({ status: 'rejected' })],
    ['hidden by a moderator', () => createHiddenStand()],
  ])('has a duplicate that is already %s', async (_, createDuplicate) => {
    const response = await sendMerge(await createDuplicate());

    expect(response.body.error.code).toBe('already_decided');
  });
});

describe('concurrent requests', () => {
  test('leave one approved stand when A merges into B while B merges into A', async () => {
    const responses = await Promise.all([
      sendMerge(duplicate, target),
      sendMerge(target, duplicate),
    ]);

    expect(getSortedStatuses(responses)).toEqual([204, 409]);
    expect(await queryRows('SELECT status FROM stands ORDER BY status')).toEqual([
      { status: 'approved' },
      { status: 'merged' },
    ]);
  });

  test('leave no open report on the duplicate', async () => {
    await Promise.all([
      postReportAsNewUser({ targetId: duplicate.id }),
      mergeStands(),
      postReportAsNewUser({ targetId: duplicate.id }),
    ]);

    expect(await fetchQueue('reports')).toMatchObject([
      { targetId: target.id },
      { targetId: target.id },
    ]);
  });
});

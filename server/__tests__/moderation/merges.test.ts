import { randomUUID } from 'node:crypto';
import {
  createHiddenStand,
  createMergedStand,
  createTestCheckIn,
  createTestClaim,
  createTestGoodsItem,
  createTestPhoto,
  createTestReport,
  createTestStand,
  createTestUpdate,
  createTestUser,
  insertRow,
} from '../support/builders';
import { createJpeg } from '../support/images';
import {
  createOpenReport,
  fetchQueue,
  fetchStand,
  getSortedStatuses,
  HELD,
  readRow,
  sendDecision,
  sendReport,
} from '../support/moderation';
import { queryRows, requestAs, setUpTestServer } from '../support/testServer';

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

function insertUserRow(table, stand, fields = {}) {
  return insertRow(table, { userId: user.id, standId: stand.id, ...fields });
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

  test('passes earlier merges on to the target', async () => {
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
    await Promise.all([1, 2, 3].map(() => sendReport(report)));

    await mergeStands();

    expect(await fetchQueue('hidden')).toEqual([]);
  });

  test('passes a queued photo on to the target', async () => {
    await mergeStands();

    const response = await requestAs(user)
      .post('/photos')
      .field('standId', duplicate.id)
      .attach('file', await createJpeg(), 'stand.jpg');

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
      sendReport({ targetId: duplicate.id }),
      mergeStands(),
      sendReport({ targetId: duplicate.id }),
    ]);

    expect(await fetchQueue('reports')).toMatchObject([
      { targetId: target.id },
      { targetId: target.id },
    ]);
  });
});

describe.each([
  ['favorites', {}],
  ['follows', {}],
  ['plan_stops', { date: '2027-06-05', stopOrder: 0 }],
])('a row of %s', (table, fields) => {
  test('moves to the target', async () => {
    await insertUserRow(table, duplicate, fields);

    await mergeStands();

    expect(await queryRows(`SELECT stand_id FROM ${table}`)).toEqual([{ stand_id: target.id }]);
  });

  test('is not duplicated for a user who has both stands', async () => {
    await insertUserRow(table, duplicate, fields);
    await insertUserRow(table, target, fields);

    await mergeStands();

    expect(await queryRows(`SELECT stand_id FROM ${table}`)).toEqual([{ stand_id: target.id }]);
  });
});

test('a plan with both stands keeps the lower order and the visited flag', async () => {
  await insertUserRow('plan_stops', duplicate, { date: '2027-06-05', stopOrder: 0, visited: true });
  await insertUserRow('plan_stops', target, { date: '2027-06-05', stopOrder: 2 });

  await mergeStands();

  expect(await queryRows('SELECT * FROM plan_stops')).toMatchObject([
    { stop_order: 0, visited: true },
  ]);
});

describe('the content of the duplicate', () => {
  test.each([
    ['photos', createTestPhoto],
    ['updates', createTestUpdate],
    ['recentCheckIns', createTestCheckIn],
  ])('appears in the target’s %s', async (field, createRow) => {
    await createRow(duplicate, user);

    await mergeStands();

    expect((await fetchStand(target))[field]).toHaveLength(1);
  });

  test('counts one check-in of a user who checked in at both stands', async () => {
    const effectiveAt = new Date();
    await createTestCheckIn(duplicate, user, { effectiveAt });
    await createTestCheckIn(target, user, { effectiveAt });

    await mergeStands();

    expect((await fetchStand(target)).recentCheckIns).toHaveLength(1);
  });

  test('adds only the goods items that the target lacks', async () => {
    await createTestGoodsItem(target, { name: 'Jalapeños' });
    await createTestGoodsItem(duplicate, { name: 'JALAPENOS' });
    await createTestGoodsItem(duplicate, { name: 'Duck eggs' });

    await mergeStands();

    expect((await fetchStand(target)).goods).toMatchObject([
      { name: 'Jalapeños' },
      { name: 'Duck eggs' },
    ]);
  });

  test('adds the category of a moved goods item to the target', async () => {
    await createTestGoodsItem(duplicate, { name: 'Raw honey', category: 'honey' });

    await mergeStands();

    expect((await fetchStand(target)).categories).toContain('honey');
  });
});

describe('an owner of the duplicate', () => {
  beforeEach(() => insertUserRow('stand_owners', duplicate));

  test('gets a pending claim instead of ownership', async () => {
    await mergeStands();

    expect(await fetchQueue('claims')).toMatchObject([
      { claimant: { id: user.id }, stand: { id: target.id, owners: [] } },
    ]);
  });

  test('gets no claim when they own the target', async () => {
    await insertUserRow('stand_owners', target);

    await mergeStands();

    expect(await fetchQueue('claims')).toEqual([]);
  });

  test('gets no second claim on the target', async () => {
    const claim = await createTestClaim(target, user);

    await mergeStands();

    expect(await fetchQueue('claims')).toMatchObject([{ id: claim.id }]);
  });
});

describe('a pending claim on the duplicate', () => {
  let claim;
  let proofPhoto;

  beforeEach(async () => {
    claim = await createTestClaim(duplicate, user);
    proofPhoto = await createTestPhoto(duplicate, user, { claimId: claim.id });
  });

  test('moves with its proof photo', async () => {
    await mergeStands();

    expect(await fetchQueue('claims')).toMatchObject([
      { id: claim.id, standId: target.id, proofPhoto: { id: proofPhoto.id, standId: target.id } },
    ]);
  });

  test('gives its proof photo to the same user’s claim on the target', async () => {
    const targetClaim = await createTestClaim(target, user);

    await mergeStands();

    expect(await fetchQueue('claims')).toMatchObject([
      { id: targetClaim.id, proofPhotoId: proofPhoto.id },
    ]);
  });

  test('is dropped when its user owns the target', async () => {
    await insertUserRow('stand_owners', target);

    await mergeStands();

    expect(await fetchQueue('claims')).toEqual([]);
  });
});

describe('an open report', () => {
  test('is resolved when it names the target as the original', async () => {
    const report = await createOpenReport(duplicate, {
      reason: 'duplicate',
      duplicateOfId: target.id,
    });

    await mergeStands();

    expect((await readRow('reports', report.id)).status).toBe('resolved');
  });

  test('is resolved when it names the duplicate as the original', async () => {
    const report = await createOpenReport(target, {
      reason: 'duplicate',
      duplicateOfId: duplicate.id,
    });

    await mergeStands();

    expect((await readRow('reports', report.id)).status).toBe('resolved');
  });

  test('on the duplicate moves to the target', async () => {
    await createOpenReport(duplicate);

    await mergeStands();

    expect(await fetchQueue('reports')).toMatchObject([
      { targetId: target.id, standId: target.id },
    ]);
  });

  test('on a photo moves with the photo', async () => {
    const photo = await createTestPhoto(duplicate, user);
    await createOpenReport(duplicate, { targetType: 'photo', targetId: photo.id });

    await mergeStands();

    expect(await fetchQueue('reports')).toMatchObject([{ targetId: photo.id, standId: target.id }]);
  });

  test('stays open only if it is the more urgent of one user’s two reports', async () => {
    await createTestReport(target, user, { reason: 'incorrect' });
    await createTestReport(duplicate, user, { reason: 'private' });

    await mergeStands();

    expect(await fetchQueue('reports')).toMatchObject([{ reason: 'private', targetId: target.id }]);
  });

  test('counts towards hiding the target', async () => {
    await Promise.all([duplicate, duplicate, target].map((stand) => createOpenReport(stand)));

    await mergeStands();

    expect(await fetchQueue('hidden')).toMatchObject([{ id: target.id, hiddenBy: 'reports' }]);
  });
});

import {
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
import { applyDecision, createOpenReport, fetchQueue } from '../support/moderation';
import { fetchStand } from '../support/requests';
import { readRow } from '../support/storedData';
import { queryRows, setUpTestServer } from '../support/testServer';

setUpTestServer();

let duplicate;
let target;
let user;

beforeEach(async () => {
  duplicate = await createTestStand();
  target = await createTestStand();
  user = await createTestUser();
});

function mergeStands() {
  return applyDecision(`stands/${duplicate.id}/merge`, { targetStandId: target.id });
}

function insertUserRow(table, stand, fields = {}) {
  return insertRow(table, { userId: user.id, standId: stand.id, ...fields });
}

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

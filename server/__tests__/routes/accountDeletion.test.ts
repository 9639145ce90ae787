import { getPhotoKey, PHOTO_VARIANTS } from '../../src/adapters/mediaStorage';
import {
  createTestCheckIn,
  createTestClaim,
  createTestPhoto,
  createTestReport,
  createTestStand,
  createTestUpdate,
  createTestUser,
  insertRow,
} from '../support/builders';
import { formatUtcDate } from '../support/dates';
import {
  dependencies,
  queryRows,
  requestAs,
  requestAsGuest,
  runJobs,
  setUpTestServer,
} from '../support/testServer';

setUpTestServer();

const PERSONAL_DATA_TABLES = [
  'blocks',
  'check_ins',
  'claims',
  'creations',
  'favorites',
  'follows',
  'photos',
  'plan_edits',
  'plan_stops',
  'reports',
  'sessions',
  'sign_in_codes',
  'stand_owners',
  'stand_updates',
  'stands',
  'users',
];

/** Creates a user with a row in each of `PERSONAL_DATA_TABLES`. */
async function createUserWithData() {
  const user = await createTestUser();
  const otherUser = await createTestUser();
  const stand = await createTestStand({ createdBy: user.id });
  for (const table of ['stand_owners', 'favorites', 'follows']) {
    await insertRow(table, { userId: user.id, standId: stand.id });
  }
  await insertRow('blocks', { userId: user.id, blockedUserId: otherUser.id });
  await insertRow('blocks', { userId: otherUser.id, blockedUserId: user.id });
  await createTestPhoto(stand, user, { updateId: (await createTestUpdate(stand, user)).id });
  await createTestPhoto(stand, user, { claimId: (await createTestClaim(stand, user)).id });
  await createTestReport(stand, user);
  await requestAs(user).post(`/stands/${stand.id}/check-ins`).send({ isOpen: true });
  await requestAs(user)
    .put(`/plans/${formatUtcDate()}`)
    .send({ stops: [{ standId: stand.id, order: 0 }] });
  await requestAsGuest().post('/auth/code').send({ email: user.email });
  return user;
}

/** Searches every column of every table for the user's id and email. */
async function findTablesReferringTo(user) {
  const tables = await queryRows(`SELECT tablename FROM pg_tables WHERE schemaname = 'public'`);
  const matchingNames = [];
  for (const { tablename } of tables) {
    const rows = await queryRows(
      `SELECT FROM ${tablename} AS entry WHERE entry::text LIKE ANY ($1)`,
      [[`%${user.id}%`, `%${user.email}%`]],
    );
    if (rows.length > 0) {
      matchingNames.push(tablename);
    }
  }
  return matchingNames.sort();
}

describe('DELETE /me', () => {
  test("leaves the user's id and email in no table", async () => {
    const user = await createUserWithData();

    await requestAs(user).delete('/me').expect(204);

    expect(await findTablesReferringTo(user)).toEqual([]);
  });

  test("keeps another user's rows in every table", async () => {
    const otherUser = await createUserWithData();

    await requestAs(await createUserWithData())
      .delete('/me')
      .expect(204);

    expect(await findTablesReferringTo(otherUser)).toEqual(PERSONAL_DATA_TABLES);
  });

  test("keeps the user's stands without a submitter", async () => {
    await requestAs(await createUserWithData()).delete('/me');

    expect(await queryRows('SELECT status, created_by FROM stands')).toEqual([
      { status: 'approved', created_by: null },
    ]);
  });

  test("keeps the user's reports without a reporter", async () => {
    await requestAs(await createUserWithData()).delete('/me');

    expect(await queryRows('SELECT status, reporter_id FROM reports')).toEqual([
      { status: 'open', reporter_id: null },
    ]);
  });

  test.each(PHOTO_VARIANTS)("deletes the %s file of the user's photo", async (variant) => {
    const user = await createTestUser();
    const { storagePath } = await createTestPhoto(await createTestStand(), user);

    await requestAs(user).delete('/me');
    await runJobs();

    expect(await dependencies.mediaStorage.readFile(getPhotoKey(storagePath, variant))).toBeNull();
  });

  test("removes the user's check-in from the stand's summary", async () => {
    const user = await createTestUser();
    const stand = await createTestStand();
    await createTestCheckIn(stand, user);

    await requestAs(user).delete('/me');

    const response = await requestAsGuest().get(`/stands/${stand.id}`).expect(200);
    expect(response.body).not.toHaveProperty('latestCheckIn');
  });

  test('deletes a suspended user', async () => {
    const user = await createTestUser({ suspendedAt: new Date(), suspensionReason: 'Spam' });

    await requestAs(user).delete('/me').expect(204);

    await requestAs(user).get('/me').expect(401);
  });
});

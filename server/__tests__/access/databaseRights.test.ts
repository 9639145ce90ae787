import {
  createOwnedStand,
  createTestClaim,
  createTestGoodsItem,
  createTestModerator,
  createTestPhoto,
  createTestReport,
  createTestUpdate,
  createTestUser,
} from '../support/builders';
import { dependencies, setUpTestServer } from '../support/testServer';

// SQLSTATE 42501, as Queryable reports it.
const REFUSAL = { code: 'forbidden' };

const OWNER_WRITES = [
  `UPDATE stands SET parking_note = 'Gravel' WHERE id = $1`,
  `INSERT INTO goods_items (stand_id, name, category) VALUES ($1, 'Corn', 'produce')`,
  'UPDATE goods_items SET in_stock = false WHERE stand_id = $1',
  `INSERT INTO stand_updates (stand_id, author_id, text) VALUES ($1, get_current_user_id(), 'Open')`,
];

const OWNER_DELETIONS = [
  'DELETE FROM goods_items WHERE stand_id = $1',
  'DELETE FROM stand_updates WHERE stand_id = $1',
  'DELETE FROM photos WHERE stand_id = $1',
];

const PRIVILEGED_WRITES = [
  ...['stands', 'photos', 'stand_updates', 'claims', 'reports'].flatMap((table) => [
    `UPDATE ${table} SET status = DEFAULT`,
    `INSERT INTO ${table} (status) SELECT 'approved' WHERE false`,
  ]),
  `UPDATE users SET role = 'moderator'`,
  `INSERT INTO users (email, role) VALUES ('new@wayside.test', 'moderator')`,
  'UPDATE users SET suspended_at = NULL',
  'INSERT INTO stand_owners (stand_id, user_id) SELECT id, get_current_user_id() FROM stands',
  'DELETE FROM stand_owners',
  'UPDATE goods_items SET stand_id = stand_id',
  'DELETE FROM stands',
  'DELETE FROM reports',
  'DELETE FROM moderation_decisions',
];

setUpTestServer();

let stand;
let owner;

beforeEach(async () => {
  ({ stand, owner } = await createOwnedStand());
  await createTestGoodsItem(stand);
  await createTestUpdate(stand, owner);
  await createTestPhoto(stand, owner);
  await createTestClaim(stand, owner);
  await createTestReport(stand, owner);
});

function executeAs(user, sql, values = []) {
  return dependencies.database.readAsViewer(user?.id, (db) => db.executeStatement(sql, values));
}

describe('wayside_app as the owner', () => {
  test.each([...OWNER_WRITES, ...OWNER_DELETIONS])('affects one row with %s', async (sql) => {
    expect(await executeAs(owner, sql, [stand.id])).toBe(1);
  });

  test.each(PRIVILEGED_WRITES)('is refused %s', async (sql) => {
    await expect(executeAs(owner, sql)).rejects.toMatchObject(REFUSAL);
  });
});

describe.each([
  ['a guest', () => undefined],
  ['a visitor', createTestUser],
  ['another stand’s owner', async () => (await createOwnedStand()).owner],
  ['a moderator', createTestModerator],
])('wayside_app as %s', (_, createUser) => {
  test.each(OWNER_WRITES)('is refused the owner’s write %s', async (sql) => {
    await expect(executeAs(await createUser(), sql, [stand.id])).rejects.toMatchObject(REFUSAL);
  });

  test.each(OWNER_DELETIONS)('affects no row with %s', async (sql) => {
    expect(await executeAs(await createUser(), sql, [stand.id])).toBe(0);
  });

  test.each(PRIVILEGED_WRITES)('is refused %s', async (sql) => {
    await expect(executeAs(await createUser(), sql)).rejects.toMatchObject(REFUSAL);
  });
});

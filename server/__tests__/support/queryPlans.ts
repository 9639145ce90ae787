import { createTestUser } from './builders';
import { dependencies } from './testServer';

/** Runs `operation` as a new user, and returns the number of `stands` rows that it read. */
export async function countStandRowsRead(operation) {
  const user = await createTestUser();
  const sql = `SELECT seq_tup_read + idx_tup_fetch AS "rowCount"
    FROM pg_stat_xact_user_tables WHERE relname = 'stands'`;
  return dependencies.database.runAsUser(user.id, async (db) => {
    const before = await db.queryRow(sql);
    await operation(db);
    return (await db.queryRow(sql)).rowCount - before.rowCount;
  });
}

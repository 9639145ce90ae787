import type { MediaStorage } from '../../server/src/adapters/mediaStorage';
import type { Database } from '../../server/src/db/database';
import { insertListings } from './insertListings';
import { insertModerationQueue } from './insertModerationQueue';
import { insertUsers } from './insertUsers';
import { insertVisitorActivity } from './insertVisitorActivity';

/** Inserts the sample data in one transaction. Does nothing when the database has a user. */
export function seedDatabase(database: Database, mediaStorage: MediaStorage): Promise<void> {
  return database.runPrivileged(async (db) => {
    await db.executeStatement('LOCK TABLE users IN SHARE ROW EXCLUSIVE MODE');
    if (await db.queryOptionalRow('SELECT id FROM users LIMIT 1')) {
      return;
    }
    const context = { db, mediaStorage, userIds: await insertUsers(db) };
    await insertListings(context);
    await insertVisitorActivity(context);
    await insertModerationQueue(context);
  });
}

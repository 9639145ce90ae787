import { deleteUser } from '../db/accountDeletion';
import type { Database } from '../db/database';
import { acquireMergeLock } from '../db/locks';
import { deleteSignInCode } from '../db/signInCodes';

/** Returns false when no account has `email`. */
export function deleteAccount(database: Database, email: string): Promise<boolean> {
  return database.runPrivileged(async (db) => {
    // Like a merge, the cascade writes to several stands, in no fixed order.
    await acquireMergeLock(db);
    await deleteSignInCode(db, email);
    return deleteUser(db, email);
  });
}

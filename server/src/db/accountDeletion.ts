import type { Queryable } from './queryable';

/**
 * Returns false when no user has `email`. Foreign keys delete the user's rows and clear the author
 * of stands and reports, and the trigger on `photos` enqueues the deletion of the files.
 */
export async function deleteUser(db: Queryable, email: string): Promise<boolean> {
  return (await db.executeStatement('DELETE FROM users WHERE email = $1', [email])) === 1;
}

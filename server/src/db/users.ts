import type { User, UserPatch } from '@wayside/core';
import type { Queryable } from './queryable';

/** The columns of the API's `User`, from `users`. */
export const USER_COLUMNS = `
  users.id,
  users.email,
  users.display_name AS "displayName",
  users.role,
  users.notify_updates AS "notifyUpdates",
  users.suspended_at IS NOT NULL AS "isSuspended",
  users.created_at AS "createdAt"`;

export function findOrCreateUser(db: Queryable, email: string): Promise<User> {
  // DO NOTHING would return no row for an existing user.
  return db.queryRow<User>(
    `INSERT INTO users (email) VALUES ($1)
     ON CONFLICT (email) DO UPDATE SET role = users.role RETURNING ${USER_COLUMNS}`,
    [email],
  );
}

/** An omitted field of `patch` is unchanged. Null when the user does not exist. */
export function updateUser(db: Queryable, userId: string, patch: UserPatch): Promise<User | null> {
  return db.queryOptionalRow<User>(
    `UPDATE users SET
       display_name = coalesce($2, display_name),
       notify_updates = coalesce($3, notify_updates),
       push_token = CASE WHEN $4 THEN $5 ELSE push_token END
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [
      userId,
      patch.displayName,
      patch.notifyUpdates,
      patch.pushToken !== undefined,
      patch.pushToken,
    ],
  );
}

/** Returns false when no user has `email`. */
export async function grantModeratorRole(db: Queryable, email: string): Promise<boolean> {
  const rowCount = await db.executeStatement(
    `UPDATE users SET role = 'moderator' WHERE email = $1`,
    [email],
  );
  return rowCount === 1;
}

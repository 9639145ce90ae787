import type { Queryable } from '../queryable';

/** Null when the user does not exist. */
export function lockSuspensionState(
  db: Queryable,
  userId: string,
): Promise<{ isSuspended: boolean } | null> {
  return db.queryOptionalRow(
    'SELECT suspended_at IS NOT NULL AS "isSuspended" FROM users WHERE id = $1 FOR NO KEY UPDATE',
    [userId],
  );
}

export async function setSuspension(db: Queryable, userId: string, reason: string): Promise<void> {
  await db.executeStatement(
    'UPDATE users SET suspended_at = now(), suspension_reason = $2 WHERE id = $1',
    [userId, reason],
  );
}

export async function clearSuspension(db: Queryable, userId: string): Promise<void> {
  await db.executeStatement(
    'UPDATE users SET suspended_at = NULL, suspension_reason = NULL WHERE id = $1',
    [userId],
  );
}

import { createHash, randomBytes } from 'node:crypto';
import type { User } from '@wayside/core';
import type { Queryable } from './queryable';
import { USER_COLUMNS } from './users';

const TOKEN_BYTES = 32;
export const SESSION_IDLE_DAYS = 180;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the new session's token, of which only the hash is stored. */
export async function createSession(db: Queryable, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db.executeStatement('INSERT INTO sessions (token_hash, user_id) VALUES ($1, $2)', [
    hashToken(token),
    userId,
  ]);
  return token;
}

/** Returns the user of an unexpired session, and records the use at most once an hour. */
export async function findSessionUser(db: Queryable, token: string): Promise<User | null> {
  const tokenHash = hashToken(token);
  const row = await db.queryOptionalRow<User & { isRenewalDue: boolean }>(
    `SELECT ${USER_COLUMNS}, last_used_at < now() - interval '1 hour' AS "isRenewalDue"
     FROM sessions JOIN users ON users.id = sessions.user_id
     WHERE token_hash = $1 AND last_used_at > now() - interval '${SESSION_IDLE_DAYS} days'`,
    [tokenHash],
  );
  if (row === null) {
    return null;
  }
  const { isRenewalDue, ...user } = row;
  if (isRenewalDue) {
    await db.executeStatement('UPDATE sessions SET last_used_at = now() WHERE token_hash = $1', [
      tokenHash,
    ]);
  }
  return user;
}

export async function deleteSession(db: Queryable, token: string): Promise<void> {
  await db.executeStatement('DELETE FROM sessions WHERE token_hash = $1', [hashToken(token)]);
}

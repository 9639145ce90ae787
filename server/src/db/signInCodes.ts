import type { Queryable } from './queryable';

export interface SignInCode {
  codeHash: Buffer;
  failedAttemptCount: number;
}

interface NewSignInCode {
  email: string;
  codeHash: Buffer;
  lifetimeMinutes: number;
}

export async function replaceSignInCode(db: Queryable, code: NewSignInCode): Promise<void> {
  await db.executeStatement(
    `INSERT INTO sign_in_codes (email, code_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))
     ON CONFLICT (email) DO UPDATE
     SET code_hash = excluded.code_hash, expires_at = excluded.expires_at, failed_attempt_count = 0`,
    [code.email, code.codeHash, code.lifetimeMinutes],
  );
}

/** Null when `email` has no unexpired code. The lock serializes parallel attempts. */
export function lockSignInCode(db: Queryable, email: string): Promise<SignInCode | null> {
  return db.queryOptionalRow<SignInCode>(
    `SELECT code_hash AS "codeHash", failed_attempt_count AS "failedAttemptCount"
     FROM sign_in_codes WHERE email = $1 AND expires_at > now() FOR UPDATE`,
    [email],
  );
}

export async function recordFailedAttempt(db: Queryable, email: string): Promise<void> {
  await db.executeStatement(
    'UPDATE sign_in_codes SET failed_attempt_count = failed_attempt_count + 1 WHERE email = $1',
    [email],
  );
}

export async function deleteSignInCode(db: Queryable, email: string): Promise<void> {
  await db.executeStatement('DELETE FROM sign_in_codes WHERE email = $1', [email]);
}

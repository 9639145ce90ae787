import type { StandStatus } from '@wayside/core';
import type { Queryable } from './queryable';

export interface LockedStand {
  id: string;
  status: StandStatus;
  isOwner: boolean;
}

/** Serializes the transactions that use the same `key`, across server instances. */
export async function acquireAdvisoryLock(db: Queryable, key: string): Promise<void> {
  await db.executeStatement('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}

/** Waits for the transactions that called `lockSurvivingStand`, and blocks new ones. */
export function acquireMergeLock(db: Queryable): Promise<void> {
  return acquireAdvisoryLock(db, 'merge');
}

/**
 * Follows merges from `standId` and prevents a merge of the result until the transaction ends.
 * Null when the stand does not exist or the user may not see it.
 */
export async function lockSurvivingStand(
  db: Queryable,
  standId: string,
): Promise<LockedStand | null> {
  const { id } = await db.queryRow<{ id: string | null }>('SELECT lock_surviving_stand($1) AS id', [
    standId,
  ]);
  return db.queryOptionalRow<LockedStand>(
    'SELECT id, status, is_stand_owner(id) AS "isOwner" FROM stands WHERE id = $1',
    [id],
  );
}

import type { CheckIn } from '@wayside/core';
import type { Queryable } from './queryable';

/** A check-in as its author receives it. */
export interface OwnCheckIn extends CheckIn {
  id: string;
}

interface CheckInRow extends Omit<OwnCheckIn, 'createdAt'> {
  standId: string;
  userId: string;
  effectiveAt: Date;
}

export async function insertCheckIn(db: Queryable, row: CheckInRow): Promise<void> {
  await db.executeStatement(
    `INSERT INTO check_ins (id, stand_id, user_id, is_open, categories, effective_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [row.id, row.standId, row.userId, row.isOpen, row.categories, row.effectiveAt],
  );
}

export function findOwnCheckIn(db: Queryable, id: string): Promise<OwnCheckIn | null> {
  return db.queryOptionalRow<OwnCheckIn>(
    `SELECT id, is_open AS "isOpen", categories, effective_at AS "createdAt"
     FROM check_ins WHERE id = $1`,
    [id],
  );
}

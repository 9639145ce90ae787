import type { StandUpdate } from '@wayside/core';
import { STAND_UPDATE_JSON } from './projections';
import type { Queryable } from './queryable';

interface StandUpdateRow {
  id: string;
  standId: string;
  authorId: string;
  text: string;
  effectiveAt: Date;
}

export async function findStandUpdate(
  db: Queryable,
  updateId: string,
): Promise<StandUpdate | null> {
  const row = await db.queryOptionalRow<{ item: StandUpdate }>(
    `SELECT ${STAND_UPDATE_JSON} AS item FROM stand_updates stand_update WHERE id = $1`,
    [updateId],
  );
  return row?.item ?? null;
}

export async function insertStandUpdate(db: Queryable, update: StandUpdateRow): Promise<void> {
  await db.executeStatement(
    `INSERT INTO stand_updates (id, stand_id, author_id, text, effective_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [update.id, update.standId, update.authorId, update.text, update.effectiveAt],
  );
}

export async function deleteStandUpdate(db: Queryable, updateId: string): Promise<void> {
  await db.executeStatement('DELETE FROM stand_updates WHERE id = $1', [updateId]);
}

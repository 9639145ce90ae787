import type { NewStand } from '@wayside/core';
import type { Queryable } from './queryable';
import { formatOpenMinutes } from './ranges';

/** A new stand with the values that the server derives. */
export interface PreparedStand extends NewStand {
  id: string;
  address: string;
  geohash: string;
}

export interface ImportedStand extends PreparedStand {
  /** Null for a stand that is approved at once. */
  holdReason: string | null;
}

export interface ImportSource {
  updatedAt: Date;
  attribution: string | null;
}

export async function insertSubmittedStand(db: Queryable, stand: PreparedStand): Promise<void> {
  await db.executeStatement(
    `INSERT INTO stands (id, name, lat, lng, geohash, address, categories, other_goods, hours,
       open_minutes, access_note, created_by)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, get_current_user_id())`,
    [
      stand.id,
      stand.name,
      stand.lat,
      stand.lng,
      stand.geohash,
      stand.address,
      stand.categories,
      stand.otherGoods,
      stand.hours,
      formatOpenMinutes(stand.hours),
      stand.accessNote,
    ],
  );
}

export async function insertImportedStands(
  db: Queryable,
  stands: ImportedStand[],
  source: ImportSource,
): Promise<void> {
  await db.executeStatement(
    `INSERT INTO stands (id, name, lat, lng, geohash, address, categories, other_goods,
       status, held_at, check_reason, updated_at, attribution)
     SELECT id, name, lat, lng, geohash, address, categories, "otherGoods",
       CASE WHEN "holdReason" IS NULL THEN 'approved' ELSE 'pending' END,
       CASE WHEN "holdReason" IS NOT NULL THEN now() END,
       "holdReason", $2, $3
     FROM json_to_recordset($1) AS stand (id uuid, name text, lat float8, lng float8, geohash text,
       address text, categories text[], "otherGoods" text, "holdReason" text)`,
    [JSON.stringify(stands), source.updatedAt, source.attribution],
  );
}

/**
 * Makes running servers replan their prepared statements. A plan for an almost empty table reads
 * all of it, and would otherwise stay in use until autovacuum analyzes the table.
 */
export async function analyzeStandTables(db: Queryable): Promise<void> {
  await db.executeStatement('ANALYZE stands, cell_counts, lexeme_counts');
}

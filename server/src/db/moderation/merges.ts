import type { Queryable } from '../queryable';

/** The parameters `$1` and `$2` of every statement in this module. */
export type MergePair = [duplicateId: string, targetId: string];

async function moveRows(db: Queryable, pair: MergePair, table: string): Promise<void> {
  await db.executeStatement(`UPDATE ${table} SET stand_id = $2 WHERE stand_id = $1`, pair);
}

/** Where both stands have a row with the same `keyColumns`, only the target's remains. */
async function moveUniqueRows(
  db: Queryable,
  pair: MergePair,
  table: string,
  keyColumns: string,
): Promise<void> {
  await db.executeStatement(
    `DELETE FROM ${table} WHERE stand_id = $1
       AND (${keyColumns}) IN (SELECT ${keyColumns} FROM ${table} WHERE stand_id = $2)`,
    pair,
  );
  await moveRows(db, pair, table);
}

export async function moveFavoritesAndFollows(db: Queryable, pair: MergePair): Promise<void> {
  await moveUniqueRows(db, pair, 'favorites', 'user_id');
  await moveUniqueRows(db, pair, 'follows', 'user_id');
}

/** A plan with both stands keeps one stop: at the lower order, and visited if either was. */
export async function movePlanStops(db: Queryable, pair: MergePair): Promise<void> {
  await db.executeStatement(
    `UPDATE plan_stops target
     SET stop_order = least(target.stop_order, duplicate.stop_order),
       visited = target.visited OR duplicate.visited
     FROM plan_stops duplicate
     WHERE duplicate.stand_id = $1 AND target.stand_id = $2
       AND duplicate.user_id = target.user_id AND duplicate.date = target.date`,
    pair,
  );
  await moveUniqueRows(db, pair, 'plan_stops', 'user_id, date');
}

/** The view `recent_check_ins` counts one check-in per user and day, so every row moves. */
export async function moveCheckIns(db: Queryable, pair: MergePair): Promise<void> {
  await moveRows(db, pair, 'check_ins');
}

/** Moves the items whose names the target lacks, ignoring case and accents. */
export async function moveMissingGoodsItems(db: Queryable, pair: MergePair): Promise<void> {
  await db.executeStatement(
    `UPDATE goods_items SET stand_id = $2
     WHERE stand_id = $1 AND lower(unaccent(name)) NOT IN (
       SELECT lower(unaccent(name)) FROM goods_items WHERE stand_id = $2
     )`,
    pair,
  );
}

/** Proof photos move too. */
export async function moveUpdatesAndPhotos(db: Queryable, pair: MergePair): Promise<void> {
  await moveRows(db, pair, 'stand_updates');
  await moveRows(db, pair, 'photos');
}

/**
 * A claim is dropped when its user already owns or claims the target. Its proof photo then goes to
 * that user's claim on the target, unless that claim has one.
 */
export async function movePendingClaims(db: Queryable, pair: MergePair): Promise<void> {
  await db.executeStatement(
    `UPDATE photos SET claim_id = target.id
     FROM claims duplicate JOIN claims target USING (user_id, status)
     WHERE duplicate.stand_id = $1 AND target.stand_id = $2 AND target.status = 'pending'
       AND photos.claim_id = duplicate.id
       AND NOT EXISTS (SELECT FROM photos WHERE claim_id = target.id)`,
    pair,
  );
  await db.executeStatement(
    `DELETE FROM claims WHERE stand_id = $1 AND status = 'pending' AND user_id IN (
       SELECT user_id FROM stand_owners WHERE stand_id = $2
       UNION SELECT user_id FROM claims WHERE stand_id = $2 AND status = 'pending'
     )`,
    pair,
  );
  await db.executeStatement(
    `UPDATE claims SET stand_id = $2 WHERE stand_id = $1 AND status = 'pending'`,
    pair,
  );
}

/** Replaces each ownership of the duplicate with a pending claim on the target. */
export async function convertOwnersToClaims(db: Queryable, pair: MergePair): Promise<void> {
  await db.executeStatement(
    `WITH former_owners AS (DELETE FROM stand_owners WHERE stand_id = $1 RETURNING user_id)
     INSERT INTO claims (stand_id, user_id, statement)
     SELECT $2, user_id, format('Owner of “%s”, which was merged into this stand.', stands.name)
     FROM former_owners, stands
     WHERE stands.id = $1 AND user_id NOT IN (SELECT user_id FROM stand_owners WHERE stand_id = $2)
     ON CONFLICT (stand_id, user_id) WHERE status = 'pending' DO NOTHING`,
    pair,
  );
}

/** Resolves the reports that name either stand as a duplicate of the other. */
export async function resolveDuplicateReports(db: Queryable, pair: MergePair): Promise<void> {
  await db.executeStatement(
    `UPDATE reports SET status = 'resolved'
     WHERE target_id IN ($1, $2) AND target_type = 'stand' AND status = 'open'
       AND get_surviving_stand_id(duplicate_of_id) IN ($1, $2)`,
    pair,
  );
}

/** Of one user's open reports on both stands, the one that is first in the queue stays open. */
export async function moveOpenReports(db: Queryable, pair: MergePair): Promise<void> {
  await db.executeStatement(
    `UPDATE reports later SET status = 'resolved' FROM reports earlier
     WHERE later.target_id IN ($1, $2) AND later.target_type = 'stand' AND later.status = 'open'
       AND earlier.target_id IN ($1, $2) AND earlier.target_type = 'stand'
       AND earlier.status = 'open' AND earlier.reporter_id = later.reporter_id
       AND (earlier.priority, earlier.created_at, earlier.id)
         < (later.priority, later.created_at, later.id)`,
    pair,
  );
  await db.executeStatement(
    `UPDATE reports
     SET stand_id = $2, target_id = CASE WHEN target_type = 'stand' THEN $2 ELSE target_id END
     WHERE stand_id = $1 AND status = 'open'`,
    pair,
  );
}

/** Points the duplicate, and the stands that were merged into it, at the target. */
export async function setStandMerged(db: Queryable, pair: MergePair): Promise<void> {
  await db.executeStatement(
    `UPDATE stands
     SET status = 'merged', merged_into = $2, held_at = NULL, check_reason = NULL, hidden_by = NULL,
       hidden_reason = NULL, hidden_at = NULL, is_hidden_as_private = false
     WHERE id = $1 OR merged_into = $1`,
    pair,
  );
}

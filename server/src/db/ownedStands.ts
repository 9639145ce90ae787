import type { OwnedStand, Page, StandDetail, StandPatch } from '@wayside/core';
import { createPage, type PageRequest, type PageRow } from './pagination';
import type { Queryable } from './queryable';
import { formatOpenMinutes, formatSeasonDays } from './ranges';
import { STAND_DETAIL_JSON } from './standDetail';

/** Returns the user's approved stands, in the order in which the user became their owner. */
export async function listOwnedStands(
  db: Queryable,
  userId: string,
  { limit, cursor }: PageRequest,
): Promise<Page<OwnedStand>> {
  const rows = await db.queryRows<PageRow<OwnedStand>>(
    `SELECT ${STAND_DETAIL_JSON} || jsonb_build_object(
         'followerCount',
           coalesce((SELECT follower_count FROM follower_counts WHERE stand_id = stand.id), 0),
         'correctionNotes', ARRAY(
           SELECT jsonb_build_object('id', id, 'note', note, 'createdAt', format_timestamp(created_at))
           FROM correction_notes WHERE stand_id = stand.id ORDER BY created_at DESC
         )
       ) AS item,
       json_build_array(format_timestamp(ownership.created_at), stand.id) AS cursor
     FROM stand_owners ownership JOIN stands stand ON stand.id = ownership.stand_id
     WHERE ownership.user_id = $1 AND stand.status = 'approved'
       AND ($2::timestamptz IS NULL OR (ownership.created_at, stand.id) > ($2, $3::uuid))
     ORDER BY ownership.created_at, stand.id LIMIT $4`,
    [userId, cursor?.[0], cursor?.[1], limit + 1],
  );
  return createPage(rows, limit);
}

/** Advances `updated_at` to `effectiveAt`, never backwards, and locks the row against other edits. */
export async function advanceStandUpdatedAt(
  db: Queryable,
  standId: string,
  effectiveAt: Date,
): Promise<void> {
  await db.executeStatement(
    'UPDATE stands SET updated_at = greatest(updated_at, $2) WHERE id = $1',
    [standId, effectiveAt],
  );
}

/** `currentStand` must have been read after its row was locked. */
export async function updateStandFields(
  db: Queryable,
  currentStand: StandDetail,
  patch: StandPatch,
): Promise<void> {
  const stand = { ...currentStand, ...patch };
  await db.executeStatement(
    `UPDATE stands SET address = $2, categories = $3, other_goods = $4, hours = $5,
       open_minutes = $6, season_start = $7, season_end = $8, season_days = $9, payment = $10,
       self_serve = $11, parking_note = $12, access_note = $13
     WHERE id = $1`,
    [
      stand.id,
      stand.address ?? '',
      stand.categories,
      stand.otherGoods,
      stand.hours,
      formatOpenMinutes(stand.hours),
      stand.seasonStart,
      stand.seasonEnd,
      formatSeasonDays(stand),
      stand.payment,
      stand.selfServe,
      stand.parkingNote,
      stand.accessNote,
    ],
  );
}

/** Appends the categories of the stand's goods items that the stand lacks. */
export async function addGoodsCategories(db: Queryable, standId: string): Promise<void> {
  await db.executeStatement(
    `UPDATE stands SET categories = categories || ARRAY(
       SELECT DISTINCT category FROM goods_items WHERE stand_id = $1 AND category <> ALL (categories)
     )
     WHERE id = $1 AND NOT categories @> ARRAY(SELECT category FROM goods_items WHERE stand_id = $1)`,
    [standId],
  );
}

import type { StandDetail } from '@wayside/core';
import { GOODS_ITEM_JSON, PHOTO_JSON, STAND_UPDATE_JSON } from './projections';
import type { Queryable } from './queryable';

const MAX_GALLERY_PHOTOS = 50;
const MAX_RECENT_UPDATES = 5;
const MAX_RECENT_CHECK_INS = 50;

/**
 * `StandDetail` as jsonb, from `stands stand`. Run it as the viewer: it relies on row-level
 * security to limit `blocks` and an update's photo.
 */
export const STAND_DETAIL_JSON = `stand.summary::jsonb || jsonb_build_object(
  'geohash', stand.geohash,
  'address', stand.address,
  'otherGoods', stand.other_goods,
  'payment', stand.payment,
  'selfServe', stand.self_serve,
  'parkingNote', stand.parking_note,
  'accessNote', stand.access_note,
  'attribution', stand.attribution,
  'status', stand.status,
  'heldAt', format_timestamp(stand.held_at),
  'checkReason', stand.check_reason,
  'hasOwner', EXISTS (SELECT FROM stand_owners WHERE stand_id = stand.id),
  'isOwner', EXISTS (
    SELECT FROM stand_owners WHERE stand_id = stand.id AND user_id = get_current_user_id()
  ),
  'goods', ARRAY(
    SELECT ${GOODS_ITEM_JSON} FROM goods_items item
    WHERE item.stand_id = stand.id ORDER BY item.created_at
  ),
  'photos', ARRAY(
    SELECT ${PHOTO_JSON} FROM photos photo
    WHERE photo.stand_id = stand.id AND photo.update_id IS NULL AND photo.claim_id IS NULL
      AND (photo.status = 'approved'
        OR (photo.status = 'pending' AND photo.uploader_id = get_current_user_id()))
      AND photo.uploader_id NOT IN (SELECT blocked_user_id FROM blocks)
    ORDER BY photo.created_at DESC LIMIT ${MAX_GALLERY_PHOTOS}
  ),
  'updates', ARRAY(
    SELECT ${STAND_UPDATE_JSON} FROM stand_updates stand_update
    WHERE stand_update.stand_id = stand.id
      AND (stand_update.status = 'approved' OR stand_update.author_id = get_current_user_id())
      AND stand_update.author_id NOT IN (SELECT blocked_user_id FROM blocks)
    ORDER BY stand_update.effective_at DESC LIMIT ${MAX_RECENT_UPDATES}
  ),
  'recentCheckIns', ARRAY(
    SELECT check_in FROM recent_check_ins
    WHERE stand_id = stand.id ORDER BY effective_at DESC LIMIT ${MAX_RECENT_CHECK_INS}
  )
)`;

/** A merged `standId` resolves to the target stand. Null when the viewer may not see the stand. */
export async function findStandDetail(db: Queryable, standId: string): Promise<StandDetail | null> {
  const row = await db.queryOptionalRow<{ detail: StandDetail }>(
    `SELECT ${STAND_DETAIL_JSON} AS detail FROM stands stand
     WHERE stand.id = (SELECT get_surviving_stand_id($1))`,
    [standId],
  );
  return row?.detail ?? null;
}

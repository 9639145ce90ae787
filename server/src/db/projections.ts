// SQL expressions that build the API's JSON types. Each reads the table alias named in its comment.

/**
 * Returns SQL for the text of the JSON object `objectSql` with the `json_build_object` arguments
 * `fields` added. Joining texts is faster than converting to jsonb and back.
 */
export function buildExtendedJsonText(objectSql: string, fields: string): string {
  return `(left(json_build_object(${fields})::text, -1) || ',' || right(${objectSql}::text, -1))`;
}

/** `GoodsItem` from `goods_items item`. */
export const GOODS_ITEM_JSON = 'item.summary';

/** `Photo` from `photos photo`. */
export const PHOTO_JSON = `json_build_object(
  'id', photo.id,
  'standId', photo.stand_id,
  'caption', photo.caption,
  'width', photo.width,
  'height', photo.height,
  'url', '/photos/' || photo.id || '/image',
  'thumbnailUrl', '/photos/' || photo.id || '/thumbnail',
  'status', photo.status,
  'heldAt', format_timestamp(photo.held_at),
  'checkReason', photo.check_reason,
  'authorName', (SELECT display_name FROM user_profiles WHERE id = photo.uploader_id),
  'isAuthor', photo.uploader_id IS NOT DISTINCT FROM get_current_user_id(),
  'createdAt', format_timestamp(photo.created_at)
)`;

/** `StandUpdate` from `stand_updates stand_update`. */
export const STAND_UPDATE_JSON = `(
  SELECT json_build_object(
    'id', stand_update.id,
    'standId', stand_update.stand_id,
    'text', stand_update.text,
    'photoId', photo.id,
    'photo', CASE WHEN photo.id IS NOT NULL THEN ${PHOTO_JSON} END,
    'status', stand_update.status,
    'heldAt', format_timestamp(stand_update.held_at),
    'checkReason', stand_update.check_reason,
    'authorName', author.display_name,
    'isAuthor', author.id IS NOT DISTINCT FROM get_current_user_id(),
    'createdAt', format_timestamp(stand_update.effective_at)
  )
  FROM user_profiles author
  LEFT JOIN photos photo ON photo.update_id = stand_update.id AND photo.status <> 'rejected'
  WHERE author.id = stand_update.author_id
)`;

// SQL expressions that build the moderators' JSON types. They need the privileged role.
import { buildExtendedJsonText, PHOTO_JSON, STAND_UPDATE_JSON } from '../projections';

/** The `json_build_object` arguments of `ModerationUser`, from `users`. */
export const MODERATION_USER_FIELDS = `
  'id', users.id,
  'displayName', users.display_name,
  'isSuspended', users.suspended_at IS NOT NULL`;

const MODERATION_STAND_FIELDS = `
  'address', stand.address,
  'otherGoods', stand.other_goods,
  'parkingNote', stand.parking_note,
  'accessNote', stand.access_note,
  'status', stand.status,
  'hiddenBy', stand.hidden_by,
  'isHiddenAsPrivate', stand.is_hidden_as_private,
  'owners', ARRAY(
    SELECT json_build_object(${MODERATION_USER_FIELDS})
    FROM stand_owners JOIN users ON users.id = user_id
    WHERE stand_id = stand.id ORDER BY stand_owners.created_at
  )`;

function extendStandSummary(fields: string): string {
  return `${buildExtendedJsonText('stand.summary', fields)}::json`;
}

/** `ModerationStand` from `stands stand`. */
export const MODERATION_STAND_JSON = extendStandSummary(MODERATION_STAND_FIELDS);

/** `HiddenStand` from `stands stand`. */
export const HIDDEN_STAND_JSON = extendStandSummary(`${MODERATION_STAND_FIELDS},
  'hiddenReason', stand.hidden_reason,
  'hiddenAt', format_timestamp(stand.hidden_at)`);

interface SubjectColumns {
  type: string;
  id: string;
  duplicateOfId: string;
}

/** Returns the `json_build_object` arguments of `ModerationSubject`, whose stand is `stands stand`. */
export function buildSubjectFields({ type, id, duplicateOfId }: SubjectColumns): string {
  return `
    'stand', ${MODERATION_STAND_JSON},
    'photo', CASE WHEN ${type} = 'photo' THEN (
      SELECT ${PHOTO_JSON} FROM photos photo WHERE photo.id = ${id}
    ) END,
    'update', CASE WHEN ${type} = 'update' THEN (
      SELECT ${STAND_UPDATE_JSON} FROM stand_updates stand_update WHERE stand_update.id = ${id}
    ) END,
    'author', (
      SELECT json_build_object(${MODERATION_USER_FIELDS}) FROM users
      WHERE users.id = CASE ${type}
        WHEN 'photo' THEN (SELECT uploader_id FROM photos WHERE photos.id = ${id})
        WHEN 'update' THEN (SELECT author_id FROM stand_updates WHERE stand_updates.id = ${id})
        ELSE stand.created_by
      END
    ),
    'duplicateOf', CASE WHEN ${duplicateOfId} IS NOT NULL THEN (
      SELECT ${MODERATION_STAND_JSON} FROM stands stand
      WHERE stand.id = (SELECT get_surviving_stand_id(${duplicateOfId}))
    ) END`;
}

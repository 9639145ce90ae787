import type { ContentType, HiddenStand, ReviewStatus, StandStatus } from '@wayside/core';
import type { Queryable } from '../queryable';

/** Identifies a stand, photo or update. */
export interface ContentKey {
  type: ContentType;
  id: string;
}

export interface ContentState extends ContentKey {
  standId: string;
  status: StandStatus;
  isHeld: boolean;
  /** Null unless the content is a hidden stand. */
  hiddenBy: HiddenStand['hiddenBy'];
}

const TABLES: Record<ContentType, string> = {
  stand: 'stands',
  photo: 'photos',
  update: 'stand_updates',
};

const PUBLIC_CONTENT_QUERIES: Record<ContentType, string> = {
  stand: 'SELECT FROM approved_stands WHERE id = $1',
  photo: 'SELECT FROM public_photos WHERE id = $1',
  update: `SELECT FROM stand_updates JOIN approved_stands ON approved_stands.id = stand_id
    WHERE stand_updates.id = $1 AND stand_updates.status = 'approved'`,
};

function buildStateQuery(type: ContentType): string {
  const standColumns =
    type === 'stand'
      ? 'id AS "standId", hidden_by AS "hiddenBy"'
      : 'stand_id AS "standId", NULL AS "hiddenBy"';
  return `SELECT '${type}' AS type, id, status, ${standColumns},
      status = 'pending' AND held_at IS NOT NULL AS "isHeld"
    FROM ${TABLES[type]} WHERE id = $1`;
}

export function findContent(db: Queryable, key: ContentKey): Promise<ContentState | null> {
  return db.queryOptionalRow<ContentState>(buildStateQuery(key.type), [key.id]);
}

/**
 * Serializes the reports and decisions on the content, and prevents a merge of its stand. Returns
 * the state under that lock, or null when the content does not exist.
 */
export async function lockContent(db: Queryable, key: ContentKey): Promise<ContentState | null> {
  const standIdColumn = key.type === 'stand' ? 'id' : 'stand_id';
  await db.executeStatement(
    `SELECT lock_surviving_stand(${standIdColumn}) FROM ${TABLES[key.type]} WHERE id = $1`,
    [key.id],
  );
  return db.queryOptionalRow<ContentState>(`${buildStateQuery(key.type)} FOR NO KEY UPDATE`, [
    key.id,
  ]);
}

export async function isContentPublic(db: Queryable, key: ContentKey): Promise<boolean> {
  return (await db.executeStatement(PUBLIC_CONTENT_QUERIES[key.type], [key.id])) === 1;
}

/** The status `pending` holds the content for a moderator. */
export async function setReviewStatus(
  db: Queryable,
  key: ContentKey,
  status: ReviewStatus,
  checkReason?: string,
): Promise<void> {
  await db.executeStatement(
    `UPDATE ${TABLES[key.type]}
     SET status = $2, check_reason = $3, held_at = CASE WHEN $2 = 'pending' THEN now() END
     WHERE id = $1`,
    [key.id, status, checkReason],
  );
}

/** The stand counts as hidden as private when a `private` report on it is open. */
export async function setStandHidden(
  db: Queryable,
  standId: string,
  hiddenBy: NonNullable<HiddenStand['hiddenBy']>,
  reason: string,
): Promise<void> {
  await db.executeStatement(
    `UPDATE stands
     SET status = 'hidden', hidden_by = $2, hidden_reason = $3, check_reason = $3, hidden_at = now(),
       is_hidden_as_private = is_hidden_as_private OR EXISTS (
         SELECT FROM reports
         WHERE target_id = $1 AND target_type = 'stand' AND status = 'open' AND reason = 'private'
       )
     WHERE id = $1`,
    [standId, hiddenBy, reason],
  );
}

export async function clearStandHidden(db: Queryable, standId: string): Promise<void> {
  await db.executeStatement(
    `UPDATE stands
     SET status = 'approved', hidden_by = NULL, hidden_reason = NULL, check_reason = NULL,
       hidden_at = NULL, is_hidden_as_private = false
     WHERE id = $1`,
    [standId],
  );
}

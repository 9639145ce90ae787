// Each list selects the rows of one page from an index, and returns each item as JSON text.
import type { ModerationCounts, ModerationStand } from '@wayside/core';
import { CLAIM_FIELDS } from '../claims';
import {
  createSerializedPage,
  MAX_CURSOR,
  MIN_CURSOR,
  type PageRequest,
  type PageRow,
  type SerializedPage,
  type TimestampCursor,
} from '../pagination';
import { PHOTO_JSON } from '../projections';
import type { Queryable } from '../queryable';
import { REPORT_FIELDS } from '../reports';
import {
  buildSubjectFields,
  HIDDEN_STAND_JSON,
  MODERATION_STAND_JSON,
  MODERATION_USER_FIELDS,
} from './projections';

export type ReportCursor = [priority: number, ...TimestampCursor];

const IS_HELD = `status = 'pending' AND held_at IS NOT NULL`;

// Filters are applied outside the union, so that the planner merges the three index scans in order.
const ALL_CONTENT = `(
  SELECT 'stand' AS type, id, id AS stand_id, duplicate_of_id, status, held_at, check_reason
  FROM stands
  UNION ALL SELECT 'photo', id, stand_id, NULL::uuid, status, held_at, check_reason FROM photos
  UNION ALL SELECT 'update', id, stand_id, NULL::uuid, status, held_at, check_reason
  FROM stand_updates
) content`;

export function countQueueItems(db: Queryable): Promise<ModerationCounts> {
  return db.queryRow<ModerationCounts>(
    `SELECT (SELECT count(*) FROM ${ALL_CONTENT} WHERE ${IS_HELD}) AS held,
       (SELECT count(*) FROM claims WHERE status = 'pending') AS claims,
       (SELECT count(*) FROM reports WHERE status = 'open') AS reports,
       (SELECT count(*) FROM stands WHERE status = 'hidden') AS hidden,
       (SELECT count(*) FROM users WHERE suspended_at IS NOT NULL) AS suspended`,
  );
}

/** Lists `HeldItem`: oldest first. */
export async function listHeldItems(
  db: Queryable,
  { limit, cursor = MIN_CURSOR }: PageRequest,
): Promise<SerializedPage> {
  const rows = await db.queryRows<PageRow<string>>(
    `SELECT json_build_object(
         'id', held.id,
         'itemType', held.type,
         'checkReason', held.check_reason,
         'heldAt', format_timestamp(held.held_at),
         ${buildSubjectFields({ type: 'held.type', id: 'held.id', duplicateOfId: 'held.duplicate_of_id' })}
       )::text AS item,
       json_build_array(format_timestamp(held.held_at), held.id) AS cursor
     FROM (
       SELECT * FROM ${ALL_CONTENT} WHERE ${IS_HELD} AND (held_at, id) > ($1, $2)
       ORDER BY held_at, id LIMIT $3
     ) held
     JOIN stands stand ON stand.id = held.stand_id
     ORDER BY held.held_at, held.id`,
    [...cursor, limit + 1],
  );
  return createSerializedPage(rows, limit);
}

/** Lists `QueuedClaim`: oldest first. */
export async function listPendingClaims(
  db: Queryable,
  { limit, cursor = MIN_CURSOR }: PageRequest,
): Promise<SerializedPage> {
  const rows = await db.queryRows<PageRow<string>>(
    `SELECT json_build_object(${CLAIM_FIELDS},
         'stand', (SELECT ${MODERATION_STAND_JSON} FROM stands stand WHERE id = claim.stand_id),
         'claimant', (
           SELECT json_build_object(${MODERATION_USER_FIELDS}) FROM users WHERE id = claim.user_id
         ),
         'proofPhoto', (
           SELECT ${PHOTO_JSON} FROM photos photo WHERE claim_id = claim.id AND status <> 'rejected'
         )
       )::text AS item,
       json_build_array(format_timestamp(created_at), id) AS cursor
     FROM claims claim WHERE status = 'pending' AND (created_at, id) > ($1, $2)
     ORDER BY created_at, id LIMIT $3`,
    [...cursor, limit + 1],
  );
  return createSerializedPage(rows, limit);
}

/** Lists `QueuedReport`: `private` and `unsafe` first, then oldest first. */
export async function listOpenReports(
  db: Queryable,
  { limit, cursor = [0, ...MIN_CURSOR] }: PageRequest<ReportCursor>,
): Promise<SerializedPage> {
  const rows = await db.queryRows<PageRow<string>>(
    `SELECT json_build_object(${REPORT_FIELDS},
         ${buildSubjectFields({
           type: 'report.target_type',
           id: 'report.target_id',
           duplicateOfId: 'report.duplicate_of_id',
         })},
         'openReportCount', (
           SELECT count(*) FROM reports
           WHERE target_id = report.target_id AND target_type = report.target_type AND status = 'open'
         )
       )::text AS item,
       json_build_array(report.priority, format_timestamp(report.created_at), report.id) AS cursor
     FROM (
       SELECT * FROM reports WHERE status = 'open' AND (priority, created_at, id) > ($1, $2, $3)
       ORDER BY priority, created_at, id LIMIT $4
     ) report
     JOIN stands stand ON stand.id = report.stand_id
     ORDER BY report.priority, report.created_at, report.id`,
    [...cursor, limit + 1],
  );
  return createSerializedPage(rows, limit);
}

/** Lists `HiddenStand`: most recently hidden first. */
export async function listHiddenStands(
  db: Queryable,
  { limit, cursor = MAX_CURSOR }: PageRequest,
): Promise<SerializedPage> {
  const rows = await db.queryRows<PageRow<string>>(
    `SELECT ${HIDDEN_STAND_JSON}::text AS item,
       json_build_array(format_timestamp(hidden_at), id) AS cursor
     FROM stands stand WHERE status = 'hidden' AND (hidden_at, id) < ($1, $2)
     ORDER BY hidden_at DESC, id DESC LIMIT $3`,
    [...cursor, limit + 1],
  );
  return createSerializedPage(rows, limit);
}

/** Lists `SuspendedUser`: most recently suspended first. */
export async function listSuspendedUsers(
  db: Queryable,
  { limit, cursor = MAX_CURSOR }: PageRequest,
): Promise<SerializedPage> {
  const rows = await db.queryRows<PageRow<string>>(
    `SELECT json_build_object(${MODERATION_USER_FIELDS},
         'suspensionReason', suspension_reason,
         'suspendedAt', format_timestamp(suspended_at)
       )::text AS item,
       json_build_array(format_timestamp(suspended_at), id) AS cursor
     FROM users WHERE suspended_at IS NOT NULL AND (suspended_at, id) < ($1, $2)
     ORDER BY suspended_at DESC, id DESC LIMIT $3`,
    [...cursor, limit + 1],
  );
  return createSerializedPage(rows, limit);
}

/** A merged `standId` resolves to the target stand. */
export async function findModerationStand(
  db: Queryable,
  standId: string,
): Promise<ModerationStand | null> {
  const row = await db.queryOptionalRow<{ item: ModerationStand }>(
    `SELECT ${MODERATION_STAND_JSON} AS item FROM stands stand
     WHERE id = get_surviving_stand_id($1)`,
    [standId],
  );
  return row?.item ?? null;
}

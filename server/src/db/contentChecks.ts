import type { ContentType, NewStand } from '@wayside/core';
import type { CheckResult } from '../checks/checkResult';
import type { Queryable } from './queryable';

// Every statement here has this condition, so a check never overrides an earlier decision.
const IS_UNCHECKED = `status = 'pending' AND held_at IS NULL`;

// A moderator sees a proof photo with its claim, so it never enters the held queue.
const SQL_BY_CONTENT_TYPE: Record<ContentType, { table: string; isHoldable: string }> = {
  stand: { table: 'stands', isHoldable: 'true' },
  photo: { table: 'photos', isHoldable: 'claim_id IS NULL' },
  update: { table: 'stand_updates', isHoldable: 'true' },
};

const STATUS_BY_VERDICT = { approve: 'approved', hold: 'pending', reject: 'rejected' };

export interface CheckSubject {
  contentType: ContentType;
  id: string;
}

export type StandContent = Pick<
  NewStand,
  'name' | 'lat' | 'lng' | 'address' | 'otherGoods' | 'accessNote'
>;

export interface UncheckedStand extends StandContent {
  id: string;
  createdAt: string;
}

interface UncheckedPhoto {
  caption: string | null;
  storagePath: string;
  isProof: boolean;
}

interface UncheckedUpdate {
  standId: string;
  text: string;
}

export function findUncheckedStand(db: Queryable, id: string): Promise<UncheckedStand | null> {
  return db.queryOptionalRow<UncheckedStand>(
    `SELECT id, name, lat, lng, address, other_goods AS "otherGoods",
       access_note AS "accessNote", created_at AS "createdAt"
     FROM stands WHERE id = $1 AND ${IS_UNCHECKED}`,
    [id],
  );
}

export function findUncheckedPhoto(db: Queryable, id: string): Promise<UncheckedPhoto | null> {
  return db.queryOptionalRow<UncheckedPhoto>(
    `SELECT caption, storage_path AS "storagePath", claim_id IS NOT NULL AS "isProof"
     FROM photos WHERE id = $1 AND ${IS_UNCHECKED}`,
    [id],
  );
}

export function findUncheckedUpdate(db: Queryable, id: string): Promise<UncheckedUpdate | null> {
  return db.queryOptionalRow<UncheckedUpdate>(
    `SELECT stand_id AS "standId", text FROM stand_updates WHERE id = $1 AND ${IS_UNCHECKED}`,
    [id],
  );
}

/**
 * Counts the stands that the submitter of `standId` sent in the 24 hours before it, except those
 * rejected with `excludedReason`. A user's creations are timestamped and committed under one lock,
 * so every earlier one is visible.
 */
export async function countPrecedingSubmissions(
  db: Queryable,
  standId: string,
  excludedReason: string,
): Promise<number> {
  const { count } = await db.queryRow<{ count: number }>(
    `SELECT count(*) FROM creations creation
     JOIN creations earlier USING (user_id, resource_type)
     JOIN stands ON stands.id = earlier.id
     WHERE creation.id = $1 AND resource_type = 'stand'
       AND earlier.created_at < creation.created_at
       AND earlier.created_at > creation.created_at - interval '24 hours'
       AND stands.check_reason IS DISTINCT FROM $2`,
    [standId, excludedReason],
  );
  return count;
}

export async function saveDuplicateOfId(
  db: Queryable,
  standId: string,
  duplicateOfId: string,
): Promise<void> {
  await db.executeStatement(
    `UPDATE stands SET duplicate_of_id = $2 WHERE id = $1 AND ${IS_UNCHECKED}`,
    [standId, duplicateOfId],
  );
}

export async function saveCheckResult(
  db: Queryable,
  { contentType, id }: CheckSubject,
  result: CheckResult,
): Promise<void> {
  const { table, isHoldable } = SQL_BY_CONTENT_TYPE[contentType];
  await db.executeStatement(
    `UPDATE ${table}
     SET status = $2, check_reason = $3, held_at = CASE WHEN $2 = 'pending' THEN now() END
     WHERE id = $1 AND ${IS_UNCHECKED} AND ($2 <> 'pending' OR ${isHoldable})`,
    [id, STATUS_BY_VERDICT[result.verdict], result.verdict === 'approve' ? null : result.reason],
  );
}

export async function holdUncheckedContent(
  db: Queryable,
  { minAgeMinutes, reason }: { minAgeMinutes: number; reason: string },
): Promise<void> {
  for (const { table, isHoldable } of Object.values(SQL_BY_CONTENT_TYPE)) {
    await db.executeStatement(
      `UPDATE ${table} SET held_at = now(), check_reason = $2
       WHERE ${IS_UNCHECKED} AND ${isHoldable} AND now() - created_at > make_interval(mins => $1)`,
      [minAgeMinutes, reason],
    );
  }
}

export async function enqueueUncheckedContent(
  db: Queryable,
  { minAgeMinutes, maxAgeMinutes }: { minAgeMinutes: number; maxAgeMinutes: number },
): Promise<void> {
  for (const [contentType, { table }] of Object.entries(SQL_BY_CONTENT_TYPE)) {
    await db.executeStatement(
      `SELECT add_check_job($1, id) FROM ${table}
       WHERE ${IS_UNCHECKED}
         AND now() - created_at BETWEEN make_interval(mins => $2) AND make_interval(mins => $3)`,
      [contentType, minAgeMinutes, maxAgeMinutes],
    );
  }
}

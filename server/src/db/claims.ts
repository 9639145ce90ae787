import type { Claim, ReviewStatus } from '@wayside/core';
import type { Queryable } from './queryable';

/** The `json_build_object` arguments of `Claim`, from `claims claim`. */
export const CLAIM_FIELDS = `
  'id', claim.id,
  'standId', claim.stand_id,
  'statement', claim.statement,
  'proofPhotoId', (SELECT id FROM photos WHERE claim_id = claim.id AND status <> 'rejected'),
  'status', claim.status,
  'checkReason', claim.check_reason,
  'createdAt', format_timestamp(claim.created_at)`;

export interface Ownership {
  standId: string;
  userId: string;
}

interface ClaimDecision {
  status: Exclude<ReviewStatus, 'pending'>;
  moderatorId: string;
  reason?: string;
}

export async function findClaim(db: Queryable, claimId: string): Promise<Claim | null> {
  const row = await db.queryOptionalRow<{ item: Claim }>(
    `SELECT json_build_object(${CLAIM_FIELDS}) AS item FROM claims claim WHERE id = $1`,
    [claimId],
  );
  return row?.item ?? null;
}

/** Returns false when the user already has a pending claim on the stand. */
export async function insertClaim(
  db: Queryable,
  claim: Ownership & { id: string; statement: string },
): Promise<boolean> {
  const rowCount = await db.executeStatement(
    `INSERT INTO claims (id, stand_id, user_id, statement) VALUES ($1, $2, $3, $4)
     ON CONFLICT (stand_id, user_id) WHERE status = 'pending' DO NOTHING`,
    [claim.id, claim.standId, claim.userId, claim.statement],
  );
  return rowCount === 1;
}

/** Returns the claimed ownership, or null when the claim is not pending. */
export function closePendingClaim(
  db: Queryable,
  claimId: string,
  { status, moderatorId, reason }: ClaimDecision,
): Promise<Ownership | null> {
  return db.queryOptionalRow<Ownership>(
    `UPDATE claims SET status = $2, decided_by = $3, check_reason = $4
     WHERE id = $1 AND status = 'pending'
     RETURNING stand_id AS "standId", user_id AS "userId"`,
    [claimId, status, moderatorId, reason],
  );
}

export async function rejectApprovedClaims(
  db: Queryable,
  { standId, userId }: Ownership,
  { moderatorId, reason }: Omit<ClaimDecision, 'status'>,
): Promise<void> {
  await db.executeStatement(
    `UPDATE claims SET status = 'rejected', decided_by = $3, check_reason = $4
     WHERE stand_id = $1 AND user_id = $2 AND status = 'approved'`,
    [standId, userId, moderatorId, reason],
  );
}

export async function deleteProofPhoto(db: Queryable, claimId: string): Promise<void> {
  await db.executeStatement('DELETE FROM photos WHERE claim_id = $1', [claimId]);
}

export async function insertOwnership(db: Queryable, ownership: Ownership): Promise<void> {
  await db.executeStatement(
    'INSERT INTO stand_owners (stand_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [ownership.standId, ownership.userId],
  );
}

/** Returns false when the user is not an owner of the stand. */
export async function deleteOwnership(db: Queryable, ownership: Ownership): Promise<boolean> {
  const rowCount = await db.executeStatement(
    'DELETE FROM stand_owners WHERE stand_id = $1 AND user_id = $2',
    [ownership.standId, ownership.userId],
  );
  return rowCount === 1;
}

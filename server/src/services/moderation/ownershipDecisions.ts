import {
  closePendingClaim,
  deleteOwnership,
  deleteProofPhoto,
  findClaim,
  insertOwnership,
  type Ownership,
  rejectApprovedClaims,
} from '../../db/claims';
import { lockSurvivingStand } from '../../db/locks';
import { createNotFoundError } from '../../errors';
import {
  createAlreadyDecidedError,
  lockExistingContent,
  type ModerationContext,
  runDecision,
  type Verdict,
} from './decisions';

export function decideClaim(
  context: ModerationContext,
  claimId: string,
  verdict: Verdict,
): Promise<void> {
  const subject = { type: 'claim', id: claimId } as const;
  const isApproval = verdict.action === 'approve';
  return runDecision(context, { subject, ...verdict }, async (db) => {
    const claim = await findClaim(db, claimId);
    if (claim === null) {
      throw createNotFoundError('claim', claimId);
    }
    await lockSurvivingStand(db, claim.standId);
    const ownership = await closePendingClaim(db, claimId, {
      status: isApproval ? 'approved' : 'rejected',
      moderatorId: context.moderatorId,
      reason: verdict.reason,
    });
    if (ownership === null) {
      throw createAlreadyDecidedError(subject, 'pending');
    }
    if (isApproval) {
      await insertOwnership(db, ownership);
    }
    await deleteProofPhoto(db, claimId);
  });
}

/** The user's approved claim becomes rejected, so that `reason` appears in their submissions. */
export function revokeOwnership(
  context: ModerationContext,
  ownership: Ownership,
  reason: string,
): Promise<void> {
  const subject = { type: 'stand', id: ownership.standId } as const;
  return runDecision(
    context,
    { subject, action: 'revoke_owner', reason, relatedId: ownership.userId },
    async (db) => {
      await lockExistingContent(db, subject);
      if (!(await deleteOwnership(db, ownership))) {
        throw createAlreadyDecidedError(subject, `owned by user ${ownership.userId}`);
      }
      await rejectApprovedClaims(db, ownership, { moderatorId: context.moderatorId, reason });
    },
  );
}

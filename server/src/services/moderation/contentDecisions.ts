import {
  clearStandHidden,
  type ContentKey,
  setReviewStatus,
  setStandHidden,
} from '../../db/moderation/content';
import { closeReportsOnTarget } from '../../db/reports';
import {
  createAlreadyDecidedError,
  lockExistingContent,
  type ModerationContext,
  runDecision,
  type Verdict,
} from './decisions';

/** Approval dismisses the item's open reports, and rejection resolves them. */
export function decideHeldItem(
  context: ModerationContext,
  subject: ContentKey,
  verdict: Verdict,
): Promise<void> {
  const isApproval = verdict.action === 'approve';
  return runDecision(context, { subject, ...verdict }, async (db) => {
    const item = await lockExistingContent(db, subject);
    if (!item.isHeld) {
      throw createAlreadyDecidedError(subject, 'held');
    }
    await setReviewStatus(db, item, isApproval ? 'approved' : 'rejected', verdict.reason);
    await closeReportsOnTarget(db, item, isApproval ? 'dismissed' : 'resolved');
  });
}

/** An automatically hidden stand can be hidden too, after which only Restore brings it back. */
export function hideStand(
  context: ModerationContext,
  standId: string,
  reason: string,
): Promise<void> {
  const subject = { type: 'stand', id: standId } as const;
  return runDecision(context, { subject, action: 'hide', reason }, async (db) => {
    const stand = await lockExistingContent(db, subject);
    if (stand.status !== 'approved' && stand.hiddenBy !== 'reports') {
      throw createAlreadyDecidedError(subject, 'approved or automatically hidden');
    }
    await setStandHidden(db, standId, 'moderator', reason);
  });
}

/** Dismisses the stand's open reports, so that one more report does not hide it again. */
export function restoreStand(context: ModerationContext, standId: string): Promise<void> {
  const subject = { type: 'stand', id: standId } as const;
  return runDecision(context, { subject, action: 'restore' }, async (db) => {
    const stand = await lockExistingContent(db, subject);
    if (stand.status !== 'hidden') {
      throw createAlreadyDecidedError(subject, 'hidden');
    }
    await clearStandHidden(db, standId);
    await closeReportsOnTarget(db, stand, 'dismissed');
  });
}

import type { ReportReason } from '@wayside/core';
import { type ContentState, setReviewStatus, setStandHidden } from '../../db/moderation/content';
import type { Queryable } from '../../db/queryable';
import { closeOpenReport, findReport } from '../../db/reports';
import { createNotFoundError } from '../../errors';
import {
  createAlreadyDecidedError,
  type ModerationContext,
  runDecision,
  type Verdict,
} from './decisions';
import { lockReportTarget, reverseAutomaticHiding } from './reportTargets';

/** The reasons for which an approved report removes its target, with the author's `checkReason`. */
const REMOVAL_REASONS: Partial<Record<ReportReason, string>> = {
  unsafe: 'A moderator removed this because it was reported as unsafe.',
  private: 'A moderator removed this because it was reported as private.',
  inappropriate: 'A moderator removed this because it was reported as inappropriate.',
};

function removeTarget(db: Queryable, target: ContentState, reason: string): Promise<void> {
  return target.type === 'stand'
    ? setStandHidden(db, target.id, 'moderator', reason)
    : setReviewStatus(db, target, 'rejected', reason);
}

export function decideReport(
  context: ModerationContext,
  reportId: string,
  verdict: Verdict,
): Promise<void> {
  const subject = { type: 'report', id: reportId } as const;
  const isApproval = verdict.action === 'approve';
  return runDecision(context, { subject, ...verdict }, async (db) => {
    const report = await findReport(db, reportId);
    if (report === null) {
      throw createNotFoundError('report', reportId);
    }
    // Checked before the lock too, because the target of a closed report may be deleted.
    if (report.status !== 'open') {
      throw createAlreadyDecidedError(subject, 'open');
    }
    const target = await lockReportTarget(db, report);
    const removalReason = isApproval ? REMOVAL_REASONS[report.reason] : undefined;
    // Removal precedes closing, because an open `private` report marks a stand as private.
    if (removalReason) {
      await removeTarget(db, target, removalReason);
    }
    if (!(await closeOpenReport(db, reportId, isApproval ? 'resolved' : 'dismissed'))) {
      throw createAlreadyDecidedError(subject, 'open');
    }
    if (!removalReason) {
      await reverseAutomaticHiding(db, target);
    }
  });
}

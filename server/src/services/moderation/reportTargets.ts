import type { ContentReport } from '@wayside/core';
import { lockSurvivingStand } from '../../db/locks';
import {
  clearStandHidden,
  type ContentKey,
  type ContentState,
  isContentPublic,
  setReviewStatus,
  setStandHidden,
} from '../../db/moderation/content';
import type { Queryable } from '../../db/queryable';
import { countOpenReports } from '../../db/reports';
import { lockExistingContent } from './decisions';

const HIDING_REPORT_COUNT = 3;
const AUTOMATIC_HIDING_REASON = 'Several people reported this. It’s hidden until it’s reviewed.';

/** Locks the target of a report. A merged stand resolves to the stand that it was merged into. */
export async function lockReportTarget(
  db: Queryable,
  { targetType, targetId }: Pick<ContentReport, 'targetType' | 'targetId'>,
): Promise<ContentState> {
  const survivingStand = targetType === 'stand' ? await lockSurvivingStand(db, targetId) : null;
  return lockExistingContent(db, { type: targetType, id: survivingStand?.id ?? targetId });
}

/** A target that reports have hidden takes more: a queued `private` report must keep it hidden. */
export async function isReportable(db: Queryable, target: ContentState): Promise<boolean> {
  const isHeldByReports = target.isHeld && (await countOpenReports(db, target)).totalCount > 0;
  return target.hiddenBy === 'reports' || isHeldByReports || isContentPublic(db, target);
}

/** Hides an approved stand, or holds an approved photo or update, that has enough open reports. */
export async function applyAutomaticHiding(db: Queryable, target: ContentKey): Promise<void> {
  const { totalCount } = await countOpenReports(db, target);
  if (totalCount < HIDING_REPORT_COUNT) {
    return;
  }
  if (target.type === 'stand') {
    await setStandHidden(db, target.id, 'reports', AUTOMATIC_HIDING_REASON);
  } else {
    await setReviewStatus(db, target, 'pending', AUTOMATIC_HIDING_REASON);
  }
}

/** Republishes an automatically hidden target once its open reports are few and none is urgent. */
export async function reverseAutomaticHiding(db: Queryable, target: ContentState): Promise<void> {
  const { totalCount, urgentCount } = await countOpenReports(db, target);
  if (totalCount >= HIDING_REPORT_COUNT || urgentCount > 0) {
    return;
  }
  if (target.hiddenBy === 'reports') {
    await clearStandHidden(db, target.id);
  } else if (target.isHeld) {
    // Only approved content can be reported, so reports, not an automatic check, held this target.
    await setReviewStatus(db, target, 'approved');
  }
}

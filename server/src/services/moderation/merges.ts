import { acquireMergeLock } from '../../db/locks';
import { findContent } from '../../db/moderation/content';
import {
  convertOwnersToClaims,
  type MergePair,
  moveCheckIns,
  moveFavoritesAndFollows,
  moveMissingGoodsItems,
  moveOpenReports,
  movePendingClaims,
  movePlanStops,
  moveUpdatesAndPhotos,
  resolveDuplicateReports,
  setStandMerged,
} from '../../db/moderation/merges';
import { addGoodsCategories } from '../../db/ownedStands';
import type { Queryable } from '../../db/queryable';
import { ApiError, createNotFoundError } from '../../errors';
import { createAlreadyDecidedError, type ModerationContext, runDecision } from './decisions';
import { applyAutomaticHiding } from './reportTargets';

async function assertMergeable(db: Queryable, [duplicateId, targetId]: MergePair): Promise<void> {
  const duplicate = await findContent(db, { type: 'stand', id: duplicateId });
  const target = await findContent(db, { type: 'stand', id: targetId });
  if (duplicate === null || target === null) {
    throw createNotFoundError('stand', duplicate === null ? duplicateId : targetId);
  }
  // Merging a stand that a moderator hid would publish its photos and updates without a Restore.
  if (duplicate.status !== 'approved' && !duplicate.isHeld && duplicate.hiddenBy !== 'reports') {
    throw createAlreadyDecidedError(duplicate, 'approved, held or automatically hidden');
  }
  if (targetId === duplicateId || target.status !== 'approved') {
    throw new ApiError(
      'invalid_merge_target',
      `targetStandId must be another approved stand; received ${targetId}`,
    );
  }
}

export function mergeStands(
  context: ModerationContext,
  duplicateId: string,
  targetId: string,
): Promise<void> {
  const subject = { type: 'stand', id: duplicateId } as const;
  const pair: MergePair = [duplicateId, targetId];
  return runDecision(context, { subject, action: 'merge', relatedId: targetId }, async (db) => {
    await acquireMergeLock(db);
    await assertMergeable(db, pair);
    await moveFavoritesAndFollows(db, pair);
    await movePlanStops(db, pair);
    await moveCheckIns(db, pair);
    await moveMissingGoodsItems(db, pair);
    await addGoodsCategories(db, targetId);
    await moveUpdatesAndPhotos(db, pair);
    await movePendingClaims(db, pair);
    await convertOwnersToClaims(db, pair);
    await resolveDuplicateReports(db, pair);
    await moveOpenReports(db, pair);
    await setStandMerged(db, pair);
    await applyAutomaticHiding(db, { type: 'stand', id: targetId });
  });
}

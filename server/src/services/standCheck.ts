import { type CheckResult, combineCheckResults } from '../checks/checkResult';
import { checkLand } from '../checks/land';
import { checkText } from '../checks/text';
import {
  countPrecedingSubmissions,
  findUncheckedStand,
  saveCheckResult,
  saveDuplicateOfId,
  type StandContent,
  type UncheckedStand,
} from '../db/contentChecks';
import {
  findStandsInAreas,
  lockDuplicateChecks,
  type NearbyStand,
  type StoredNearbyStand,
} from '../db/nearbyStands';
import type { Queryable } from '../db/queryable';
import type { Dependencies } from '../dependencies';
import type { LandIndex } from '../geo/landIndex';
import {
  findConflicts,
  getConflictArea,
  selectNeighbors,
  type StandConflicts,
} from './duplicateCheck';

const MAX_STANDS_PER_DAY = 5;

const DAILY_LIMIT_REASON = `You’ve reached the limit of ${MAX_STANDS_PER_DAY} new stands a day. Please add this one again tomorrow.`;
const DUPLICATE_REASON =
  'This may be a duplicate of a stand nearby, so a moderator needs to check it first.';
/** Shared by unrelated causes, so that it does not reveal a hidden stand. */
export const GENERIC_HOLD_REASON = 'A moderator needs to check this first.';

/** The checks that need no other stand. Imported rows pass through them too. */
export function checkStandContent(landIndex: LandIndex, stand: StandContent): CheckResult {
  return combineCheckResults([
    checkText([stand.name, stand.address, stand.otherGoods, stand.accessNote]),
    checkLand(landIndex, stand),
  ]);
}

// A stand that the limit itself rejected does not count, or each early retry would extend the wait.
async function checkDailyLimit(db: Queryable, standId: string): Promise<CheckResult> {
  const precedingCount = await countPrecedingSubmissions(db, standId, DAILY_LIMIT_REASON);
  return precedingCount < MAX_STANDS_PER_DAY
    ? { verdict: 'approve' }
    : { verdict: 'reject', reason: DAILY_LIMIT_REASON };
}

// Of two pending stands only the later is compared with the earlier, or each would hold the other.
function hasPrecedence(other: StoredNearbyStand, stand: UncheckedStand): boolean {
  if (other.status !== 'pending') {
    return other.status === 'approved' || other.status === 'hidden';
  }
  return other.createdAt === stand.createdAt
    ? other.id < stand.id
    : other.createdAt < stand.createdAt;
}

async function loadConflicts(
  db: Queryable,
  stand: UncheckedStand,
): Promise<StandConflicts<NearbyStand>> {
  const standsInArea = await findStandsInAreas(db, [getConflictArea(stand)]);
  const candidates = standsInArea.filter((other) => hasPrecedence(other, stand));
  return findConflicts(stand.name, selectNeighbors(stand, candidates));
}

function checkConflicts({ duplicate, privateStand }: StandConflicts<NearbyStand>): CheckResult {
  if (duplicate && duplicate.status !== 'hidden') {
    return { verdict: 'hold', reason: DUPLICATE_REASON };
  }
  if (duplicate || privateStand) {
    return { verdict: 'hold', reason: GENERIC_HOLD_REASON };
  }
  return { verdict: 'approve' };
}

export function checkStand({ database, landIndex }: Dependencies, id: string): Promise<void> {
  return database.runPrivileged(async (db) => {
    await lockDuplicateChecks(db);
    const stand = await findUncheckedStand(db, id);
    if (stand === null) {
      return;
    }
    const conflicts = await loadConflicts(db, stand);
    const result = combineCheckResults([
      await checkDailyLimit(db, id),
      checkStandContent(landIndex, stand),
      checkConflicts(conflicts),
    ]);
    // A moderator must see the private stand before approving a listing of the same home.
    const conflictingStand = conflicts.privateStand ?? conflicts.duplicate;
    if (result.verdict === 'hold' && conflictingStand) {
      await saveDuplicateOfId(db, id, conflictingStand.id);
    }
    await saveCheckResult(db, { contentType: 'stand', id }, result);
  });
}

import type { StandDetail, StandPatch } from '@wayside/core';
import type { Database } from '../db/database';
import { recordFieldEdits } from '../db/fieldEdits';
import { confirmStockFlags, type OwnerEdit } from '../db/goodsItems';
import { addGoodsCategories, advanceStandUpdatedAt, updateStandFields } from '../db/ownedStands';
import type { Queryable } from '../db/queryable';
import { getStandDetail, lockOwnedStand } from './standAccess';
import { assertTextAllowed } from './textPolicy';
import type { WriteContext } from './writeContext';

/**
 * Checks ownership and refreshes the stand. Every owner edit calls this first, so edits of one
 * stand run one at a time and always lock the stand's row before a goods item's.
 */
export async function beginOwnerEdit(
  db: Queryable,
  context: WriteContext,
  standId: string,
): Promise<OwnerEdit> {
  const stand = await lockOwnedStand(db, standId);
  await advanceStandUpdatedAt(db, stand.id, context.effectiveAt);
  return { ...context, standId: stand.id };
}

export function editStand(
  database: Database,
  context: WriteContext,
  standId: string,
  patch: StandPatch,
): Promise<StandDetail> {
  return database.runAsUser(context.userId, async (db) => {
    const edit = await beginOwnerEdit(db, context, standId);
    assertTextAllowed([patch.address, patch.otherGoods, patch.parkingNote, patch.accessNote]);
    const changes = await recordFieldEdits(db, edit, edit.standId, patch);
    await updateStandFields(db, await getStandDetail(db, edit.standId), changes);
    await addGoodsCategories(db, edit.standId);
    return getStandDetail(db, edit.standId);
  });
}

/** Records that the stand's details and stock flags were correct at `context.effectiveAt`. */
export function confirmStand(
  database: Database,
  context: WriteContext,
  standId: string,
): Promise<StandDetail> {
  return database.runAsUser(context.userId, async (db) => {
    const edit = await beginOwnerEdit(db, context, standId);
    await confirmStockFlags(db, edit);
    return getStandDetail(db, edit.standId);
  });
}

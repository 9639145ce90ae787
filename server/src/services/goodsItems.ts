import {
  type GoodsItem,
  type GoodsItemPatch,
  MAX_GOODS_ITEMS,
  type NewGoodsItem,
} from '@wayside/core';
import type { Database } from '../db/database';
import { recordFieldEdits } from '../db/fieldEdits';
import {
  countGoodsItems,
  deleteGoodsItem,
  findGoodsItem,
  insertGoodsItem,
  isItemOfOtherStand,
  type OwnerEdit,
  updateGoodsItemFields,
  updateStockFlag,
} from '../db/goodsItems';
import { addGoodsCategories } from '../db/ownedStands';
import type { Queryable } from '../db/queryable';
import { ApiError, createNotFoundError } from '../errors';
import { createResourceOnce, type CreationResult } from './creations';
import { beginOwnerEdit } from './ownedStands';
import { assertTextAllowed } from './textPolicy';
import type { WriteContext } from './writeContext';

export interface GoodsItemKey {
  standId: string;
  itemId: string;
}

async function beginItemEdit(
  db: Queryable,
  context: WriteContext,
  { standId, itemId }: GoodsItemKey,
): Promise<OwnerEdit> {
  const edit = await beginOwnerEdit(db, context, standId);
  if (await isItemOfOtherStand(db, edit.standId, itemId)) {
    throw createNotFoundError('goods_item', itemId);
  }
  return edit;
}

async function getGoodsItem(db: Queryable, itemId: string): Promise<GoodsItem> {
  const item = await findGoodsItem(db, itemId);
  if (item === null) {
    throw createNotFoundError('goods_item', itemId);
  }
  return item;
}

export function addGoodsItem(
  database: Database,
  context: WriteContext,
  standId: string,
  item: NewGoodsItem,
): Promise<CreationResult<GoodsItem>> {
  return database.runAsUser(context.userId, (db) =>
    createResourceOnce(db, {
      resourceType: 'goods_item',
      id: item.id,
      userId: context.userId,
      findResource: (id) => findGoodsItem(db, id),
      async insertResource(id) {
        const edit = await beginOwnerEdit(db, context, standId);
        assertTextAllowed([item.name, item.note]);
        if ((await countGoodsItems(db, edit.standId)) >= MAX_GOODS_ITEMS) {
          throw new ApiError(
            'too_many_goods',
            `stand ${edit.standId} already has the maximum of ${MAX_GOODS_ITEMS} goods items`,
          );
        }
        await insertGoodsItem(db, edit, { ...item, id });
        await addGoodsCategories(db, edit.standId);
      },
    }),
  );
}

export function editGoodsItem(
  database: Database,
  context: WriteContext,
  key: GoodsItemKey,
  patch: GoodsItemPatch,
): Promise<GoodsItem> {
  return database.runAsUser(context.userId, async (db) => {
    const edit = await beginItemEdit(db, context, key);
    assertTextAllowed([patch.name, patch.note]);
    const { inStock, ...fields } = patch;
    const changes = await recordFieldEdits(db, edit, key.itemId, fields);
    await updateGoodsItemFields(db, edit, await getGoodsItem(db, key.itemId), changes);
    if (inStock !== undefined) {
      await updateStockFlag(db, edit, key.itemId, inStock);
    }
    if (patch.category !== undefined) {
      await addGoodsCategories(db, edit.standId);
    }
    return getGoodsItem(db, key.itemId);
  });
}

/** Succeeds when the item is already deleted, so that a request can be retried. */
export function removeGoodsItem(
  database: Database,
  context: WriteContext,
  key: GoodsItemKey,
): Promise<void> {
  return database.runAsUser(context.userId, async (db) => {
    await beginItemEdit(db, context, key);
    await deleteGoodsItem(db, key.itemId);
  });
}

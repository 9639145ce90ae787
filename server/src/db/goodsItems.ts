import {
  type GoodsItem,
  type GoodsItemPatch,
  type NewGoodsItem,
  REQUEST_TIMEOUT_SECONDS,
} from '@wayside/core';
import { GOODS_ITEM_JSON } from './projections';
import type { Queryable } from './queryable';

/** Which owner changed which stand, and when. */
export interface OwnerEdit {
  standId: string;
  userId: string;
  effectiveAt: Date;
}

export async function findGoodsItem(db: Queryable, itemId: string): Promise<GoodsItem | null> {
  const row = await db.queryOptionalRow<{ item: GoodsItem }>(
    `SELECT ${GOODS_ITEM_JSON} AS item FROM goods_items item WHERE id = $1`,
    [itemId],
  );
  return row?.item ?? null;
}

export async function isItemOfOtherStand(
  db: Queryable,
  standId: string,
  itemId: string,
): Promise<boolean> {
  const rowCount = await db.executeStatement(
    'SELECT FROM goods_items WHERE id = $1 AND stand_id <> $2',
    [itemId, standId],
  );
  return rowCount === 1;
}

export async function countGoodsItems(db: Queryable, standId: string): Promise<number> {
  const { count } = await db.queryRow<{ count: number }>(
    'SELECT count(*) FROM goods_items WHERE stand_id = $1',
    [standId],
  );
  return count;
}

export async function insertGoodsItem(
  db: Queryable,
  edit: OwnerEdit,
  item: NewGoodsItem & { id: string },
): Promise<void> {
  await db.executeStatement(
    `INSERT INTO goods_items (id, name, category, in_stock, note, season_start, season_end,
       stand_id, stock_updated_by, stock_updated_at, updated_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $10)`,
    [
      item.id,
      item.name,
      item.category,
      item.inStock,
      item.note,
      item.seasonStart,
      item.seasonEnd,
      edit.standId,
      edit.userId,
      edit.effectiveAt,
    ],
  );
}

/** Applies every field of `patch` except `inStock`. */
export async function updateGoodsItemFields(
  db: Queryable,
  { effectiveAt }: OwnerEdit,
  currentItem: GoodsItem,
  patch: GoodsItemPatch,
): Promise<void> {
  const item = { ...currentItem, ...patch };
  await db.executeStatement(
    `UPDATE goods_items SET name = $2, category = $3, note = $4, season_start = $5, season_end = $6,
       updated_at = greatest(updated_at, $7)
     WHERE id = $1`,
    [item.id, item.name, item.category, item.note, item.seasonStart, item.seasonEnd, effectiveAt],
  );
}

/**
 * Sets the stock flag unless the stored one is newer. One owner's changes arrive in order, so that
 * owner's flag counts as newer only by a margin that request latency cannot explain.
 */
export async function updateStockFlag(
  db: Queryable,
  { userId, effectiveAt }: OwnerEdit,
  itemId: string,
  inStock: boolean,
): Promise<void> {
  await db.executeStatement(
    `UPDATE goods_items
     SET in_stock = $2, stock_updated_by = $3, stock_updated_at = greatest(stock_updated_at, $4)
     WHERE id = $1 AND (
       stock_updated_at <= $4
       OR (stock_updated_by = $3
         AND stock_updated_at - interval '${REQUEST_TIMEOUT_SECONDS} seconds' <= $4)
     )`,
    [itemId, inStock, userId, effectiveAt],
  );
}

/** Advances the timestamps of each item whose stock flag is older than `effectiveAt`. */
export async function confirmStockFlags(
  db: Queryable,
  { standId, userId, effectiveAt }: OwnerEdit,
): Promise<void> {
  await db.executeStatement(
    `UPDATE goods_items
     SET stock_updated_by = $2, stock_updated_at = $3, updated_at = greatest(updated_at, $3)
     WHERE stand_id = $1 AND stock_updated_at < $3`,
    [standId, userId, effectiveAt],
  );
}

export async function deleteGoodsItem(db: Queryable, itemId: string): Promise<void> {
  await db.executeStatement('DELETE FROM goods_items WHERE id = $1', [itemId]);
}

import type { GoodsItem, GoodsItemPatch } from '@wayside/core';
import { applyPatch } from '../../utils/patch';
import type { QueueEntry } from '../writes';
import { hasId, removeById } from './collections';

// queuedAt is not compared with stockUpdatedAt, because the device's clock can differ from the
// server's. The server decides which stock flag is newer when the write arrives.
function patchGoodsItem(item: GoodsItem, patch: GoodsItemPatch, queuedAt: string): GoodsItem {
  const stockUpdatedAt = patch.inStock === undefined ? item.stockUpdatedAt : queuedAt;
  return applyPatch(item, { ...patch, stockUpdatedAt });
}

export function applyWriteToGoods(
  goods: GoodsItem[],
  { write, queuedAt }: QueueEntry,
): GoodsItem[] {
  switch (write.type) {
    case 'confirm_stand':
      return goods.map((item) => ({ ...item, stockUpdatedAt: queuedAt }));
    case 'create_goods_item': {
      const { note = null, seasonStart = null, seasonEnd = null } = write.item;
      const timestamps = { stockUpdatedAt: queuedAt, updatedAt: queuedAt };
      const item = { ...write.item, note, seasonStart, seasonEnd, ...timestamps };
      return hasId(goods, item.id) ? goods : [...goods, item];
    }
    case 'patch_goods_item':
      return goods.map((item) =>
        item.id === write.item.id ? patchGoodsItem(item, write.patch, queuedAt) : item,
      );
    case 'delete_goods_item':
      return removeById(goods, write.item.id);
    default:
      return goods;
  }
}

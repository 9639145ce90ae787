import type { GoodsItem } from '@wayside/core';
import { joinWords } from './countText';
import { describeSeasonReturn } from './goodsText';

// Keeps the text within MAX_NOTE_LENGTH for names of MAX_GOODS_NAME_LENGTH.
const MAX_RESTOCK_NAMES = 6;

/** Returns an owner's line under an item, such as "Out of stock · waiting to send". */
export function describeOwnedItem(item: GoodsItem, now: Date, isWaiting = false): string {
  return [
    item.inStock ? 'In stock' : 'Out of stock',
    describeSeasonReturn(item, now),
    isWaiting && 'waiting to send',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns an update's text. It has no verb, because a name can be singular or plural. */
export function composeRestockUpdate(itemNames: string[]): string {
  const listedNames = itemNames.slice(0, MAX_RESTOCK_NAMES);
  const remainingCount = itemNames.length - listedNames.length;
  const words = remainingCount > 0 ? [...listedNames, `${remainingCount} more`] : listedNames;
  return `Back in stock: ${joinWords(words)}`;
}

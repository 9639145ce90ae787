import { type GoodsItem, isInSeason } from '@wayside/core';
import { joinWords } from '../countText';
import { formatMonth } from '../timeText';

// Keeps the text within MAX_NOTE_LENGTH for names of MAX_GOODS_NAME_LENGTH.
const MAX_RESTOCK_NAMES = 6;

function describeAvailability(item: GoodsItem, now: Date): string {
  if (item.seasonStart !== null && !isInSeason(item, now)) {
    return `Out of season until ${formatMonth(item.seasonStart)}`;
  }
  return item.inStock ? 'In stock' : 'Out of stock';
}

/** Returns an owner's line under an item, such as "Out of stock · waiting to send". */
export function describeOwnedItem(item: GoodsItem, now: Date, isWaiting = false): string {
  return describeAvailability(item, now) + (isWaiting ? ' · waiting to send' : '');
}

/** Returns an update's text. It has no verb, because a name can be singular or plural. */
export function composeRestockUpdate(itemNames: string[]): string {
  const listedNames = itemNames.slice(0, MAX_RESTOCK_NAMES);
  const remainingCount = itemNames.length - listedNames.length;
  const words = remainingCount > 0 ? [...listedNames, `${remainingCount} more`] : listedNames;
  return `Back in stock: ${joinWords(words)}`;
}

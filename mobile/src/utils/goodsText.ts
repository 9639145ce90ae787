import { type GoodsItem, isInSeason } from '@wayside/core';
import type { StatusText } from './openStatusText';
import { formatAge, formatMonth } from './timeText';

/** Returns "Back in November" for an item that is out of season, and null otherwise. */
export function describeSeasonReturn(item: GoodsItem, now: Date): string | null {
  return item.seasonStart !== null && !isInSeason(item, now)
    ? `Back in ${formatMonth(item.seasonStart)}`
    : null;
}

/** Returns a search result's line, such as "Sweet corn · in stock 2 hours ago". */
export function describeMatchedItem(item: GoodsItem, now: Date): StatusText {
  const seasonReturn = describeSeasonReturn(item, now);
  if (seasonReturn !== null) {
    return { text: `${item.name} · ${seasonReturn}`, color: 'secondaryText' };
  }
  const age = formatAge(item.stockUpdatedAt, now);
  return item.inStock
    ? { text: `${item.name} · in stock ${age}`, color: 'success' }
    : { text: `${item.name} · out of stock ${age}`, color: 'danger' };
}

/** Returns how old the stock flag is, such as "Confirmed 2 hours ago" or "As of yesterday". */
export function describeStockAge({ inStock, stockUpdatedAt }: GoodsItem, now: Date): string {
  return `${inStock ? 'Confirmed' : 'As of'} ${formatAge(stockUpdatedAt, now)}`;
}

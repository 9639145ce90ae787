import { type GoodsItem, isInSeason } from '@wayside/core';

/** Moves the items that are out of season to the end, and otherwise keeps the owner's order. */
export function sortInSeasonFirst(goods: GoodsItem[], now: Date): GoodsItem[] {
  return [
    ...goods.filter((item) => isInSeason(item, now)),
    ...goods.filter((item) => !isInSeason(item, now)),
  ];
}

import type { GoodsItem, NewGoodsItem, StandDetail, StandPatch } from '@wayside/core';

/** The editable fields, in the form that `standPatchSchema` outputs for untouched input. */
export function getStandFormValues(stand: StandDetail): StandPatch {
  return {
    categories: stand.categories,
    otherGoods: stand.otherGoods,
    hours: stand.hours,
    seasonStart: stand.seasonStart,
    seasonEnd: stand.seasonEnd,
    payment: stand.payment,
    selfServe: stand.selfServe,
    address: stand.address || null,
    parkingNote: stand.parkingNote,
    accessNote: stand.accessNote,
  };
}

/** The editable fields of `item`, or the defaults of a new item of `stand`. */
export function getGoodsItemFormValues(stand: StandDetail, item?: GoodsItem): NewGoodsItem {
  return {
    name: item?.name ?? '',
    category: item?.category ?? stand.categories[0] ?? 'other',
    inStock: item?.inStock ?? true,
    note: item?.note ?? null,
    seasonStart: item?.seasonStart ?? null,
    seasonEnd: item?.seasonEnd ?? null,
  };
}

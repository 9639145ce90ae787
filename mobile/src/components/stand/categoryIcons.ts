import type { Category } from '@wayside/core';
import type { IconName } from '../common/Icon';

export const CATEGORY_ICONS: Record<Category, IconName> = {
  produce: 'carrot',
  flowers: 'flower-tulip-outline',
  eggs: 'egg-outline',
  baked_goods: 'bread-slice-outline',
  honey: 'beehive-outline',
  maple: 'leaf-maple',
  firewood: 'campfire',
  other: 'basket-outline',
};

/** A stand is represented by its first category. */
export function getStandIcon({ categories }: { categories: Category[] }): IconName {
  return CATEGORY_ICONS[categories[0] ?? 'other'];
}

export const CATEGORIES = [
  'produce',
  'flowers',
  'eggs',
  'baked_goods',
  'honey',
  'maple',
  'firewood',
  'other',
] as const;

export type Category = (typeof CATEGORIES)[number];

/** Shown to users and matched by search. */
export const CATEGORY_LABELS: Record<Category, string> = {
  produce: 'Produce',
  flowers: 'Flowers',
  eggs: 'Eggs',
  baked_goods: 'Baked goods',
  honey: 'Honey',
  maple: 'Maple',
  firewood: 'Firewood',
  other: 'Other',
};

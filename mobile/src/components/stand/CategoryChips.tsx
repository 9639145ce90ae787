import { CATEGORIES, type Category, CATEGORY_LABELS } from '@wayside/core';
import type { ReactNode } from 'react';
import { toggleValue } from '../../utils/toggleValue';
import { Chip } from '../common/Chip';
import { CATEGORY_ICONS } from './categoryIcons';

interface CategoryChipsProps {
  value: Category[];
  onChange: (categories: Category[]) => void;
  options?: readonly Category[];
}

/** One chip for each category. The parent lays them out, in a `ChipGroup` or a scrolling row. */
export function CategoryChips({
  value,
  onChange,
  options = CATEGORIES,
}: CategoryChipsProps): ReactNode {
  return options.map((category) => (
    <Chip
      key={category}
      label={CATEGORY_LABELS[category]}
      icon={CATEGORY_ICONS[category]}
      isSelected={value.includes(category)}
      onPress={() => onChange(toggleValue(value, category))}
    />
  ));
}

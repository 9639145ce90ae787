import { CATEGORIES, CATEGORY_LABELS, type GoodsItem } from '@wayside/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Chip, ChipGroup } from '../common/Chip';
import { Field } from '../common/Field';
import { CATEGORY_ICONS } from '../stand/categoryIcons';

/** Edits `category` of the surrounding `FormProvider`. */
export function GoodsCategoryField(): ReactNode {
  const { field } = useController<GoodsItem, 'category'>({ name: 'category' });
  return (
    <Field label="Kind">
      <ChipGroup>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            role="radio"
            label={CATEGORY_LABELS[category]}
            icon={CATEGORY_ICONS[category]}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

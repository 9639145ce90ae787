import { CATEGORIES, type GoodsItem, type StandDetail } from '@wayside/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { ChipGroup } from '../common/Chip';
import { Field } from '../common/Field';
import { CategoryChips } from '../stand/CategoryChips';

/** Edits `categories` of the surrounding `FormProvider`. Those of `goods` are always included. */
export function StandCategoriesField({ goods }: { goods: GoodsItem[] }): ReactNode {
  const { field, fieldState } = useController<StandDetail, 'categories'>({ name: 'categories' });
  const goodsCategories = goods.map((item) => item.category);
  const options = CATEGORIES.filter((category) => !goodsCategories.includes(category));

  if (options.length === 0) {
    return null;
  }
  return (
    <Field
      label={goods.length > 0 ? 'What else do you sell?' : 'What do you sell?'}
      error={fieldState.error?.message}
    >
      <ChipGroup>
        <CategoryChips
          options={options}
          value={field.value}
          onChange={(selected) => field.onChange([...new Set([...selected, ...goodsCategories])])}
        />
      </ChipGroup>
    </Field>
  );
}

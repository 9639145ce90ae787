import { MAX_NOTE_LENGTH } from '@wayside/core';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { View, type ViewProps } from 'react-native';
import type { AddStandValues } from '../../hooks/addStand/useAddStandForm';
import { ChipGroup } from '../common/Chip';
import { Field } from '../common/Field';
import { TextField } from '../common/TextField';
import { HoursEditor } from '../hours/HoursEditor';
import { CategoryChips } from '../stand/CategoryChips';

interface StandFieldsProps {
  control: Control<AddStandValues>;
  trackField: (name: keyof AddStandValues) => ViewProps['onLayout'];
}

export function StandFields({ control, trackField }: StandFieldsProps): ReactNode {
  const categories = useController({ control, name: 'categories' });
  const hours = useController({ control, name: 'hours' });
  return (
    <>
      <View onLayout={trackField('name')}>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="The name on the sign"
          autoCapitalize="words"
          returnKeyType="done"
          testID="stand-name-input"
        />
      </View>
      <View onLayout={trackField('address')}>
        <TextField
          control={control}
          name="address"
          label="Address"
          hint="Add the road or house number if you know it."
          autoCapitalize="words"
          returnKeyType="done"
          testID="stand-address-input"
        />
      </View>
      <View onLayout={trackField('categories')}>
        <Field label="What does it sell?" error={categories.fieldState.error?.message}>
          <ChipGroup>
            <CategoryChips value={categories.field.value} onChange={categories.field.onChange} />
          </ChipGroup>
        </Field>
      </View>
      <View onLayout={trackField('otherGoods')}>
        <TextField
          control={control}
          name="otherGoods"
          label="Other goods (optional)"
          placeholder="Jam, seedlings, goat cheese"
          returnKeyType="done"
        />
      </View>
      <View onLayout={trackField('hours')}>
        <HoursEditor value={hours.field.value ?? null} onChange={hours.field.onChange} />
      </View>
      <View onLayout={trackField('accessNote')}>
        <TextField
          control={control}
          name="accessNote"
          label="Notes (optional)"
          placeholder="How to find it, where to pull over"
          characterLimit={MAX_NOTE_LENGTH}
          multiline
        />
      </View>
    </>
  );
}

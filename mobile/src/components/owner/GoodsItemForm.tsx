import { type GoodsItem, MAX_GOODS_NOTE_LENGTH, type OwnedStand } from '@wayside/core';
import type { ReactNode } from 'react';
import { Controller, FormProvider } from 'react-hook-form';
import { useGoodsItemForm } from '../../hooks/owner/useGoodsItemForm';
import { Button } from '../common/Button';
import { FormScreen } from '../common/FormScreen';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';
import { GoodsCategoryField } from './GoodsCategoryField';
import { SeasonField } from './SeasonField';

interface GoodsItemFormProps {
  title: string;
  stand: OwnedStand;
  /** Undefined for a new item. */
  itemId: GoodsItem['id'] | undefined;
}

export function GoodsItemForm({ title, stand, itemId }: GoodsItemFormProps): ReactNode {
  const { form, saveItem, removeItem } = useGoodsItemForm(stand, itemId);
  const { control } = form;
  return (
    <FormScreen
      title={title}
      footer={<Button label="Save item" isBusy={form.formState.isSubmitting} onPress={saveItem} />}
    >
      <FormProvider {...form}>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="Such as sweet corn"
          autoFocus={itemId === undefined}
          returnKeyType="done"
        />
        <GoodsCategoryField />
        <TextField
          control={control}
          name="note"
          label="Note (optional)"
          placeholder="Price, size or variety"
          characterLimit={MAX_GOODS_NOTE_LENGTH}
          returnKeyType="done"
        />
        <Controller
          control={control}
          name="inStock"
          render={({ field }) => (
            <SwitchRow label="In stock" value={Boolean(field.value)} onChange={field.onChange} />
          )}
        />
        <SeasonField />
      </FormProvider>
      {removeItem && (
        <Button
          variant="danger"
          icon="trash-can-outline"
          label="Remove item"
          onPress={removeItem}
        />
      )}
    </FormScreen>
  );
}

import { valibotResolver } from '@hookform/resolvers/valibot';
import {
  type GoodsItem,
  type NewGoodsItem,
  newGoodsItemSchema,
  type OwnedStand,
} from '@wayside/core';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { InferInput } from 'valibot';
import { useAdapters } from '../../context/ServicesContext';
import type { JsonWrite } from '../../offline/writes';
import { pickChangedFields } from '../../utils/owner/changedFields';
import { getGoodsItemFormValues } from '../../utils/owner/ownerForms';
import { useSaveAndClose } from './useSaveAndClose';
import { useSingleFlight } from '../useSingleFlight';

interface GoodsItemForm {
  form: UseFormReturn<InferInput<typeof newGoodsItemSchema>, unknown, NewGoodsItem>;
  saveItem: () => Promise<void>;
  /** Undefined for a new item. */
  removeItem: (() => Promise<void>) | undefined;
}

/** The form of the item with `itemId`, or of a new item without it. */
export function useGoodsItemForm(ownedStand: OwnedStand, itemId?: string): GoodsItemForm {
  const { createUuid, dialogs } = useAdapters();
  // Read once, so that a refetch changes neither the inputs nor what counts as edited.
  const [initialItem] = useState(() => ownedStand.goods.find(({ id }) => id === itemId));
  const defaultValues = getGoodsItemFormValues(ownedStand, initialItem);
  const form = useForm({ resolver: valibotResolver(newGoodsItemSchema), defaultValues });
  const saveAndClose = useSaveAndClose(form.formState.isDirty);
  const stand = { id: ownedStand.id, name: ownedStand.name };

  function buildWrite(values: NewGoodsItem): JsonWrite | null {
    if (initialItem === undefined) {
      return { type: 'create_goods_item', stand, item: { ...values, id: createUuid() } };
    }
    const item = { id: initialItem.id, name: values.name };
    const patch = pickChangedFields(defaultValues, values);
    return patch && { type: 'patch_goods_item', stand, item, patch };
  }

  async function confirmRemoval({ id, name }: GoodsItem): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `Remove ${name}?`,
      message: 'If it will be back, mark it out of stock instead.',
      confirmLabel: 'Remove',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      await saveAndClose(
        { type: 'delete_goods_item', stand, item: { id, name } },
        `${name} removed`,
      );
    }
  }

  const saveItem = useSingleFlight(
    form.handleSubmit((values) => saveAndClose(buildWrite(values), `${values.name} saved`)),
  );
  return { form, saveItem, removeItem: initialItem && (() => confirmRemoval(initialItem)) };
}

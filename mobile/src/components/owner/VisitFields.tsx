import { MAX_NOTE_LENGTH, PAYMENT_METHODS, type StandPatch } from '@wayside/core';
import type { ReactNode } from 'react';
import { Controller, useFormContext } from 'react-hook-form';
import { PAYMENT_LABELS } from '../../utils/paymentText';
import { toggleValue } from '../../utils/toggleValue';
import { Chip, ChipGroup } from '../common/Chip';
import { Field } from '../common/Field';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';

/** Edits how visitors pay and arrive, in the surrounding `FormProvider`. */
export function VisitFields(): ReactNode {
  const { control } = useFormContext<StandPatch>();
  return (
    <>
      <Controller
        control={control}
        name="payment"
        render={({ field: { value = [], onChange } }) => (
          <Field label="Payment methods">
            <ChipGroup>
              {PAYMENT_METHODS.map((method) => (
                <Chip
                  key={method}
                  label={PAYMENT_LABELS[method]}
                  isSelected={value.includes(method)}
                  onPress={() => onChange(toggleValue(value, method))}
                />
              ))}
            </ChipGroup>
          </Field>
        )}
      />
      <Controller
        control={control}
        name="selfServe"
        render={({ field: { value = false, onChange } }) => (
          <SwitchRow
            label="Self-serve"
            description="Shoppers help themselves and leave payment"
            value={value}
            onChange={onChange}
          />
        )}
      />
      <TextField
        control={control}
        name="address"
        label="Address"
        hint="Directions use the map pin, not this text."
        autoCapitalize="words"
        returnKeyType="done"
      />
      <TextField
        control={control}
        name="parkingNote"
        label="Parking note"
        placeholder="Where should people pull in?"
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
      <TextField
        control={control}
        name="accessNote"
        label="Access note"
        placeholder="Steps, gates, dogs or how to find it"
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
    </>
  );
}

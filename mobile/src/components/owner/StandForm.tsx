import { valibotResolver } from '@hookform/resolvers/valibot';
import { type OwnedStand, type StandPatch, standPatchSchema } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import { Controller, FormProvider, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSaveAndClose } from '../../hooks/owner/useSaveAndClose';
import { useScrollToError } from '../../hooks/useScrollToError';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { SPACING } from '../../styles/theme';
import { pickChangedFields } from '../../utils/owner/changedFields';
import { getStandFormValues } from '../../utils/owner/ownerForms';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FormScreen } from '../common/FormScreen';
import { TextField } from '../common/TextField';
import { HoursEditor } from '../hours/HoursEditor';
import { EditableGoodsCard } from './EditableGoodsCard';
import { SeasonField } from './SeasonField';
import { StandCategoriesField } from './StandCategoriesField';
import { VisitFields } from './VisitFields';

function SectionHeading({ text }: { text: string }): ReactNode {
  return (
    <AppText variant="heading" role="heading" style={styles.heading}>
      {text}
    </AppText>
  );
}

export function StandForm({ title, stand }: { title: string; stand: OwnedStand }): ReactNode {
  // Read once, so that a refetch changes neither the inputs nor what counts as edited.
  const [defaultValues] = useState(() => getStandFormValues(stand));
  const form = useForm({ resolver: valibotResolver(standPatchSchema), defaultValues });
  const { control, formState } = form;
  const { scrollViewRef, trackField, scrollToFirstError } = useScrollToError<keyof StandPatch>();
  const saveAndClose = useSaveAndClose(formState.isDirty);

  function saveValues(values: StandPatch): Promise<void> {
    const { id, name } = stand;
    const patch = pickChangedFields(defaultValues, values);
    return saveAndClose(
      patch && { type: 'patch_stand', stand: { id, name }, patch },
      'Changes saved',
    );
  }

  const submitForm = useSingleFlight(form.handleSubmit(saveValues, scrollToFirstError));

  return (
    <FormScreen
      title={title}
      scrollViewRef={scrollViewRef}
      footer={<Button label="Save changes" isBusy={formState.isSubmitting} onPress={submitForm} />}
    >
      <FormProvider {...form}>
        <AppText variant="secondary">{stand.name}</AppText>
        <EditableGoodsCard stand={stand} />
        <View onLayout={trackField('categories')}>
          <StandCategoriesField goods={stand.goods} />
        </View>
        <TextField
          control={control}
          name="otherGoods"
          label="Other goods"
          placeholder="Such as jam, soap or seedlings"
          returnKeyType="done"
        />
        <SectionHeading text="When you’re open" />
        <View onLayout={trackField('hours')}>
          <Controller
            control={control}
            name="hours"
            render={({ field }) => (
              <HoursEditor value={field.value ?? null} onChange={field.onChange} />
            )}
          />
        </View>
        <SeasonField />
        <SectionHeading text="Visiting" />
        <VisitFields />
      </FormProvider>
    </FormScreen>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: SPACING.sm } });

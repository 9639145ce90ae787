import { valibotResolver } from '@hookform/resolvers/valibot';
import { MAX_NOTE_LENGTH, type NewReport, newReportSchema } from '@wayside/core';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useScrollToError } from '../../hooks/useScrollToError';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import type { RootParams } from '../../navigation/routeParams';
import { describeReportTarget } from '../../utils/reportText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { FormScreen } from '../common/FormScreen';
import { Notice } from '../common/Notice';
import { TextField } from '../common/TextField';
import { NearbyStandPicker } from '../stand/NearbyStandPicker';
import { ReasonField } from './ReasonField';

interface ReportFormProps {
  target: RootParams['Report'];
  onSubmit: (report: NewReport) => Promise<void>;
}

export function ReportForm({ target, onSubmit }: ReportFormProps): ReactNode {
  const { stand, targetType, targetId } = target;
  const { control, formState, handleSubmit } = useForm({
    resolver: valibotResolver(newReportSchema),
    defaultValues: { targetType, targetId, note: '', duplicateOfId: null },
  });
  const reason = useController({ control, name: 'reason' });
  const otherStand = useController({ control, name: 'duplicateOfId' });
  const { scrollViewRef, trackField, scrollToFirstError } = useScrollToError<keyof NewReport>();
  const submitForm = useSingleFlight(handleSubmit(onSubmit, scrollToFirstError));
  useDiscardConfirmation(Boolean(formState.dirtyFields.note));

  return (
    <FormScreen
      title="Report"
      scrollViewRef={scrollViewRef}
      footer={
        <Button
          label="Submit report"
          isBusy={formState.isSubmitting}
          onPress={submitForm}
          testID="submit-report-button"
        />
      }
    >
      <AppText variant="heading">
        {describeReportTarget({ targetType, standName: stand.name })}
      </AppText>
      <View onLayout={trackField('reason')}>
        <ReasonField
          value={reason.field.value}
          error={reason.fieldState.error?.message}
          onChange={reason.field.onChange}
        />
      </View>
      {reason.field.value === 'duplicate' && (
        <View onLayout={trackField('duplicateOfId')}>
          <Field
            label="Which stand is it the same as?"
            error={otherStand.fieldState.error?.message}
          >
            <NearbyStandPicker
              stand={stand}
              selectedId={otherStand.field.value}
              onSelect={({ id }) => otherStand.field.onChange(id)}
            />
          </Field>
        </View>
      )}
      {reason.field.value === 'incorrect' && (
        <Notice text="If a moderator agrees, the stand’s owners will see your note, without your name." />
      )}
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="What did you notice?"
        characterLimit={MAX_NOTE_LENGTH}
        multiline
        testID="report-note-input"
      />
    </FormScreen>
  );
}

import { valibotResolver } from '@hookform/resolvers/valibot';
import { MAX_NOTE_LENGTH, moderationReasonSchema } from '@wayside/core';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { AppText } from '../components/common/AppText';
import { DividedList } from '../components/common/DividedList';
import { FormScreen } from '../components/common/FormScreen';
import { Notice } from '../components/common/Notice';
import { RadioRow } from '../components/common/RadioRow';
import { TextField } from '../components/common/TextField';
import { DecisionSubmitButton } from '../components/moderation/DecisionSubmitButton';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { useSendDecision } from '../hooks/moderation/useSendDecision';
import { useSingleFlight } from '../hooks/useSingleFlight';
import type { RootScreenProps } from '../navigation/routeParams';

export function ModerationReasonScreen({
  navigation,
  route,
}: RootScreenProps<'ModerationReason'>): ReactNode {
  const action = route.params;
  const { title, subject, presets } = action.reasonPrompt;
  const { submitDecision, isSending } = useSendDecision();
  const { control, handleSubmit, setValue } = useForm({
    resolver: valibotResolver(moderationReasonSchema),
    defaultValues: { reason: '' },
  });
  const currentReason = useWatch({ control, name: 'reason' });
  const hasTypedReason = currentReason !== '' && !presets.includes(currentReason);
  const closeScreen = useDiscardConfirmation(hasTypedReason);

  function selectPreset(preset: string): void {
    // Appended to a typed reason, so that a stray tap loses no input.
    const reason = hasTypedReason ? `${currentReason.trimEnd()} ${preset}` : preset;
    setValue('reason', reason, { shouldValidate: true });
  }

  const submitForm = useSingleFlight(
    handleSubmit(async ({ reason }) => {
      // The moderator can close the screen while the request is in flight.
      if ((await submitDecision(action, reason)) && navigation.isFocused()) {
        closeScreen();
      }
    }),
  );

  return (
    <FormScreen
      title={title}
      footer={
        <DecisionSubmitButton
          label={title}
          variant={action.tone === 'danger' ? 'danger' : 'primary'}
          isBusy={isSending}
          onPress={submitForm}
        />
      }
    >
      <AppText variant="heading">{subject}</AppText>
      <Notice text={action.consequence} />
      <DividedList>
        {presets.map((preset) => (
          <RadioRow
            key={preset}
            label={preset}
            isSelected={preset === currentReason}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </DividedList>
      <TextField
        control={control}
        name="reason"
        label="Reason"
        placeholder="Choose one above or type your own"
        characterLimit={MAX_NOTE_LENGTH}
        multiline
      />
    </FormScreen>
  );
}

import { valibotResolver } from '@hookform/resolvers/valibot';
import { displayNameSchema, MAX_DISPLAY_NAME_LENGTH } from '@wayside/core';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { useCurrentUser } from '../../hooks/useCurrentUser';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { useEnqueueWrites } from '../../hooks/useWriteQueue';
import { Button } from '../common/Button';
import { FormScreen } from '../common/FormScreen';
import { TextField } from '../common/TextField';

const formSchema = v.object({ displayName: displayNameSchema });

interface DisplayNameFormProps {
  title: string;
  submitLabel: string;
  header?: ReactNode;
}

/** Queues the new name and closes its screen. */
export function DisplayNameForm({ title, submitLabel, header }: DisplayNameFormProps): ReactNode {
  const user = useCurrentUser();
  const enqueueWrites = useEnqueueWrites();
  const { control, formState, handleSubmit } = useForm({
    resolver: valibotResolver(formSchema),
    defaultValues: { displayName: user?.displayName ?? '' },
  });
  const closeScreen = useDiscardConfirmation(formState.isDirty);

  const submitForm = useSingleFlight(
    handleSubmit(async (patch) => {
      if (await enqueueWrites({ type: 'patch_user', patch })) {
        closeScreen();
      }
    }),
  );

  return (
    <FormScreen
      title={title}
      footer={
        <Button
          label={submitLabel}
          isBusy={formState.isSubmitting}
          onPress={submitForm}
          testID="save-name-button"
        />
      }
    >
      {header}
      <TextField
        control={control}
        name="displayName"
        label="Display name"
        hint="Shown with your photos and updates"
        characterLimit={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={submitForm}
        testID="display-name-input"
      />
    </FormScreen>
  );
}

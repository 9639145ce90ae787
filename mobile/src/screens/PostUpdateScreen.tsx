import { valibotResolver } from '@hookform/resolvers/valibot';
import { MAX_NOTE_LENGTH, newStandUpdateSchema } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { FormScreen } from '../components/common/FormScreen';
import { TextField } from '../components/common/TextField';
import { PhotoAttachmentField } from '../components/photo/PhotoAttachmentField';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { usePostUpdate } from '../hooks/owner/usePostUpdate';
import { useSingleFlight } from '../hooks/useSingleFlight';
import type { RootScreenProps } from '../navigation/routeParams';
import type { PickedPhoto } from '../utils/pickedPhoto';

export function PostUpdateScreen({ route }: RootScreenProps<'PostUpdate'>): ReactNode {
  const { stand } = route.params;
  const postUpdate = usePostUpdate(stand);
  const [photo, setPhoto] = useState<PickedPhoto | null>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver: valibotResolver(newStandUpdateSchema),
    defaultValues: { text: '' },
  });
  const closeScreen = useDiscardConfirmation(formState.isDirty || photo !== null);

  const submitUpdate = useSingleFlight(
    handleSubmit(async ({ text }) => {
      if (await postUpdate(text, photo)) {
        closeScreen();
      }
    }),
  );

  return (
    <FormScreen
      title="Post update"
      footer={
        <Button
          label="Post"
          isBusy={formState.isSubmitting}
          onPress={submitUpdate}
          testID="submit-update-button"
        />
      }
    >
      <AppText variant="secondary">
        It appears on the page of {stand.name} and goes to everyone who follows it.
      </AppText>
      <TextField
        control={control}
        name="text"
        label="What’s new?"
        placeholder="Just picked, nearly gone, closing early…"
        characterLimit={MAX_NOTE_LENGTH}
        multiline
        autoFocus
        testID="update-text-input"
      />
      <PhotoAttachmentField label="Photo (optional)" value={photo} onChange={setPhoto} />
    </FormScreen>
  );
}

import { valibotResolver } from '@hookform/resolvers/valibot';
import { MAX_NOTE_LENGTH, type NewClaim, newClaimSchema } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { FormScreen } from '../components/common/FormScreen';
import { TextField } from '../components/common/TextField';
import { PhotoAttachmentField } from '../components/photo/PhotoAttachmentField';
import { useAdapters } from '../context/ServicesContext';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { useEnqueueWithPhoto } from '../hooks/useEnqueueWithPhoto';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { useSubmissionToast } from '../hooks/useSubmissionToast';
import type { RootScreenProps } from '../navigation/routeParams';
import { layout } from '../styles/layout';
import type { PickedPhoto } from '../utils/pickedPhoto';

export function ClaimScreen({ route }: RootScreenProps<'Claim'>): ReactNode {
  const { stand } = route.params;
  const { createUuid } = useAdapters();
  const enqueueWithPhoto = useEnqueueWithPhoto();
  const showSubmissionToast = useSubmissionToast('Claim submitted — a moderator will review it.');
  const [proofPhoto, setProofPhoto] = useState<PickedPhoto | null>(null);
  const { control, formState, handleSubmit } = useForm({
    resolver: valibotResolver(newClaimSchema),
    defaultValues: { standId: stand.id, statement: '' },
  });
  const closeScreen = useDiscardConfirmation(formState.isDirty || proofPhoto !== null);

  async function submitClaim({ statement }: NewClaim): Promise<void> {
    const claim = { id: createUuid(), statement };
    const photoTarget = { stand, claimId: claim.id };
    if (await enqueueWithPhoto([{ type: 'create_claim', stand, claim }], proofPhoto, photoTarget)) {
      closeScreen();
      showSubmissionToast();
    }
  }
  const submitForm = useSingleFlight(handleSubmit(submitClaim));

  return (
    <FormScreen
      title="Claim this stand"
      footer={
        <Button
          label="Submit claim"
          isBusy={formState.isSubmitting}
          onPress={submitForm}
          testID="submit-claim-button"
        />
      }
    >
      <View style={layout.column}>
        <AppText variant="heading">{stand.name}</AppText>
        <AppText variant="secondary">
          Once a moderator approves your claim, you can keep the goods and hours current and post
          updates.
        </AppText>
      </View>
      <TextField
        control={control}
        name="statement"
        label="How are you connected to this stand?"
        placeholder="For example: I run it with my sister."
        hint="Only moderators see this"
        characterLimit={MAX_NOTE_LENGTH}
        multiline
        testID="claim-statement-input"
      />
      <PhotoAttachmentField
        label="Proof photo (optional)"
        hint="A permit, a label or you at the stand. Only moderators see it, and it’s deleted once they decide."
        value={proofPhoto}
        onChange={setProofPhoto}
      />
    </FormScreen>
  );
}

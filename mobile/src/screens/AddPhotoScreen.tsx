import type { ReactNode } from 'react';
import { FormScreen } from '../components/common/FormScreen';
import { Placeholder } from '../components/common/Placeholder';
import { PhotoPreview } from '../components/photo/PhotoPreview';
import { PhotoSourcePicker } from '../components/photo/PhotoSourcePicker';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { useEnqueueWithPhoto } from '../hooks/useEnqueueWithPhoto';
import { usePhotoPicker } from '../hooks/usePhotoPicker';
import { useSubmissionToast } from '../hooks/useSubmissionToast';
import type { RootScreenProps } from '../navigation/routeParams';
import type { PickedPhoto } from '../utils/pickedPhoto';

export function AddPhotoScreen({ route }: RootScreenProps<'AddPhoto'>): ReactNode {
  const { stand } = route.params;
  const picker = usePhotoPicker();
  const enqueueWithPhoto = useEnqueueWithPhoto();
  const showSubmissionToast = useSubmissionToast();
  const closeScreen = useDiscardConfirmation(
    picker.captionForm.formState.isDirty || picker.state.status === 'picked',
  );

  async function sharePhoto(photo: PickedPhoto): Promise<void> {
    if (await enqueueWithPhoto([], photo, { stand })) {
      showSubmissionToast();
      closeScreen();
    }
  }

  if (picker.state.status === 'picked') {
    return (
      <PhotoPreview
        picker={picker}
        image={picker.state.image}
        confirmLabel="Share"
        onConfirm={sharePhoto}
      />
    );
  }
  return (
    <FormScreen title="Add photo">
      <Placeholder
        icon="camera-plus-outline"
        heading={stand.name}
        message="Show the stand or what’s for sale. Leave out people and license plates. You’ll see a preview before anything is shared."
      />
      <PhotoSourcePicker picker={picker} />
    </FormScreen>
  );
}

import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { NearbyStandsCard } from '../components/addStand/NearbyStandsCard';
import { PinMap } from '../components/addStand/PinMap';
import { StandFields } from '../components/addStand/StandFields';
import { Button } from '../components/common/Button';
import { FormScreen } from '../components/common/FormScreen';
import { PhotoAttachmentField } from '../components/photo/PhotoAttachmentField';
import { useAdapters } from '../context/ServicesContext';
import { type AddStandValues, useAddStandForm } from '../hooks/addStand/useAddStandForm';
import { useDiscardConfirmation } from '../hooks/useDiscardConfirmation';
import { useEnqueueWithPhoto } from '../hooks/useEnqueueWithPhoto';
import { useNearbyStands } from '../hooks/useNearbyStands';
import { useScrollToError } from '../hooks/useScrollToError';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { useStandPin } from '../hooks/addStand/useStandPin';
import { useSubmissionToast } from '../hooks/useSubmissionToast';
import { useShowToast } from '../hooks/useToast';
import type { RootScreenProps } from '../navigation/routeParams';
import type { PickedPhoto } from '../utils/pickedPhoto';

// Wider than the duplicate check, because a listed pin can be at the farmhouse instead of the road.
const NEARBY_RADIUS_METERS = 300;

export function AddStandScreen({ route }: RootScreenProps<'AddStand'>): ReactNode {
  const { createUuid } = useAdapters();
  const pin = useStandPin(route.params.mapBounds);
  const { stands: nearbyStands } = useNearbyStands(pin.coordinates, NEARBY_RADIUS_METERS);
  const { control, formState, handleSubmit } = useAddStandForm(pin.coordinates);
  const [photo, setPhoto] = useState<PickedPhoto | null>(null);
  const { scrollViewRef, trackField, scrollToFirstError } = useScrollToError<
    keyof AddStandValues | 'pin'
  >();
  const enqueueWithPhoto = useEnqueueWithPhoto();
  const showToast = useShowToast();
  const showSubmissionToast = useSubmissionToast();
  const closeScreen = useDiscardConfirmation(
    formState.isDirty || photo !== null || pin.isMovedByUser,
  );

  async function submitStand(values: AddStandValues): Promise<void> {
    if (!pin.isPlaced) {
      scrollToFirstError({ pin: true });
      showToast({ message: 'Tap the map where the stand is, then submit.' });
      return;
    }
    const stand = { ...values, ...pin.coordinates, id: createUuid() };
    if (await enqueueWithPhoto([{ type: 'create_stand', stand }], photo, { stand })) {
      showSubmissionToast();
      closeScreen();
    }
  }

  const submitForm = useSingleFlight(handleSubmit(submitStand, scrollToFirstError));

  return (
    <FormScreen
      title="Add a stand"
      scrollViewRef={scrollViewRef}
      footer={
        <Button
          label="Submit"
          isBusy={formState.isSubmitting}
          onPress={submitForm}
          testID="submit-stand-button"
        />
      }
    >
      <View onLayout={trackField('pin')}>
        <PinMap pin={pin} nearbyStands={nearbyStands} />
      </View>
      {nearbyStands.length > 0 && (
        <NearbyStandsCard pinCoordinates={pin.coordinates} stands={nearbyStands} />
      )}
      <StandFields control={control} trackField={trackField} />
      <PhotoAttachmentField
        label="Photo (optional)"
        hint="A view from the road helps people spot it."
        value={photo}
        onChange={setPhoto}
      />
    </FormScreen>
  );
}

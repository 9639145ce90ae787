import { MAX_CAPTION_LENGTH } from '@wayside/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LocalImage } from '../../adapters';
import { useAdapters } from '../../context/ServicesContext';
import type { PhotoPicker } from '../../hooks/usePhotoPicker';
import { useSingleFlight } from '../../hooks/useSingleFlight';
import { layout } from '../../styles/layout';
import { CONTROL_HEIGHT, RADIUS } from '../../styles/theme';
import type { PickedPhoto } from '../../utils/pickedPhoto';
import { Button } from '../common/Button';
import { FormScreen } from '../common/FormScreen';
import type { ScreenProps } from '../common/Screen';
import { TextField } from '../common/TextField';

interface PhotoPreviewProps extends Pick<ScreenProps, 'exit'> {
  picker: PhotoPicker;
  image: LocalImage;
  confirmLabel: string;
  onConfirm: (photo: PickedPhoto) => Promise<void> | void;
}

/** Fills the screen with `image`, above its caption field, Retake and the confirm button. */
export function PhotoPreview({
  picker: { captionForm, clearImage },
  image,
  exit = 'close',
  confirmLabel,
  onConfirm,
}: PhotoPreviewProps): ReactNode {
  const { PhotoView } = useAdapters();
  const confirmPhoto = useSingleFlight(
    captionForm.handleSubmit(async ({ caption = null }) => {
      await onConfirm({ ...image, caption });
    }),
  );
  return (
    <FormScreen
      title="Preview"
      exit={exit}
      footer={
        <View style={layout.row}>
          <Button variant="outlined" label="Retake" onPress={clearImage} style={layout.fill} />
          <Button
            label={confirmLabel}
            isBusy={captionForm.formState.isSubmitting}
            onPress={confirmPhoto}
            style={layout.fill}
            testID="confirm-photo-button"
          />
        </View>
      }
    >
      <View style={styles.frame}>
        <PhotoView
          uri={image.uri}
          contentFit="contain"
          accessibilityLabel="Photo preview"
          style={StyleSheet.absoluteFill}
          testID="photo-preview"
        />
      </View>
      <TextField
        control={captionForm.control}
        name="caption"
        label="Caption (optional)"
        characterLimit={MAX_CAPTION_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        style={styles.caption}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  // The frame takes the space that the keyboard leaves, so the caption field stays visible.
  frame: {
    flexGrow: 1,
    minHeight: 96,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
  caption: { minHeight: CONTROL_HEIGHT },
});

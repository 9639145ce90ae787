import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { layout } from '../../styles/layout';
import type { PickedPhoto } from '../../utils/pickedPhoto';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Field } from '../common/Field';
import { KeyboardAvoider } from '../common/KeyboardAvoider';
import { LocalThumbnail } from './LocalThumbnail';
import { PhotoPreview } from './PhotoPreview';
import { PhotoSourcePicker } from './PhotoSourcePicker';

interface PhotoAttachmentFieldProps {
  label: string;
  hint?: string;
  value: PickedPhoto | null;
  onChange: (photo: PickedPhoto | null) => void;
}

export function PhotoAttachmentField({
  label,
  hint,
  value,
  onChange,
}: PhotoAttachmentFieldProps): ReactNode {
  const picker = usePhotoPicker();

  function attachPhoto(photo: PickedPhoto): void {
    picker.clearImage();
    picker.captionForm.reset();
    onChange(photo);
  }

  return (
    <Field label={label} hint={hint}>
      {value ? (
        <View style={layout.row}>
          <LocalThumbnail uri={value.uri} label="Attached photo" />
          <AppText variant="secondary" numberOfLines={3} style={layout.fill}>
            {value.caption ?? 'No caption'}
          </AppText>
          <Button
            variant="text"
            label="Remove"
            aria-label="Remove photo"
            onPress={() => onChange(null)}
          />
        </View>
      ) : (
        <PhotoSourcePicker picker={picker} />
      )}
      {picker.state.status === 'picked' && (
        <Modal
          animationType="slide"
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={picker.clearImage}
        >
          {/* The form's ScreenFrame reports no top inset while it shows the sync banner. */}
          <SafeAreaProvider>
            <KeyboardAvoider>
              <PhotoPreview
                picker={picker}
                image={picker.state.image}
                exit="none"
                confirmLabel="Use photo"
                onConfirm={attachPhoto}
              />
            </KeyboardAvoider>
          </SafeAreaProvider>
        </Modal>
      )}
    </Field>
  );
}

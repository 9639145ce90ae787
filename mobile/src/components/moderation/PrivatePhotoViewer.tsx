import type { Photo } from '@wayside/core';
import type { ReactNode } from 'react';
import { Modal, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';
import { SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { IconButton } from '../common/IconButton';
import { RemotePhoto } from '../common/RemotePhoto';

interface PrivatePhotoViewerProps {
  photo: Photo;
  label: string;
  onClose: () => void;
}

/** Fills the screen with one photo, which zooms by pinch or double tap. */
export function PrivatePhotoViewer({ photo, label, onClose }: PrivatePhotoViewerProps): ReactNode {
  const styles = useStyles();
  const size = fitContainer(photo.width / photo.height, useWindowDimensions());
  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      {/* A Modal is a separate native root, which needs its own gesture root and insets. */}
      <GestureHandlerRootView style={styles.viewer}>
        <SafeAreaProvider>
          <ResumableZoom extendGestures>
            <RemotePhoto
              path={photo.url}
              isPublic={false}
              accessibilityLabel={label}
              style={size}
              testID="enlarged-photo"
            />
          </ResumableZoom>
          <SafeAreaView edges={['top', 'left']} style={styles.corner}>
            <IconButton icon="close" label="Close photo" isFloating onPress={onClose} />
          </SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.background },
  corner: { position: 'absolute', padding: SPACING.md },
}));

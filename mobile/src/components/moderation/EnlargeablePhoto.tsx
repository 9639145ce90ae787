import type { Photo } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import { Modal, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { RemotePhoto } from '../common/RemotePhoto';
import { Touchable } from '../common/Touchable';
import { Quotation } from './Quotation';

/** A photo under review. It loads as a private photo, so it never enters the disk cache. */
export function EnlargeablePhoto({ photo, label }: { photo: Photo; label: string }): ReactNode {
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  // Uncropped, because the reason to reject a photo can be at its edge.
  const photoProps = { isPublic: false, contentFit: 'contain', accessibilityLabel: label } as const;

  return (
    <>
      <Touchable
        aria-label={`Enlarge ${label.toLowerCase()}`}
        onPress={() => setIsEnlarged(true)}
        style={styles.frame}
      >
        <RemotePhoto {...photoProps} path={photo.thumbnailUrl} style={layout.fill} />
        <View style={styles.badge}>
          <Icon name="arrow-expand" size={18} />
        </View>
      </Touchable>
      {photo.caption !== null && <Quotation label="Caption" text={photo.caption} />}
      {isEnlarged && (
        <Modal
          animationType="fade"
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={() => setIsEnlarged(false)}
        >
          <SafeAreaProvider>
            <SafeAreaView style={styles.viewer}>
              <IconButton
                icon="close"
                label="Close photo"
                onPress={() => setIsEnlarged(false)}
                style={styles.closeButton}
              />
              <RemotePhoto
                {...photoProps}
                path={photo.url}
                style={layout.fill}
                testID="enlarged-photo"
              />
            </SafeAreaView>
          </SafeAreaProvider>
        </Modal>
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.divider,
  },
  badge: {
    position: 'absolute',
    right: SPACING.sm,
    bottom: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.background,
  },
  viewer: { flex: 1, backgroundColor: colors.background },
  closeButton: { margin: SPACING.sm },
}));

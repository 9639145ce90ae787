import type { Photo } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { Icon } from '../common/Icon';
import { RemotePhoto } from '../common/RemotePhoto';
import { Touchable } from '../common/Touchable';
import { PrivatePhotoViewer } from './PrivatePhotoViewer';
import { Quotation } from './Quotation';

/** A photo under review. It loads as a private photo, so it never enters the disk cache. */
export function EnlargeablePhoto({ photo, label }: { photo: Photo; label: string }): ReactNode {
  const styles = useStyles();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Enlarge ${label.toLowerCase()}`}
        onPress={() => setIsEnlarged(true)}
        style={styles.frame}
      >
        <RemotePhoto
          path={photo.thumbnailUrl}
          isPublic={false}
          // The reason to reject a photo can be at its edge.
          contentFit="contain"
          accessibilityLabel={label}
          style={layout.fill}
        />
        <View style={styles.badge}>
          <Icon name="arrow-expand" size={18} />
        </View>
      </Touchable>
      {photo.caption !== null && <Quotation label="Caption" text={photo.caption} />}
      {isEnlarged && (
        <PrivatePhotoViewer photo={photo} label={label} onClose={() => setIsEnlarged(false)} />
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
}));

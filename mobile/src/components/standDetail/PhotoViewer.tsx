import type { StandDetail } from '@wayside/core';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import type { StandPhoto } from '../../utils/standDetail/standPhotos';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { ContentActions } from './ContentActions';
import { ContentByline } from './ContentByline';
import { ContentStatus } from './ContentStatus';
import { PhotoPager } from './PhotoPager';
import { ZoomGallery } from './ZoomGallery';

interface PhotoViewerProps {
  stand: StandDetail;
  photos: StandPhoto[];
  /** The element of `photos` that is on screen. */
  photo: StandPhoto;
  onPhotoChange: (photo: StandPhoto) => void;
  onClose: () => void;
}

/** The gallery with its controls and caption, which a tap hides. */
export function PhotoViewer({
  stand,
  photos,
  photo,
  onPhotoChange,
  onClose,
}: PhotoViewerProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [showsControls, setShowsControls] = useState(true);
  const index = photos.indexOf(photo);
  return (
    <View
      style={styles.viewer}
      collapsable={false}
      onAccessibilityEscape={onClose}
      testID="photo-viewer"
    >
      <ZoomGallery
        ref={galleryRef}
        stand={stand}
        photos={photos}
        initialIndex={index}
        onIndexChange={(nextIndex) => onPhotoChange(photos[nextIndex] ?? photo)}
        onTap={() => setShowsControls((isShown) => !isShown)}
        onSwipeDown={onClose}
      />
      {showsControls && (
        <>
          <View style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
            <IconButton icon="close" label="Close" onPress={onClose} />
            {photos.length > 1 && (
              <PhotoPager
                index={index}
                photoCount={photos.length}
                onChange={(nextIndex) => galleryRef.current?.setIndex(nextIndex)}
              />
            )}
          </View>
          <View style={styles.caption}>
            <ContentStatus content={photo} />
            {photo.caption !== null && <AppText>{photo.caption}</AppText>}
            <ContentByline content={photo} />
            <ContentActions stand={stand} contentType="photo" content={photo} />
          </View>
        </>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  viewer: { flex: 1, justifyContent: 'space-between' },
  header: {
    ...layout.row,
    justifyContent: 'space-between',
    padding: SPACING.xs,
    backgroundColor: colors.background,
  },
  caption: { ...layout.column, padding: SPACING.md, backgroundColor: colors.background },
}));

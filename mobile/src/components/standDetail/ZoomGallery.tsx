import type { StandDetail } from '@wayside/core';
import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { SPACING } from '../../styles/theme';
import type { StandPhoto } from '../../utils/standDetail/standPhotos';
import { StandPhotoImage } from './StandPhotoImage';

const MAX_ZOOM_SCALE = 4;

interface ZoomGalleryProps {
  ref: Ref<GalleryRefType>;
  stand: StandDetail;
  photos: StandPhoto[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
  onTap: () => void;
  onSwipeDown: () => void;
}

/** Fills its parent with photos to swipe between, and to zoom by pinch or double tap. */
export function ZoomGallery({
  stand,
  photos,
  onSwipeDown,
  ...galleryProps
}: ZoomGalleryProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const [containerSize, setContainerSize] = useState({ width, height });

  function renderPhoto(photo: StandPhoto): ReactElement {
    // The gallery limits panning to the item's size. The queue does not store a photo's size.
    const size =
      'fileName' in photo ? containerSize : fitContainer(photo.width / photo.height, containerSize);
    return <StandPhotoImage stand={stand} photo={photo} contentFit="contain" style={size} />;
  }

  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setContainerSize({ width: layout.width, height: layout.height })
      }
      style={styles.container}
      testID="zoom-gallery"
    >
      <Gallery
        // The gallery tracks an index, which is another photo's once the list changes.
        key={photos.map((photo) => photo.id).join()}
        {...galleryProps}
        data={photos}
        keyExtractor={(photo) => photo.id}
        renderItem={renderPhoto}
        onSwipe={(direction) => direction === 'down' && onSwipeDown()}
        gap={SPACING.md}
        maxScale={MAX_ZOOM_SCALE}
        windowSize={3}
      />
    </View>
  );
}

// zIndex creates a stacking context, which keeps the gallery's gesture layer below later siblings.
const styles = StyleSheet.create({ container: { ...StyleSheet.absoluteFill, zIndex: 0 } });

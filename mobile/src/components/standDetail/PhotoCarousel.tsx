import type { StandDetail } from '@wayside/core';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenPhoto } from '../../hooks/standDetail/useOpenPhoto';
import { useUnsentUploads } from '../../hooks/useUnsentContent';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { getGalleryPhotos } from '../../utils/standDetail/standPhotos';
import { Tag } from '../common/Tag';
import { Touchable } from '../common/Touchable';
import { ContentStatus } from './ContentStatus';
import { StandIllustration } from './StandIllustration';
import { StandPhotoImage } from './StandPhotoImage';

/** The carousel's height below the status bar. */
export const CAROUSEL_HEIGHT = 210;

export function PhotoCarousel({ stand }: { stand: StandDetail }): ReactNode {
  const styles = useStyles();
  const openPhoto = useOpenPhoto();
  const { width } = useWindowDimensions();
  const height = CAROUSEL_HEIGHT + useSafeAreaInsets().top;
  const photos = getGalleryPhotos(stand, useUnsentUploads());

  if (photos.length === 0) {
    return (
      <View style={{ height }}>
        <StandIllustration />
      </View>
    );
  }
  return (
    <FlatList
      // A new first photo resets the scroll position, so that its uploader sees it.
      key={photos[0]?.id}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      // Each mounted page downloads a full-size photo.
      initialNumToRender={2}
      windowSize={3}
      data={photos}
      keyExtractor={(photo) => photo.id}
      getItemLayout={(_photos, index) => ({ length: width, offset: width * index, index })}
      style={[styles.carousel, { height }]}
      testID="photo-carousel"
      renderItem={({ item: photo, index }) => (
        <View style={{ width, height }}>
          <Touchable
            aria-label={`Open photo ${index + 1} of ${photos.length}`}
            onPress={() => openPhoto(photo.id)}
            style={layout.fill}
            testID="stand-photo"
          >
            <StandPhotoImage stand={stand} photo={photo} contentFit="cover" style={layout.fill} />
          </Touchable>
          <View style={styles.overlay}>
            <View style={styles.status}>
              <ContentStatus content={photo} />
            </View>
            {photos.length > 1 && (
              <View aria-hidden style={styles.counter}>
                <Tag label={`${index + 1} / ${photos.length}`} icon="image-multiple-outline" />
              </View>
            )}
          </View>
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  carousel: { flexGrow: 0, backgroundColor: colors.selectedFill },
  overlay: {
    ...StyleSheet.absoluteFill,
    ...layout.row,
    alignItems: 'flex-end',
    paddingHorizontal: SPACING.md,
    paddingBottom: 12,
    pointerEvents: 'box-none',
  },
  status: { flex: 1, pointerEvents: 'box-none' },
  counter: { pointerEvents: 'none' },
}));

import type { StandDetail, StandUpdate } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useOpenPhoto } from '../../hooks/standDetail/useOpenPhoto';
import { useUnsentUploads } from '../../hooks/useUnsentContent';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import { findUpdatePhoto } from '../../utils/standDetail/standPhotos';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { ContentActions } from './ContentActions';
import { ContentByline } from './ContentByline';
import { ContentStatus } from './ContentStatus';
import { StandPhotoImage } from './StandPhotoImage';

interface UpdateRowProps {
  stand: StandDetail;
  update: StandUpdate;
}

export function UpdateRow({ stand, update }: UpdateRowProps): ReactNode {
  const styles = useStyles();
  const openPhoto = useOpenPhoto();
  const [isExpanded, setIsExpanded] = useState(false);
  const photo = findUpdatePhoto(update, useUnsentUploads());
  return (
    <View style={styles.update} testID="stand-update">
      <View style={styles.header}>
        <ContentByline content={update} />
        <IconButton
          icon={isExpanded ? 'chevron-up' : 'dots-horizontal'}
          label="Options for this update"
          color="secondaryText"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          testID="update-options-button"
        />
      </View>
      <View style={layout.column}>
        {isExpanded && <ContentActions stand={stand} contentType="update" content={update} />}
        <AppText>{update.text}</AppText>
        <ContentStatus content={update} />
        {photo && (
          <View>
            <Touchable aria-label="Open this update’s photo" onPress={() => openPhoto(photo.id)}>
              <StandPhotoImage
                stand={stand}
                photo={photo}
                contentFit="cover"
                style={styles.photo}
              />
            </Touchable>
            <View style={styles.photoStatus}>
              <ContentStatus content={photo} />
            </View>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  update: { paddingBottom: 12 },
  header: { ...layout.row, justifyContent: 'space-between', marginRight: -SPACING.sm },
  photo: {
    width: '100%',
    aspectRatio: 16 / 9,
    borderRadius: RADIUS.card,
    backgroundColor: colors.selectedFill,
  },
  photoStatus: {
    position: 'absolute',
    left: SPACING.sm,
    right: SPACING.sm,
    bottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
}));

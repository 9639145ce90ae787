import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { StatusBar } from 'react-native';
import { QueryFallback } from '../components/common/QueryFallback';
import { Screen } from '../components/common/Screen';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { PhotoViewer } from '../components/standDetail/PhotoViewer';
import { ColorSchemeContext } from '../context/ColorSchemeContext';
import { useDisplayedStand } from '../hooks/standDetail/useDisplayedStand';
import { useUnsentUploads } from '../hooks/useUnsentContent';
import type { RootScreenProps } from '../navigation/routeParams';
import { getViewerPhotos } from '../utils/standDetail/standPhotos';

/** Dark in both themes. It closes when its photo is deleted, blocked or withdrawn. */
export function PhotoViewerScreen({
  navigation,
  route,
}: RootScreenProps<'PhotoViewer'>): ReactNode {
  const isFocused = useIsFocused();
  const { query, stand } = useDisplayedStand(route.params.standId);
  const unsentUploads = useUnsentUploads();
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const photos = stand ? getViewerPhotos(stand, unsentUploads, photoId) : [];
  const photo = photos.find(({ id }) => id === photoId);
  // After an upload or a sign-in, the photo is missing only until the stand has been refetched.
  const isPhotoRemoved = photo === undefined && !query.isFetching;

  useEffect(() => {
    if (isPhotoRemoved && isFocused) {
      navigation.goBack();
    }
  }, [isPhotoRemoved, isFocused, navigation]);

  return (
    <ColorSchemeContext value="dark">
      {isFocused && <StatusBar barStyle="light-content" />}
      {stand && photo ? (
        <ScreenFrame>
          <PhotoViewer
            stand={stand}
            photos={photos}
            photo={photo}
            onPhotoChange={({ id }) => setPhotoId(id)}
            onClose={() => navigation.goBack()}
          />
        </ScreenFrame>
      ) : (
        <Screen title="Photo" exit="close">
          {!isPhotoRemoved && <QueryFallback query={query} />}
        </Screen>
      )}
    </ColorSchemeContext>
  );
}

import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { PhotoViewProps } from '../../adapters';
import { useAdapters } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useDevice';
import { useSession } from '../../hooks/useSession';
import { createAuthorizationHeader } from '../../lib/apiClient';
import { createStylesHook } from '../../styles/themedStyles';
import { Icon } from './Icon';

interface RemotePhotoProps extends Pick<PhotoViewProps, 'accessibilityLabel' | 'style' | 'testID'> {
  /** A photo's `url` or `thumbnailUrl`. */
  path: string;
  /** False for a proof photo, an unapproved photo, or a photo of a stand that is not listed. */
  isPublic: boolean;
  contentFit?: PhotoViewProps['contentFit'];
}

/** A photo from the API. An icon replaces one that fails to load, until connectivity changes. */
export function RemotePhoto({ path, isPublic, ...photoProps }: RemotePhotoProps): ReactNode {
  const styles = useStyles();
  const { PhotoView, apiBaseUrl } = useAdapters();
  const token = useSession((session) => session.token);
  const attemptKey = `${path}:${useIsOnline()}`;
  const [failedAttemptKey, setFailedAttemptKey] = useState<string | null>(null);

  if (failedAttemptKey === attemptKey) {
    return (
      <View
        accessible
        role="img"
        aria-label="Photo unavailable"
        style={[styles.missing, photoProps.style]}
      >
        <Icon name="image-off-outline" color="secondaryText" />
      </View>
    );
  }
  return (
    <PhotoView
      contentFit="cover"
      {...photoProps}
      uri={apiBaseUrl + path}
      headers={isPublic ? undefined : createAuthorizationHeader(token)}
      onError={() => setFailedAttemptKey(attemptKey)}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  missing: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.selectedFill },
}));

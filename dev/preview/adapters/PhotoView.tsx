import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PhotoViewProps } from '../../../mobile/src/adapters';

async function fetchObjectUrl(uri: string, serializedHeaders: string): Promise<string> {
  const headers = JSON.parse(serializedHeaders) as Record<string, string>;
  const response = await fetch(uri, { headers, cache: 'no-store' });
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return URL.createObjectURL(await response.blob());
}

/** An `<img>` cannot send headers, so a photo that needs them is fetched into an object URL. */
function useImageUrl({ uri, headers, onError }: PhotoViewProps): string | undefined {
  const [objectUrl, setObjectUrl] = useState<string>();
  const serializedHeaders = headers && JSON.stringify(headers);
  const reportError = useEffectEvent(() => onError?.());

  useEffect(() => {
    if (serializedHeaders === undefined) {
      return;
    }
    let isCurrent = true;
    fetchObjectUrl(uri, serializedHeaders).then(
      (url) => isCurrent && setObjectUrl(url),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [uri, serializedHeaders]);

  return headers ? objectUrl : uri;
}

export function PhotoView(props: PhotoViewProps): ReactElement {
  const { contentFit, accessibilityLabel, onError, style, testID } = props;
  const imageUrl = useImageUrl(props);

  return (
    <View style={[styles.frame, style]} testID={testID}>
      {imageUrl !== undefined && (
        <img
          className="photo"
          src={imageUrl}
          alt={accessibilityLabel}
          draggable={false}
          style={{ objectFit: contentFit }}
          onError={onError}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { PhotoViewProps } from '../photos';

const FADE_DURATION_MS = 150;

export function PhotoView({ uri, headers, ...imageProps }: PhotoViewProps): ReactElement {
  return (
    <Image
      {...imageProps}
      source={{ uri, headers }}
      cachePolicy={headers ? 'none' : 'memory-disk'}
      recyclingKey={uri}
      transition={FADE_DURATION_MS}
      accessible
      accessibilityRole="image"
    />
  );
}

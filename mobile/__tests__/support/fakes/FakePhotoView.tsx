import { Image } from 'react-native';
import type { PhotoViewProps } from '../../../src/adapters';

/** An image with `props.source` of `{ uri, headers }`. It accepts `fireEvent(photo, 'error')`. */
export function FakePhotoView({ uri, headers, contentFit, ...imageProps }: PhotoViewProps) {
  return (
    <Image
      {...imageProps}
      accessible
      accessibilityRole="image"
      source={{ uri, headers }}
      resizeMode={contentFit}
    />
  );
}

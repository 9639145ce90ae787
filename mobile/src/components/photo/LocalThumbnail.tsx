import type { ReactNode } from 'react';
import { useAdapters } from '../../context/ServicesContext';
import { RADIUS } from '../../styles/theme';

export const THUMBNAIL_STYLE = { width: 64, height: 64, borderRadius: RADIUS.card };

/** A photo that is on the device and has not been uploaded. */
export function LocalThumbnail({ uri, label }: { uri: string; label: string }): ReactNode {
  const { PhotoView } = useAdapters();
  return (
    <PhotoView uri={uri} contentFit="cover" accessibilityLabel={label} style={THUMBNAIL_STYLE} />
  );
}

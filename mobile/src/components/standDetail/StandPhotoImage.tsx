import type { StandDetail } from '@wayside/core';
import type { ReactNode } from 'react';
import type { PhotoViewProps } from '../../adapters';
import { useAdapters } from '../../context/ServicesContext';
import type { StandPhoto } from '../../utils/standDetail/standPhotos';
import { RemotePhoto } from '../common/RemotePhoto';

interface StandPhotoImageProps extends Pick<PhotoViewProps, 'contentFit' | 'style'> {
  stand: StandDetail;
  photo: StandPhoto;
}

/** Loads a sent photo from the API and an unsent one from the device. */
export function StandPhotoImage({ stand, photo, ...imageProps }: StandPhotoImageProps): ReactNode {
  const { PhotoView, fileStorage } = useAdapters();
  const accessibilityLabel = photo.caption ?? `Photo of ${stand.name}`;
  if ('fileName' in photo) {
    const uri = fileStorage.getFileUri(photo.fileName);
    return <PhotoView {...imageProps} uri={uri} accessibilityLabel={accessibilityLabel} />;
  }
  return (
    <RemotePhoto
      {...imageProps}
      path={photo.url}
      isPublic={photo.status === 'approved' && stand.status === 'approved'}
      accessibilityLabel={accessibilityLabel}
    />
  );
}

import type { ReactNode } from 'react';
import { useAdapters } from '../../context/ServicesContext';
import type { Write } from '../../offline/writes';
import { LocalThumbnail } from '../photo/LocalThumbnail';

/** Renders nothing unless `write` is a photo upload. */
export function QueuedThumbnail({ write }: { write: Write }): ReactNode {
  const { fileStorage } = useAdapters();
  return (
    write.type === 'upload_photo' && (
      <LocalThumbnail uri={fileStorage.getFileUri(write.fileName)} label="Your photo" />
    )
  );
}

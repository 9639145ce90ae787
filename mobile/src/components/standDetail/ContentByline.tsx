import type { ReactNode } from 'react';
import { useNow } from '../../hooks/useDevice';
import { layout } from '../../styles/layout';
import type { StandContent } from '../../utils/standDetail/standPhotos';
import { formatAge } from '../../utils/timeText';
import { AppText } from '../common/AppText';

/** The author and age of a photo or update. */
export function ContentByline({ content }: { content: StandContent }): ReactNode {
  const authorName = content.isAuthor ? 'You' : (content.authorName ?? 'A member');
  return (
    <AppText variant="metadata" style={layout.shrink}>
      {`${authorName} · ${formatAge(content.createdAt, useNow())}`}
    </AppText>
  );
}

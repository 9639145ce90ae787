import type { StandDetail } from '@wayside/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useBlockAuthor } from '../../hooks/standDetail/useBlockAuthor';
import { useDeleteContent } from '../../hooks/useDeleteContent';
import { useIsOnline } from '../../hooks/useDevice';
import { useOpenReport } from '../../hooks/standDetail/useOpenReport';
import { useUnsentContentEntry } from '../../hooks/useUnsentContent';
import { layout } from '../../styles/layout';
import type { StandContent } from '../../utils/standDetail/standPhotos';
import { Button } from '../common/Button';

interface ContentActionsProps {
  stand: StandDetail;
  contentType: 'photo' | 'update';
  content: StandContent;
}

function AuthorActions({ stand, contentType, content }: ContentActionsProps): ReactNode {
  const deleteContent = useDeleteContent(stand, contentType, content.id);
  const unsentEntry = useUnsentContentEntry(content.id);
  // Removing an entry from the queue does not cancel a request that is in flight.
  const isSending = useIsOnline() && unsentEntry?.status === 'waiting';
  return (
    <Button
      variant="danger"
      icon="trash-can-outline"
      label={`Delete ${contentType}`}
      disabled={isSending}
      onPress={deleteContent}
    />
  );
}

function ReaderActions({ stand, contentType, content }: ContentActionsProps): ReactNode {
  const openReport = useOpenReport(stand);
  const blockAuthor = useBlockAuthor(contentType, content);
  return (
    <>
      <Button
        variant="text"
        icon="flag-outline"
        label="Report"
        aria-label={`Report ${contentType}`}
        onPress={() => openReport(contentType, content.id)}
      />
      <Button
        variant="text"
        icon="account-cancel-outline"
        label="Block author"
        onPress={blockAuthor}
      />
    </>
  );
}

/** Delete for the author of a photo or update, and Report and Block author for everyone else. */
export function ContentActions(props: ContentActionsProps): ReactNode {
  return (
    <View style={layout.wrappingRow}>
      {props.content.isAuthor ? <AuthorActions {...props} /> : <ReaderActions {...props} />}
    </View>
  );
}

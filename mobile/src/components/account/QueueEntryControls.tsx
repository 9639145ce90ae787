import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useQueueEntryActions } from '../../hooks/useQueueEntryActions';
import { useWriteQueue } from '../../hooks/useWriteQueue';
import type { QueueEntry } from '../../offline/writes';
import { layout } from '../../styles/layout';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';

/** The upload's progress, Retry and Discard for a draft, or Dismiss for a rejected write. */
export function QueueEntryControls({ entry }: { entry: QueueEntry }): ReactNode {
  const { retryUpload, discardEntry } = useQueueEntryActions(entry);
  const uploadFraction = useWriteQueue(({ uploadProgress }) =>
    uploadProgress?.entryId === entry.id ? uploadProgress.fraction : null,
  );
  switch (entry.status) {
    case 'waiting':
      return uploadFraction !== null && <ProgressBar label="Uploading" fraction={uploadFraction} />;
    case 'draft':
      return (
        <View style={layout.row}>
          <Button variant="outlined" label="Discard" onPress={discardEntry} style={layout.fill} />
          <Button label="Retry" onPress={retryUpload} style={layout.fill} />
        </View>
      );
    case 'rejected':
      return <Button variant="outlined" label="Dismiss" onPress={discardEntry} />;
  }
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useQueueEntryActions } from '../../hooks/useQueueEntryActions';
import { useUnsentContentEntry } from '../../hooks/useUnsentContent';
import type { QueueEntry } from '../../offline/writes';
import { layout } from '../../styles/layout';
import { RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook } from '../../styles/themedStyles';
import type { StandContent } from '../../utils/standDetail/standPhotos';
import { Button } from '../common/Button';
import { IconText } from '../common/IconText';
import { Notice } from '../common/Notice';
import { Tag } from '../common/Tag';

function DraftStatus({ entry }: { entry: QueueEntry }): ReactNode {
  const styles = useStyles();
  const { retryUpload } = useQueueEntryActions(entry);
  return (
    <View style={styles.draft}>
      <IconText text="Draft · not sent" icon="alert-circle-outline" color="danger" />
      <Button variant="text" label="Retry" onPress={retryUpload} />
    </View>
  );
}

/** Tells the author why a photo or update is not public yet. It renders nothing once it is. */
export function ContentStatus({ content }: { content: StandContent }): ReactNode {
  const unsentEntry = useUnsentContentEntry(content.id);
  if (content.status === 'approved') {
    return null;
  }
  if (unsentEntry?.status === 'draft') {
    return <DraftStatus entry={unsentEntry} />;
  }
  if (unsentEntry) {
    return <Tag label="Waiting to send" icon="cloud-upload-outline" color="warning" />;
  }
  if (content.status === 'rejected') {
    return <Notice tone="danger" text={`Not accepted. ${content.checkReason ?? ''}`} />;
  }
  // The reason would cover a photo, and My submissions shows it.
  if (content.checkReason !== null && 'text' in content) {
    return <Notice tone="warning" icon="clock-outline" text={`Pending. ${content.checkReason}`} />;
  }
  const label = content.heldAt === null ? 'Pending checks' : 'Pending a moderator’s review';
  return <Tag label={label} icon="clock-outline" color="warning" />;
}

const useStyles = createStylesHook((colors) => ({
  draft: {
    ...layout.wrappingRow,
    alignSelf: 'flex-start',
    paddingLeft: 12,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
}));

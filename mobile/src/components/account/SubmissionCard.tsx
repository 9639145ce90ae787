import { useNavigation } from '@react-navigation/native';
import type { Submission } from '@wayside/core';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDeleteContent } from '../../hooks/useDeleteContent';
import { useNow } from '../../hooks/useDevice';
import { useUnsentEntries } from '../../hooks/useWriteQueue';
import type { StandReference } from '../../offline/writes';
import { layout } from '../../styles/layout';
import { SPACING } from '../../styles/theme';
import {
  explainSubmissionStage,
  getSubmissionId,
  getSubmissionStage,
  SUBMISSION_TYPE_LABELS,
} from '../../utils/account/submissionText';
import { formatAge } from '../../utils/timeText';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { RemotePhoto } from '../common/RemotePhoto';
import { Touchable } from '../common/Touchable';
import { THUMBNAIL_STYLE } from '../photo/LocalThumbnail';
import { EntrySummary } from './EntrySummary';
import { QueuedThumbnail } from './QueuedThumbnail';
import { QueueEntryControls } from './QueueEntryControls';

function DeletePhotoButton({
  stand,
  photoId,
}: {
  stand: StandReference;
  photoId: string;
}): ReactNode {
  const deletePhoto = useDeleteContent(stand, 'photo', photoId);
  return (
    <Button
      variant="text"
      icon="trash-can-outline"
      label="Delete photo"
      onPress={deletePhoto}
      style={styles.deleteButton}
    />
  );
}

export const SubmissionCard = memo(({ submission }: { submission: Submission }): ReactNode => {
  const { id, submissionType, standId, standName, thumbnailUrl, createdAt } = submission;
  const navigation = useNavigation();
  const now = useNow();
  const [unsentEntry] = useUnsentEntries((write) => getSubmissionId(write) === id);
  const stage = getSubmissionStage(submission, unsentEntry);
  const explanation = explainSubmissionStage(stage, submission.checkReason);
  const stand = { id: standId, name: standName ?? 'Unlisted stand' };
  const canOpenStand = standName !== null && (stage === 'approved' || stage === 'merged');
  const SummaryContainer = canOpenStand ? Touchable : View;

  function renderAccessory(): ReactNode {
    if (unsentEntry) {
      return <QueuedThumbnail write={unsentEntry.write} />;
    }
    if (thumbnailUrl !== null) {
      return (
        <RemotePhoto
          path={thumbnailUrl}
          isPublic={false}
          accessibilityLabel="Your photo"
          style={THUMBNAIL_STYLE}
        />
      );
    }
    return canOpenStand && <Icon name="chevron-right" color="secondaryText" />;
  }

  return (
    <Card style={layout.column} testID="submission-card">
      <SummaryContainer
        onPress={canOpenStand ? () => navigation.navigate('StandDetail', { standId }) : undefined}
      >
        <EntrySummary
          title={stand.name}
          subtitle={`${SUBMISSION_TYPE_LABELS[submissionType]} · ${formatAge(createdAt, now)}`}
          stage={stage}
          accessory={renderAccessory()}
        />
      </SummaryContainer>
      {explanation !== null && <AppText variant="secondary">{explanation}</AppText>}
      {unsentEntry && <QueueEntryControls entry={unsentEntry} />}
      {submissionType === 'photo' && !unsentEntry && (
        <DeletePhotoButton stand={stand} photoId={id} />
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  deleteButton: { alignSelf: 'flex-start', margin: -SPACING.sm, marginTop: -SPACING.xs },
});

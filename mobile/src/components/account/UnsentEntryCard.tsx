import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useDevice';
import type { QueueEntry } from '../../offline/writes';
import { layout } from '../../styles/layout';
import { createStylesHook } from '../../styles/themedStyles';
import { describeErrorCode } from '../../utils/errorText';
import { explainSubmissionStage } from '../../utils/account/submissionText';
import { formatAge } from '../../utils/timeText';
import { getTypedFields } from '../../utils/typedText';
import { describeWrite } from '../../utils/writeText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { EntrySummary } from './EntrySummary';
import { QueuedThumbnail } from './QueuedThumbnail';
import { QueueEntryControls } from './QueueEntryControls';

function RejectionDetails({ entry }: { entry: QueueEntry }): ReactNode {
  const styles = useStyles();
  return (
    <>
      <AppText variant="secondary">{describeErrorCode(entry.errorCode)}</AppText>
      {getTypedFields(entry.write).map(({ label, text }) => (
        <View key={label} style={styles.typedField}>
          <AppText variant="metadata">{label}</AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
    </>
  );
}

export function UnsentEntryCard({ entry }: { entry: QueueEntry }): ReactNode {
  const now = useNow();
  return (
    <Card style={layout.column} testID="unsent-entry-card">
      <EntrySummary
        title={describeWrite(entry.write)}
        subtitle={`Saved ${formatAge(entry.queuedAt, now)}`}
        stage={entry.status}
        accessory={<QueuedThumbnail write={entry.write} />}
      />
      {entry.status === 'draft' && (
        <AppText variant="secondary">{explainSubmissionStage('draft', null)}</AppText>
      )}
      {entry.status === 'rejected' && <RejectionDetails entry={entry} />}
      <QueueEntryControls entry={entry} />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  typedField: { paddingLeft: 12, borderLeftWidth: 2, borderLeftColor: colors.outline },
}));

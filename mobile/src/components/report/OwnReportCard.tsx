import { useNavigation } from '@react-navigation/native';
import type { ContentReport, ReportStatus } from '@wayside/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useDevice';
import { useReportEntry } from '../../hooks/useReportEntry';
import { layout } from '../../styles/layout';
import {
  describeReportOutcome,
  describeReportTarget,
  REPORT_REASON_TEXT,
} from '../../utils/reportText';
import { formatAge } from '../../utils/timeText';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Tag, type TagProps } from '../common/Tag';

const STATUS_TAGS: Record<ReportStatus | 'queued', TagProps> = {
  queued: { label: 'Waiting to send', icon: 'cloud-upload-outline', color: 'warning' },
  open: { label: 'In review', icon: 'clock-outline', color: 'warning' },
  resolved: { label: 'Resolved', icon: 'check-circle-outline', color: 'success' },
  dismissed: { label: 'Dismissed', icon: 'minus-circle-outline', color: 'secondaryText' },
};

export function OwnReportCard({ report }: { report: ContentReport }): ReactNode {
  const { id, standId, standName, reason, note, status, createdAt } = report;
  const navigation = useNavigation();
  const age = formatAge(createdAt, useNow());
  const isQueued = useReportEntry(id) !== undefined;
  const canOpenStand = standName !== null;
  return (
    <Card
      onPress={canOpenStand ? () => navigation.navigate('StandDetail', { standId }) : undefined}
      style={layout.column}
      testID="own-report-card"
    >
      <View style={layout.row}>
        <View style={layout.fill}>
          <AppText variant="heading">{describeReportTarget(report)}</AppText>
          <AppText variant="metadata">{`${REPORT_REASON_TEXT[reason].label} · ${age}`}</AppText>
        </View>
        {canOpenStand && <Icon name="chevron-right" color="secondaryText" />}
      </View>
      {note !== null && <AppText>{`“${note}”`}</AppText>}
      <Tag {...STATUS_TAGS[isQueued ? 'queued' : status]} />
      {!isQueued && <AppText variant="secondary">{describeReportOutcome(report)}</AppText>}
    </Card>
  );
}

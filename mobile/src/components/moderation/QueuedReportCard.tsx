import type { QueuedReport } from '@wayside/core';
import { memo, type ReactNode } from 'react';
import { buildReportVerdicts } from '../../utils/moderation/queueVerdicts';
import { REPORT_REASON_TEXT } from '../../utils/reportText';
import {
  buildHideAction,
  canHideStand,
  canMergeStand,
} from '../../utils/moderation/standModeration';
import { IconText } from '../common/IconText';
import { Notice } from '../common/Notice';
import type { TagProps } from '../common/Tag';
import { DecisionRow } from './DecisionRow';
import { MergeRow } from './MergeRow';
import { QueueCard } from './QueueCard';
import { StandStatusTag } from './StandStatusTag';
import { SubjectContent } from './SubjectContent';

function getReportTag({ reason, targetType }: QueuedReport): TagProps {
  const label = `Report: ${REPORT_REASON_TEXT[reason].label.toLowerCase()} ${targetType}`;
  const isUrgent = reason === 'private' || reason === 'unsafe';
  return isUrgent
    ? { label, icon: 'alert-outline', color: 'danger' }
    : { label, icon: 'flag-outline' };
}

function ReportActions({ report }: { report: QueuedReport }): ReactNode {
  const { approval, rejection } = buildReportVerdicts(report);
  const { reason, stand } = report;
  const isAboutStand = report.targetType === 'stand';
  return (
    <>
      {isAboutStand && reason === 'duplicate' && canMergeStand(stand) ? (
        <MergeRow stand={stand} target={report.duplicateOf} />
      ) : (
        <DecisionRow action={approval} />
      )}
      <DecisionRow action={rejection} />
      {isAboutStand && reason === 'incorrect' && canHideStand(stand) && (
        <DecisionRow action={buildHideAction(stand)} />
      )}
    </>
  );
}

export const QueuedReportCard = memo(({ item: report }: { item: QueuedReport }): ReactNode => {
  const { stand, note, openReportCount, targetType } = report;
  return (
    <QueueCard
      tag={getReportTag(report)}
      timestamp={report.createdAt}
      actions={<ReportActions report={report} />}
    >
      <SubjectContent subject={report}>
        {stand.status !== 'approved' && <StandStatusTag status={stand.status} />}
        <Notice
          icon="comment-text-outline"
          text={note ? `“${note}”` : 'The reporter left no note.'}
        />
        {openReportCount > 1 && (
          <IconText
            icon="flag-outline"
            color="warning"
            text={`${openReportCount} open reports on this ${targetType}`}
          />
        )}
      </SubjectContent>
    </QueueCard>
  );
});

import type { ReactNode } from 'react';
import { useIsOnline } from '../../hooks/useDevice';
import { useReportEntry } from '../../hooks/useReportEntry';
import { useIsSessionExpired } from '../../hooks/useSession';
import { describeErrorCode } from '../../utils/errorText';
import { Placeholder } from '../common/Placeholder';

/** Follows a submitted report from the queue to the server. */
export function ReportConfirmation({ reportId }: { reportId: string }): ReactNode {
  const entry = useReportEntry(reportId);
  const isOnline = useIsOnline();
  const isSessionExpired = useIsSessionExpired();

  if (entry === undefined) {
    return (
      <Placeholder
        icon="check"
        heading="Report sent"
        message="Thank you. A moderator will look at it, and the outcome will be in My reports."
      />
    );
  }
  if (entry.status === 'rejected') {
    return (
      <Placeholder
        icon="alert-circle-outline"
        heading="Report not sent"
        message={describeErrorCode(entry.errorCode)}
      />
    );
  }
  if (!isOnline || isSessionExpired) {
    const condition = isSessionExpired ? 'you sign in again' : 'you’re back online';
    return (
      <Placeholder
        icon="cloud-clock-outline"
        heading="Report queued"
        message={`It’s saved on this phone and will be sent when ${condition}.`}
      />
    );
  }
  return (
    <Placeholder
      icon="cloud-upload-outline"
      heading="Sending your report"
      message="It’s saved on this phone, so you don’t need to wait."
    />
  );
}

import type { NewReport } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import { Button } from '../components/common/Button';
import { FormScreen } from '../components/common/FormScreen';
import { Placeholder } from '../components/common/Placeholder';
import { ReportConfirmation } from '../components/report/ReportConfirmation';
import { ReportForm } from '../components/report/ReportForm';
import { useAdapters } from '../context/ServicesContext';
import { useCollection } from '../hooks/useViewerQuery';
import { useEnqueueWrites } from '../hooks/useWriteQueue';
import type { RootScreenProps } from '../navigation/routeParams';

export function ReportScreen({ navigation, route }: RootScreenProps<'Report'>): ReactNode {
  const { stand, targetId } = route.params;
  const { createUuid } = useAdapters();
  const enqueueWrites = useEnqueueWrites();
  const [reportId] = useState(createUuid);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { data: reports = [] } = useCollection('reports');
  const isAlreadyReported = reports.some(
    (report) => report.targetId === targetId && report.status === 'open' && report.id !== reportId,
  );

  async function submitReport(report: NewReport): Promise<void> {
    // Only stands can be merged, so a duplicate noticed on a photo or update targets its stand.
    const target = report.reason === 'duplicate' && {
      targetType: 'stand' as const,
      targetId: stand.id,
    };
    const isQueued = await enqueueWrites({
      type: 'create_report',
      stand: { id: stand.id, name: stand.name },
      report: { ...report, ...target, id: reportId },
    });
    setIsSubmitted(isQueued);
  }

  if (!isSubmitted && !isAlreadyReported) {
    return <ReportForm target={route.params} onSubmit={submitReport} />;
  }
  return (
    <FormScreen title="Report" footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      {isSubmitted ? (
        <ReportConfirmation reportId={reportId} />
      ) : (
        <Placeholder
          icon="flag-outline"
          heading="You’ve already reported this"
          message="A moderator will look at it, and the outcome will be in My reports."
        />
      )}
    </FormScreen>
  );
}

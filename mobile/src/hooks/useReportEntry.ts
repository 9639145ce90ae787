import type { QueueEntry } from '../offline/writes';
import { useWriteQueue } from './useWriteQueue';

/** The report's waiting or rejected entry. Undefined once the API has accepted the report. */
export function useReportEntry(reportId: string): QueueEntry | undefined {
  return useWriteQueue(({ entries }) =>
    entries.find(({ write }) => write.type === 'create_report' && write.report.id === reportId),
  );
}

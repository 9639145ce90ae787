import type { CronItem, TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { createCheckTasks } from './checkTasks';
import { createCleanupTasks } from './cleanupTasks';
import { createNotificationTasks } from './notificationTasks';
import { createReportTasks } from './reportTasks';

// A failed run is not retried, because the next scheduled run does the same work.
const CRON_OPTIONS = { maxAttempts: 1 };

export const CRON_ITEMS: CronItem[] = [
  { task: 'recover_stalled_checks', match: '* * * * *', options: CRON_OPTIONS },
  { task: 'unlock_stalled_jobs', match: '* * * * *', options: CRON_OPTIONS },
  { task: 'delete_expired_data', match: '15 * * * *', options: CRON_OPTIONS },
  { task: 'delete_orphaned_files', match: '45 8 * * *', options: CRON_OPTIONS },
];

export function createTaskList(dependencies: Dependencies): TaskList {
  return {
    ...createCheckTasks(dependencies),
    ...createCleanupTasks(dependencies),
    ...createNotificationTasks(dependencies),
    ...createReportTasks(dependencies),
  };
}

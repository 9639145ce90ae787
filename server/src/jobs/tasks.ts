import type { CronItem, TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';

export const CRON_ITEMS: CronItem[] = [];

export function createTaskList(_dependencies: Dependencies): TaskList {
  return {};
}

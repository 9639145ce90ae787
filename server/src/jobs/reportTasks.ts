import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';

export function createReportTasks(_dependencies: Dependencies): TaskList {
  return {};
}

import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';

export function createNotificationTasks(_dependencies: Dependencies): TaskList {
  return {};
}

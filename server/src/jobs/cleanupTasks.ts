import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';

export function createCleanupTasks(_dependencies: Dependencies): TaskList {
  return {};
}

import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies';

export function createCheckTasks(_dependencies: Dependencies): TaskList {
  return {};
}

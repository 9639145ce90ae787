import { parseCronItems, run, type Runner } from 'graphile-worker';
import type { Dependencies } from '../dependencies';
import { createJobLogger } from '../logger';
import { createTaskList, CRON_ITEMS } from './tasks';

const JOB_CONCURRENCY = 4;

export function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  return run({
    connectionString: dependencies.config.databaseUrl,
    concurrency: JOB_CONCURRENCY,
    // One more connection listens for new jobs.
    maxPoolSize: JOB_CONCURRENCY + 1,
    noHandleSignals: true,
    logger: createJobLogger(dependencies.logger),
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(CRON_ITEMS),
  });
}

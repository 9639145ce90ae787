import { parseCronItems, run } from 'graphile-worker';
import { createJobQueuePool } from '../db/jobQueuePool';
import type { Dependencies } from '../dependencies';
import { createJobLogger } from '../logger';
import { createTaskList, CRON_ITEMS } from './tasks';

const JOB_CONCURRENCY = 4;
// One more connection listens for new jobs.
const POOL_SIZE = JOB_CONCURRENCY + 1;

export interface JobRunner {
  /** Finishes the jobs in progress and records their results. */
  stop(): Promise<void>;
}

export async function startJobRunner(dependencies: Dependencies): Promise<JobRunner> {
  const { config, logger } = dependencies;
  const pool = createJobQueuePool(config.databaseUrl, POOL_SIZE, logger);
  const runner = await run({
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    logger: createJobLogger(logger),
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(CRON_ITEMS),
  });
  return {
    async stop() {
      await runner.stop();
      // end() discards a statement that waits for a connection, such as the last job's result.
      // Connections are handed out in order, so none waits after this one.
      await pool.query('SELECT');
      await pool.end();
    },
  };
}

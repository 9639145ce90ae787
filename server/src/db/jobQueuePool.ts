import { Pool, type PoolClient, type QueryConfig } from 'pg';
import type { Logger } from 'pino';
import {
  CONNECTION_CONFIG,
  handleConnectionErrors,
  isTransientError,
  RESPONSE_TIMEOUTS,
} from './connections';

const CANNOT_CONNECT_NOW = '57P03';

type ConnectCallback = Parameters<Pool['connect']>[0];

function throwRetryableError(cause: Error): never {
  throw Object.assign(new Error(cause.message, { cause }), { code: CANNOT_CONNECT_NOW });
}

/** After a transient failure the connection is closed, because it may never respond again. */
function wrapClient(client: PoolClient): PoolClient {
  let isBroken = false;
  return Object.assign(Object.create(client) as PoolClient, {
    query: (query: string | QueryConfig, values?: unknown[]) =>
      client.query(query, values).catch((error: Error) => {
        if (!isTransientError(error)) {
          throw error;
        }
        isBroken = true;
        throwRetryableError(error);
      }),
    release: () => client.release(isBroken),
  });
}

/**
 * graphile-worker does not await the statement that records a job's result. If that statement
 * fails, the rejection ends the process, and a finished job later runs again. It does retry
 * SQLSTATE 57P03 for about 3 hours, so this pool reports every transient failure with that code.
 */
class JobQueuePool extends Pool {
  override connect(): Promise<PoolClient>;
  override connect(callback: ConnectCallback): void;
  override connect(callback?: ConnectCallback): Promise<PoolClient> | void {
    // The callback form serves LISTEN and cron, which reconnect after any failure.
    return callback
      ? super.connect(callback)
      : super.connect().then(wrapClient, throwRetryableError);
  }
}

export function createJobQueuePool(databaseUrl: string, poolSize: number, logger: Logger): Pool {
  const pool = new JobQueuePool({
    ...CONNECTION_CONFIG,
    ...RESPONSE_TIMEOUTS,
    connectionString: databaseUrl,
    max: poolSize,
  });
  handleConnectionErrors(pool, logger);
  return pool;
}
